import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { device } from './src/services/device';
import { getDevelopmentServerUrl } from './src/services/device/developmentServer';

const storage = createAsyncStorage('kilotill');
// A release build has no built-in address: the app asks for one.
const serverUrl = __DEV__ ? getDevelopmentServerUrl() : null;

function PhoneApp() {
  return <App device={device} storage={storage} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);

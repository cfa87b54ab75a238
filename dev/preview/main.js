// The browser's entry point. It passes stand-ins for everything that needs a phone.
import './preview.css';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import { App } from '../../src/App';
import { browserDevice } from './browserDevice';

const storage = createAsyncStorage('kilotill');
// For the browser's console and end-to-end tests.
window.previewStorage = storage;

// `?server=none` behaves like a release build, and `?server=/other-api` uses another address.
const server = new URLSearchParams(location.search).get('server') ?? '/api';
const serverUrl =
  server === 'none' ? null : new URL(server, location.origin).href;

function PreviewApp() {
  return <App device={browserDevice} storage={storage} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent('Kilotill', () => PreviewApp);
AppRegistry.runApplication('Kilotill', {
  rootTag: document.getElementById('root'),
});

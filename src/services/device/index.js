import DateTimePicker from '@react-native-community/datetimepicker';
import { Linking } from 'react-native';

import { shareCsv, shareImage, shareText } from './share';
import { captureView } from './viewCapture';

/** Everything that needs a phone. Screens reach it through `useDevice`. */
export const device = {
  DateTimePicker,
  captureView,
  openUrl: url => Linking.openURL(url),
  shareCsv,
  shareImage,
  shareText,
};

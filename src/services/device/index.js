import DateTimePicker from '@react-native-community/datetimepicker';
import { Linking } from 'react-native';

import { BarcodeCamera, playScanVibration, requestCamera } from './camera';
import { requestLocalNetworkAccess } from './localNetwork';
import { shareCsv, shareImage, shareImages, shareText } from './share';
import { captureView, getCaptureScale } from './viewCapture';

/** Everything that needs a phone. Screens reach it through `useDevice`. */
export const device = {
  BarcodeCamera,
  DateTimePicker,
  captureView,
  getCaptureScale,
  openAppSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
  playScanVibration,
  requestCamera,
  requestLocalNetworkAccess,
  shareCsv,
  shareImage,
  shareImages,
  shareText,
};

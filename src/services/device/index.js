import DateTimePicker from '@react-native-community/datetimepicker';

import { shareImage } from './share';
import { captureView } from './viewCapture';

/** Everything that needs a phone. Screens reach it through `useDevice`. */
export const device = { DateTimePicker, captureView, shareImage };

import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { toPng } from 'html-to-image';

import { BarcodeCamera, requestCamera } from './browserCamera';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = {
  padding: 12,
  border: '1px solid #D5D9E6',
  borderRadius: 12,
  font: '17px Inter-Regular',
};

function DateTimePicker({ accessibilityLabel, mode, value, onValueChange }) {
  const pattern = INPUT_PATTERNS[mode];
  return (
    <input
      aria-label={accessibilityLabel}
      type={mode}
      defaultValue={format(value, pattern)}
      onChange={event =>
        event.target.value &&
        onValueChange(event, parse(event.target.value, pattern, value))
      }
      style={INPUT_STYLE}
    />
  );
}

function downloadFile(url, fileName) {
  Object.assign(document.createElement('a'), {
    href: url,
    download: fileName,
  }).click();
}

function downloadImage({ dataUri, fileName }) {
  downloadFile(dataUri, `${fileName}.png`);
}

/** The browser's version of `src/services/device`. Sharing downloads the file. */
export const browserDevice = {
  BarcodeCamera,
  DateTimePicker,
  captureView: (viewRef, pixelSize) =>
    toPng(viewRef.current, pixelSize && { ...pixelSize, pixelRatio: 1 }),
  // html-to-image lays out its copy of the view in whole CSS pixels, whatever the screen's density.
  getCaptureScale: () => 1,
  // The preview has no settings app: this grants the camera by dropping `?camera=` instead.
  openAppSettings: async () =>
    window.history.replaceState(null, '', location.pathname),
  openUrl: async url => window.open(url, '_blank', 'noopener'),
  playScanVibration: () => navigator.vibrate?.(60),
  requestCamera,
  requestLocalNetworkAccess: async () => true,
  shareCsv: async ({ bytes, fileName }) =>
    downloadFile(URL.createObjectURL(new Blob([bytes])), `${fileName}.csv`),
  shareText: async text =>
    downloadFile(URL.createObjectURL(new Blob([text])), 'message.txt'),
  shareImage: async image => downloadImage(image),
  shareImages: async images => images.forEach(downloadImage),
};

import { fromUint8Array } from 'js-base64';
import Share from 'react-native-share';

// Each function opens the system's share sheet. Cancelling it is not an error.

export function shareText(message) {
  return openShareSheet({ message });
}

export function shareImage({ dataUri, fileName }) {
  return openShareSheet({
    url: dataUri,
    filename: fileName,
    type: 'image/png',
  });
}

/** @param {{ bytes: ArrayBuffer, fileName: string }} file `fileName` has no extension. */
export function shareCsv({ bytes, fileName }) {
  const url = `data:text/csv;base64,${fromUint8Array(new Uint8Array(bytes))}`;
  return openShareSheet({ url, filename: fileName, type: 'text/csv' });
}

async function openShareSheet(options) {
  // The library's Android file provider exposes the internal cache, but not the external one.
  await Share.open({
    failOnCancel: false,
    useInternalStorage: true,
    ...options,
  });
}

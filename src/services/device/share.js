import { fromUint8Array } from 'js-base64';
import { Platform } from 'react-native';
import Share from 'react-native-share';

// Each function opens the system's share sheet. Cancelling it is not an error.
// A `fileName` has no extension.

export function shareText(message) {
  return openShareSheet({ message });
}

export function shareImage(image) {
  return shareImages([image]);
}

/** @param {{ dataUri: string, fileName: string }[]} images PNG files with distinct names. */
export function shareImages(images) {
  return shareFiles(images, { type: 'image/png', extension: 'png' });
}

/** @param {{ bytes: ArrayBuffer, fileName: string }} file */
export function shareCsv({ bytes, fileName }) {
  // The library derives the extension from this type, and Android 9 and earlier lack text/csv.
  const type =
    Platform.OS === 'android' ? 'text/comma-separated-values' : 'text/csv';
  const dataUri = `data:${type};base64,${fromUint8Array(new Uint8Array(bytes))}`;
  return shareFiles([{ dataUri, fileName }], { type, extension: 'csv' });
}

function shareFiles(files, { type, extension }) {
  const urls = files.map(file => file.dataUri);
  // The library joins the name to a directory path.
  const names = files.map(file => file.fileName.replace(/[/\\:]/g, '-'));
  // On Android, `url` sends ACTION_SEND, which more apps accept than the ACTION_SEND_MULTIPLE of
  // `urls`. It is also the only case in which the library appends the extension itself.
  if (Platform.OS === 'android' && files.length === 1) {
    return openShareSheet({ url: urls[0], filename: names[0], type });
  }
  return openShareSheet({
    urls,
    filenames: names.map(name => `${name}.${extension}`),
    type,
  });
}

async function openShareSheet(options) {
  // The library's Android file provider exposes the internal cache, but not the external one.
  await Share.open({
    failOnCancel: false,
    useInternalStorage: true,
    ...options,
  });
}

import Share from 'react-native-share';

/** Opens the share sheet with a PNG data URI. Cancelling is not an error. */
export async function shareImage({ dataUri, fileName }) {
  await Share.open({
    url: dataUri,
    filename: fileName,
    type: 'image/png',
    failOnCancel: false,
    // The library's Android file provider exposes the internal cache, but not the external one.
    useInternalStorage: true,
  });
}

import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_17_API_LEVEL = 37;

/**
 * Asks for the permission that Android 17 requires for any connection to a local address, and
 * resolves to false if it is refused. iOS asks by itself at the first such connection.
 */
export async function requestLocalNetworkAccess() {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_17_API_LEVEL) {
    return true;
  }
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

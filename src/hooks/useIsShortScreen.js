import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_HEIGHT = 720;

/** Returns true on a phone whose height calls for a more compact layout. */
export function useIsShortScreen() {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
}

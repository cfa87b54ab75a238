import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** Returns true when the system's text size needs the room that decoration takes. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

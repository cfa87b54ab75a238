import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Returns the number of image pixels that a capture has for each point of layout. */
export function getCaptureScale() {
  return PixelRatio.get();
}

/**
 * Renders a view, which must have `collapsable={false}`, to a PNG data URI.
 *
 * @param {{ width: number, height: number }} [pixelSize] The exact size of the image. A view laid
 *   out at `pixelSize / getCaptureScale()` points is not resampled, and may be off screen.
 */
export function captureView(viewRef, pixelSize) {
  return captureRef(viewRef, {
    format: 'png',
    result: 'data-uri',
    // The default of iOS, drawViewHierarchyInRect, gives a blank image of a page or a long statement.
    ...(Platform.OS === 'ios' && { useRenderInContext: true }),
    ...(pixelSize && buildSizeOptions(pixelSize)),
  });
}

/** The library reads `width` and `height` as pixels on Android, but as points on iOS. */
function buildSizeOptions({ width, height }) {
  if (Platform.OS === 'android') {
    return { width, height };
  }
  const scale = getCaptureScale();
  return { width: width / scale, height: height / scale };
}

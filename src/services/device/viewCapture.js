import { captureRef } from 'react-native-view-shot';

/** Renders a view, which must have `collapsable={false}`, to a PNG data URI. */
export function captureView(viewRef) {
  return captureRef(viewRef, { format: 'png', result: 'data-uri' });
}

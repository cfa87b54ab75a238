import { useRef } from 'react';

import { useAction } from './useAction';
import { useDevice } from './useDevice';

/** Shares the view that holds `viewRef` as an image. The view needs `collapsable={false}`. */
export function useShareView(fileName) {
  const device = useDevice();
  const viewRef = useRef(null);
  const { run, isRunning } = useAction(async () => {
    await device.shareImage({
      dataUri: await device.captureView(viewRef),
      fileName,
    });
  });
  return { viewRef, share: run, isSharing: isRunning };
}

import { useEffect, useState } from 'react';

import { useAppStore, useDebouncedValue, useIsOffline } from '../../../hooks';

const NO_PREVIEW = { data: null, error: null };

/** Asks the server for the yield and costs of `weights` once typing pauses, and on reconnecting. */
export function useCuttingPreview(template, weights) {
  const { cuttings } = useAppStore();
  const isOffline = useIsOffline();
  const [preview, setPreview] = useState(NO_PREVIEW);
  const [retryCount, setRetryCount] = useState(0);
  const isComplete = weights.quantity !== null && weights.lines.length > 0;
  const json = useDebouncedValue(
    isComplete ? JSON.stringify({ itemId: template.itemId, ...weights }) : null,
  );

  useEffect(() => {
    if (json === null || isOffline) {
      return;
    }
    let isCurrent = true;
    cuttings.previewCutting(JSON.parse(json)).then(
      data => isCurrent && setPreview({ data, error: null }),
      error => isCurrent && setPreview({ data: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [cuttings, json, isOffline, retryCount, template.cost]);

  return {
    ...(json === null || isOffline ? NO_PREVIEW : preview),
    isOffline,
    retryRequest: () => setRetryCount(retryCount + 1),
  };
}

import { useAction } from './useAction';
import { useDevice } from './useDevice';

/**
 * Returns a `useAction` that downloads a CSV file and opens the share sheet with it.
 *
 * @param {() => Promise<ArrayBuffer>} downloadFile
 * @param {string} fileName Without an extension.
 */
export function useShareCsv(downloadFile, fileName) {
  const device = useDevice();
  return useAction(async () =>
    device.shareCsv({ bytes: await downloadFile(), fileName }),
  );
}

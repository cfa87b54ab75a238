import { useAppStore, useQuery } from '../../hooks';
import { usePolling } from './usePolling';

/** True once the server reports that no worker is running. The caller must be an `observer`. */
export function useIsImportUnavailable() {
  const { imports } = useAppStore();
  const result = useQuery(imports.availability);
  usePolling(result);
  return result.data?.isAvailable === false;
}

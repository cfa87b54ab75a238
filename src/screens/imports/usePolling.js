import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsOffline } from '../../hooks';

const POLL_INTERVAL_MS = 5000;

/** Reloads a query on a timer, for changes that send no event, such as a stopped worker. */
export function usePolling({ load }, isEnabled = true) {
  const isOffline = useIsOffline();
  const isActive = useIsFocused() && isEnabled && !isOffline;
  useEffect(() => {
    if (isActive) {
      const timer = setInterval(load, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [load, isActive]);
}

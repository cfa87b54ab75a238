import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const INTERVAL_MS = 5000;

/** Returns the current time in epoch ms, and keeps it current while the screen is focused. */
export function useNow() {
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );

  return now;
}

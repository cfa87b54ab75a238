import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppStore } from './useAppStore';

const INTERVAL_MS = 30000;

/** Returns the business's current day, and follows midnight while the screen is focused. */
export function useToday() {
  const { profile } = useAppStore();
  const [today, setToday] = useState(profile.getToday);

  useFocusEffect(
    useCallback(() => {
      const updateToday = () => setToday(profile.getToday());
      updateToday();
      const timer = setInterval(updateToday, INTERVAL_MS);
      return () => clearInterval(timer);
    }, [profile]),
  );

  return today;
}

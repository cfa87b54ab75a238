import { useEffect, useState } from 'react';

// About the length of a screen transition, and longer than the interval of a double tap.
const ENTERING_DURATION_MS = 350;

/** Returns true for `ENTERING_DURATION_MS` after the component mounts. */
export function useIsEntering() {
  const [isEntering, setIsEntering] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsEntering(false), ENTERING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isEntering;
}

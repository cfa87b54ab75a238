import { useRef, useState } from 'react';

import { showErrorToast } from '../components/feedback/toast';
import { useErrorMessage } from './useErrorMessage';

/** Wraps an async `action` so that it cannot run twice at once and shows a failure as a toast. */
export function useAction(action) {
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}

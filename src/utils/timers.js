/** Resolves after `delayMs`, or as soon as the optional `signal` is aborted. */
export function waitForDelay(delayMs, signal) {
  return new Promise(resolve => {
    const timer = setTimeout(endDelay, signal?.aborted ? 0 : delayMs);
    function endDelay() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endDelay);
      resolve();
    }
    signal?.addEventListener('abort', endDelay);
  });
}

/** Settles like `promise`, or resolves to null if that takes longer than `timeoutMs`. */
export function resolveWithin(promise, timeoutMs) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, timeoutMs, null);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

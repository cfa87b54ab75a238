export function waitForDelay(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Settles like `promise`, or resolves to null if that takes longer than `timeoutMs`. */
export function resolveWithin(promise, timeoutMs) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(resolve, timeoutMs, null);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

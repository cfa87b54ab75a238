const REPEAT_TIMEOUT_MS = 1500;

/**
 * Returns a function that takes the codes in one camera frame and returns the newly presented one,
 * if any. A camera reports a code in every frame, so it counts again only after it has been out of
 * view for `REPEAT_TIMEOUT_MS`.
 */
export function createScanFilter() {
  const lastSeenTimes = new Map();
  return function findNewCode(codes) {
    const now = Date.now();
    const newCode = codes.find(
      code => now - (lastSeenTimes.get(code) ?? -Infinity) > REPEAT_TIMEOUT_MS,
    );
    codes.forEach(code => lastSeenTimes.set(code, now));
    return newCode;
  };
}

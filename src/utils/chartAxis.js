const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const EMPTY_TICKS = [0, 50, 100];
const MIN_STEP = 0.1;
const MAGNITUDES = [
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'K' },
];

/** Returns up to four evenly spaced round ticks that include zero and enclose `values`. */
export function calculateTicks(values) {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  if (min === max) {
    return EMPTY_TICKS;
  }
  const exactStep = Math.max((max - min) / 2, MIN_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step =
    magnitude * STEP_FACTORS.find(factor => factor * magnitude >= exactStep);
  const firstIndex = Math.floor(min / step);
  return Array.from(
    { length: Math.ceil(max / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Abbreviates thousands and millions. Hermes has no compact notation in `Intl.NumberFormat`. */
export function formatTick(value, formatNumber) {
  const { divisor = 1, suffix = '' } =
    MAGNITUDES.find(magnitude => Math.abs(value) >= magnitude.divisor) ?? {};
  return `${formatNumber(value / divisor)}${suffix}`;
}

// The widths in modules of each symbol's alternating bars and spaces (ISO/IEC 15417), by value.
const SYMBOL_PATTERNS = `
  212222 222122 222221 121223 121322 131222 122213 122312 132212 221213
  221312 231212 112232 122132 122231 113222 123122 123221 223211 221132
  221231 213212 223112 312131 311222 321122 321221 312212 322112 322211
  212123 212321 232121 111323 131123 131321 112313 132113 132311 211313
  231113 231311 112133 112331 132131 113123 113321 133121 313121 211331
  231131 213113 213311 213131 311123 311321 331121 312113 312311 332111
  314111 221411 431111 111224 111422 121124 121421 141122 141221 112214
  112412 122114 122411 142112 142211 241211 221114 413111 241112 134111
  111242 121142 121241 114212 124112 124211 411212 421112 421211 212141
  214121 412121 111143 111341 131141 114113 114311 411113 411311 113141
  114131 311141 411131 211412 211214 211232 2331112
`
  .trim()
  .split(/\s+/);

const START_SYMBOLS = { B: 104, C: 105 };
const SWITCH_SYMBOLS = { B: 100, C: 99 };
const STOP_SYMBOL = 106;
const CHECKSUM_MODULUS = 103;
const SET_B_FIRST_CHARACTER = 32;
const QUIET_ZONE_MODULE_COUNT = 10;

// Matches the digits for which set C, with two digits a symbol, is no longer than set B: a lone
// pair, or at least two pairs. Every other character matches singly.
const SEGMENT_PATTERN = /^\d\d$|(?:\d\d){2,}|./g;

/** Returns the symbol values of printable ASCII `text`, from the start symbol to the stop symbol. */
export function encodeCode128(text) {
  if (!/^[ -~]+$/.test(text)) {
    throw new RangeError(
      `text must be non-empty printable ASCII: text=${JSON.stringify(text)}`,
    );
  }
  const symbols = [];
  let currentSet = null;
  for (const segment of text.match(SEGMENT_PATTERN)) {
    const codeSet = segment.length > 1 ? 'C' : 'B';
    if (codeSet !== currentSet) {
      symbols.push((currentSet ? SWITCH_SYMBOLS : START_SYMBOLS)[codeSet]);
      currentSet = codeSet;
    }
    if (codeSet === 'C') {
      symbols.push(...segment.match(/../g).map(Number));
    } else {
      symbols.push(segment.charCodeAt(0) - SET_B_FIRST_CHARACTER);
    }
  }
  const weightedSum = symbols.reduce(
    (sum, symbol, index) => sum + symbol * Math.max(index, 1),
    0,
  );
  return [...symbols, weightedSum % CHECKSUM_MODULUS, STOP_SYMBOL];
}

/** Returns `bars` as `{ x, width }` in modules, and the `moduleCount` with both quiet zones. */
export function buildCode128Bars(text) {
  const widths = encodeCode128(text).flatMap(symbol =>
    [...SYMBOL_PATTERNS[symbol]].map(Number),
  );
  const bars = [];
  let x = QUIET_ZONE_MODULE_COUNT;
  widths.forEach((width, index) => {
    if (index % 2 === 0) {
      bars.push({ x, width });
    }
    x += width;
  });
  return { bars, moduleCount: x + QUIET_ZONE_MODULE_COUNT };
}

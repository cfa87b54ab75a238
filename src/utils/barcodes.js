const GENERATED_CODE_PATTERN = /^9\d{15}$/;

/** Pads UPC-A to EAN-13: Android scans it as 12 digits and iOS as 13. */
export function normalizeBarcode(barcode) {
  return /^\d{12}$/.test(barcode) ? `0${barcode}` : barcode;
}

export function isEan13(barcode) {
  return /^\d{13}$/.test(barcode);
}

export function hasValidCheckDigit(ean13) {
  const weightedSum = [...ean13].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

/** Distinguishes a keyboard scanner's input from a typed name or PLU. */
export function isLikelyBarcode(text) {
  return /^(?=.*\d)[!-~]{8,40}$/.test(text);
}

/**
 * Returns the code for the label of an item without a usable barcode: "9" and the first 48 bits of
 * `itemId` as 15 digits. No GTIN has 16 digits, so it cannot equal a manufacturer's code.
 */
export function generateItemCode(itemId) {
  const idPrefix = parseInt(itemId.replace('-', '').slice(0, 12), 16);
  return `9${String(idPrefix).padStart(15, '0')}`;
}

export function isGeneratedCode(code) {
  return GENERATED_CODE_PATTERN.test(code);
}

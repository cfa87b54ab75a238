const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Converts typed text with a decimal comma or point into a decimal string.
 * Returns null for anything else, including blank text and thousands separators.
 */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) {
    return null;
  }
  return trimmedText
    .replace(',', '.')
    .replace(/\.$/, '')
    .replace(/^(-?)\./, '$10.');
}

/** Returns the trimmed text, or null when it is blank. */
export function parseOptionalText(text) {
  return text.trim() || null;
}

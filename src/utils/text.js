/** Removes case and accents, so that "jamon" matches "Jamón". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns a predicate that is true for normalised text with every word of `search`. */
export function createSearchMatcher(search) {
  const words = normalizeSearchText(search).split(/\s+/);
  return normalizedText => words.every(word => normalizedText.includes(word));
}

/** Joins the parts that are present into one line of details. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

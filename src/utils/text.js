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

/** Lower-case words, such as "del" in "Granja del Eresma", count only if all are lower case. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const capitalizedWords = words.filter(word => word !== word.toLowerCase());
  return (capitalizedWords.length > 0 ? capitalizedWords : words)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

const CYRILLIC_HOMOGLYPHS = 'авекмнорстухі';
const LATIN_HOMOGLYPHS = 'abekmhopctyxi';
const HOMOGLYPH_PATTERN = new RegExp(`[${CYRILLIC_HOMOGLYPHS}]`, 'g');

/** Removes case, accents and separators, and maps Cyrillic plate letters to Latin ones. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(HOMOGLYPH_PATTERN, (letter) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)]);
}

/** An empty `query` matches. Null entries of `values` are ignored. */
export function matchesSearch(query, values) {
  const normalizedQuery = normalizeSearchText(query);
  return values.some((value) => normalizeSearchText(String(value ?? '')).includes(normalizedQuery));
}

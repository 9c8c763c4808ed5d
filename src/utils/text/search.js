const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// Letters that have no Unicode decomposition, or whose lower case depends on the language or on position.
const BASE_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(SPECIAL_LETTERS, (letter) => BASE_LETTERS[letter])
    .trim();
}

/** Normalizes the text of each item once, so that a keystroke costs one substring test per item. */
export function createSearchIndex(items, getText) {
  return items.map((item) => ({ item, text: normalizeText(getText(item)) }));
}

/** Returns the items whose text contains `query`, ignoring letter case, accents and surrounding spaces. */
export function searchItems(searchIndex, query) {
  const normalizedQuery = normalizeText(query);
  const matches = [];
  for (const { item, text } of searchIndex) {
    if (text.includes(normalizedQuery)) matches.push(item);
  }
  return matches;
}

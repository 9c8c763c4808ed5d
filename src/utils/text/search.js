const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// Letters that have no Unicode decomposition, or whose lower case depends on the language or on position.
const BASE_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const SEPARATORS = /[\p{P}\p{Z}]+/gu;

// Chinese and Japanese have no spaces, so a word is one Han character, or a run of one kana script or of other text.
const WORDS =
  /[\u3400-\u9fff]|[\u3041-\u3096][\u3041-\u309a\u30fc]*|[\u3099-\u30ff]+|[^\s\u3041-\u30ff\u3400-\u9fff]+/g;
const HIRAGANA = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;

/** Returns `text` in lower case and without accents, with `separator` for each run of spaces and punctuation. */
function normalizeText(text, separator) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(SPECIAL_LETTERS, (letter) => BASE_LETTERS[letter])
    .replace(SEPARATORS, separator);
}

// A Japanese keyboard shows hiragana until the word is converted.
function convertToKatakana(text) {
  return text.replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET));
}

const listWords = (text) => normalizeText(text, ' ').match(WORDS) ?? [];

/** Leaves out `stopWords` and hiragana, which writes particles and inflections, unless the query has nothing else. */
function listQueryWords(query, stopWords) {
  const words = listWords(query);
  const ignoredWords = listWords(stopWords);
  const significantWords = words.filter((word) => !ignoredWords.includes(word) && word.search(HIRAGANA) !== 0);
  return (significantWords.length > 0 ? significantWords : words).map(convertToKatakana);
}

/**
 * Normalizes the text of each item once, so that a keystroke costs only substring tests.
 * A word of a query can match across the spaces and punctuation of a text, but not across a line break.
 */
export function createSearchIndex(items, getText) {
  return items.map((item) => ({ item, text: convertToKatakana(normalizeText(getText(item), '')) }));
}

/** Returns the items whose text contains each word of `query`, in any order. `stopWords` is a text of words to ignore. */
export function searchItems(searchIndex, query, stopWords = '') {
  let entries = searchIndex;
  for (const word of listQueryWords(query, stopWords)) entries = entries.filter(({ text }) => text.includes(word));
  return entries.map(({ item }) => item);
}

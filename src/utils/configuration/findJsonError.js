const WHITESPACE = /[ \t\n\r]*/y;
const STRING_CONTENT = /(?:[ !#-[\]-\uffff]+|\\["\\/bfnrt]|\\u[\da-fA-F]{4})*/y;
const QUOTE = /"/y;
const LITERAL = /true|false|null|-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?/y;
const INCOMPLETE_TOKEN = /^[\w.+\\-]*$/;

/** Returns the `index` at which `text` stops being JSON, and whether an object or array `isOpen` there. */
function scanJson(text) {
  let index = 0;
  const closingTokens = [];

  function skipPattern(pattern) {
    pattern.lastIndex = index;
    const isMatch = pattern.test(text);
    if (isMatch) index = pattern.lastIndex;
    return isMatch;
  }

  function skipToken(token) {
    skipPattern(WHITESPACE);
    const isMatch = text[index] === token;
    if (isMatch) index += 1;
    return isMatch;
  }

  const skipStringEnd = () => skipPattern(STRING_CONTENT) && skipPattern(QUOTE);
  const skipKey = () => skipToken('"') && skipStringEnd() && skipToken(':');
  const skipScalar = () => (skipToken('"') ? skipStringEnd() : skipPattern(LITERAL));

  while (closingTokens.at(-1) !== '}' || skipKey()) {
    const closingToken = (skipToken('{') && '}') || (skipToken('[') && ']');
    if (closingToken && !skipToken(closingToken)) {
      closingTokens.push(closingToken);
      continue;
    }
    if (!closingToken && !skipScalar()) break;
    while (closingTokens.length > 0 && skipToken(closingTokens.at(-1))) closingTokens.pop();
    if (closingTokens.length === 0 || !skipToken(',')) break;
  }
  if (closingTokens.length === 0) skipPattern(WHITESPACE);
  return { index, isOpen: closingTokens.length > 0 };
}

/**
 * Returns the one-based `line` and `column` of the first syntax error in the malformed `text`, and whether the text
 * `isTruncated` there. The error of Hermes's JSON.parse has no position.
 */
export function findJsonError(text) {
  const { index, isOpen } = scanJson(text);
  const lines = text.slice(0, index).split(/\r\n?|\n/);
  const isTruncated = isOpen && INCOMPLETE_TOKEN.test(text.slice(index).trimEnd());
  return { line: lines.length, column: lines.at(-1).length + 1, isTruncated };
}

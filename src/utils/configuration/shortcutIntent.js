const SCHEME_PREFIX = 'intent:';
const FRAGMENT_PREFIX = '#Intent;';
const MAX_TEXT_LENGTH = 2000;
// These say nothing beyond the address and the app, or are dropped at launch.
const IMPLIED_FIELD = /^(scheme=|package=|launchFlags=|action=android\.intent\.action\.VIEW$)/;

// encodeURIComponent throws on a lone surrogate.
const encodeCharacter = (character) => encodeURIComponent(character.replace(/[\ud800-\udfff]/u, '\ufffd'));

// Other characters could hide or reorder a host name.
function toVisibleAscii(text) {
  const visibleText = text.slice(0, MAX_TEXT_LENGTH).replace(/[^!-~]/gu, encodeCharacter);
  return text.length > MAX_TEXT_LENGTH ? `${visibleText}…` : visibleText;
}

/**
 * Splits a shortcut's `intentUri` as Intent.parseUri does, into the `address` that it opens and the other
 * `parameters` that the app receives. Each is a text for display, and can be empty.
 */
export function parseIntentUri(intentUri) {
  const fragmentIndex = intentUri.lastIndexOf('#');
  if (fragmentIndex < 0 || !intentUri.startsWith(FRAGMENT_PREFIX, fragmentIndex)) {
    return { address: toVisibleAscii(intentUri), parameters: '' };
  }
  const allFields = intentUri.slice(fragmentIndex + FRAGMENT_PREFIX.length).split(';');
  // The fields from "SEL" on belong to the selector, which is dropped at launch.
  const endIndex = allFields.findIndex((field) => /^(end|SEL)/.test(field));
  const fields = endIndex < 0 ? allFields : allFields.slice(0, endIndex);
  const schemeField = fields.filter((field) => field.startsWith('scheme=')).pop();
  const schemePrefix = schemeField ? `${schemeField.slice('scheme='.length)}:` : '';
  return {
    address: toVisibleAscii(schemePrefix + intentUri.slice(SCHEME_PREFIX.length, fragmentIndex)),
    parameters: toVisibleAscii(fields.filter((field) => !IMPLIED_FIELD.test(field)).join(';')),
  };
}

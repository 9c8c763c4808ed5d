export const MAX_LEARNED_KEY_COUNT = 50;
export const LEARNED_KEY_ID_PATTERN = /^key_\w{1,40}$/;

// The values of android.view.KeyEvent. The engine has the same tables.
const BUILT_IN_BUTTON_KEY_CODES = [3, 4, 24, 25, 79, 85, 187];
// The character, Enter, Delete, Call and End keys, as inclusive ranges.
const TYPING_KEY_CODE_RANGES = [
  [5, 18],
  [29, 56],
  [62, 62],
  [66, 77],
  [81, 81],
  [112, 112],
  [144, 163],
  [216, 217],
];

/** An ID is never used twice, so that a backup or a report of a removed key cannot name a later one. */
export function createLearnedKeyId() {
  return `key_${Date.now().toString(36)}`;
}

export function isLearnedKey(buttonId) {
  return buttonId.startsWith('key_');
}

/** Returns true for a key that is needed to type a PIN or an emergency number. */
function isTypingKeyCode(keyCode) {
  return TYPING_KEY_CODE_RANGES.some(([first, last]) => keyCode >= first && keyCode <= last);
}

/** Returns true for a learned key that the engine passes through while the keyguard is locked. */
export function isTypingKey({ key }) {
  return key !== undefined && isTypingKeyCode(key.keyCode);
}

/** Returns false for the phone's own typing keys, and for those that are one of the built-in buttons. */
export function canLearnKey({ keyCode, deviceDescriptor }) {
  return deviceDescriptor !== undefined || !(isTypingKeyCode(keyCode) || BUILT_IN_BUTTON_KEY_CODES.includes(keyCode));
}

/** Returns a string that is equal for two descriptions of the same physical key. */
export function getKeyIdentity({ keyCode, scanCode, deviceDescriptor = '' }) {
  return `${keyCode}:${keyCode === 0 ? scanCode : ''}:${deviceDescriptor}`;
}

export function listLearnedKeyIds(config) {
  return Object.keys(config.buttons).filter(isLearnedKey);
}

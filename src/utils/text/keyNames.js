import { sanitizeLabel } from '../configuration/labels';
import { getButtonName } from './bindingTexts';

// Key codes of android.view.KeyEvent, except two that makers use: 228 (Sonim) and 1015 (Samsung).
const BUTTON_IDS_BY_KEY_CODE = { 3: 'home', 4: 'back', 24: 'volume_up', 25: 'volume_down', 187: 'recents' };
const NAME_IDS_BY_KEY_CODE = {
  19: 'arrowUp',
  20: 'arrowDown',
  21: 'arrowLeft',
  22: 'arrowRight',
  23: 'select',
  27: 'camera',
  61: 'tab',
  62: 'space',
  66: 'enter',
  79: 'playPause',
  80: 'focus',
  82: 'menu',
  84: 'search',
  85: 'playPause',
  87: 'next',
  88: 'previous',
  92: 'pageUp',
  93: 'pageDown',
  111: 'escape',
  164: 'mute',
  219: 'assistant',
  228: 'pushToTalk',
  231: 'assistant',
  1015: 'side',
};
// Runs of consecutive key codes whose keys carry a symbol.
const SYMBOL_RANGES = [
  { firstKeyCode: 7, nameId: 'keyboardKey', symbols: [...'0123456789*#'] },
  { firstKeyCode: 29, nameId: 'keyboardKey', symbols: [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'] },
  { firstKeyCode: 96, nameId: 'controllerButton', symbols: 'A B C X Y Z L1 R1 L2 R2 L3 R3 Start Select'.split(' ') },
  { firstKeyCode: 131, nameId: 'keyboardKey', symbols: Array.from({ length: 12 }, (_, index) => `F${index + 1}`) },
];

function findKeyName(t, keyCode) {
  if (keyCode in BUTTON_IDS_BY_KEY_CODE) return t(`buttons.${BUTTON_IDS_BY_KEY_CODE[keyCode]}.name`);
  if (keyCode in NAME_IDS_BY_KEY_CODE) return t(`keyNames.${NAME_IDS_BY_KEY_CODE[keyCode]}`);
  const range = SYMBOL_RANGES.find(({ firstKeyCode, symbols }) => symbols[keyCode - firstKeyCode]);
  return range && t(`keyNames.${range.nameId}`, { symbol: range.symbols[keyCode - range.firstKeyCode] });
}

/** Returns the names of the buttons of `config`, except that of `excludedButtonId`. */
export function listButtonNames(t, config, excludedButtonId) {
  return Object.values(config.buttons)
    .filter(({ buttonId }) => buttonId !== excludedButtonId)
    .map((button) => getButtonName(t, button));
}

/** Returns the label to store for a typed `name`. */
export function normalizeKeyName(name) {
  return sanitizeLabel(name).trim();
}

// Leaves room for the key's name and a number within MAX_LABEL_LENGTH.
const MAX_DEVICE_NAME_LENGTH = 40;

/** Returns a name for a key-learning event that is not among `usedNames`. */
export function proposeKeyName(t, { key, deviceName }, usedNames) {
  const keyName = findKeyName(t, key.keyCode);
  const device = normalizeKeyName([...(deviceName ?? '')].slice(0, MAX_DEVICE_NAME_LENGTH).join(''));
  const name =
    device && keyName
      ? t('keyNames.onDevice', { device, key: keyName })
      : device || keyName || t('learnedKeys.unnamed');

  let uniqueName = name;
  for (let number = 2; usedNames.includes(uniqueName); number++) uniqueName = t('keyNames.numbered', { name, number });
  return uniqueName;
}

/** Returns why `name` cannot name a learned key, or undefined if it can. */
export function findKeyNameError(t, name, usedNames) {
  const label = normalizeKeyName(name);
  if (label === '') return t('learnedKeys.nameEmpty');
  return usedNames.includes(label) ? t('learnedKeys.nameInUse') : undefined;
}

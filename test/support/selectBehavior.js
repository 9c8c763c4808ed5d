import { GESTURES } from '../../src/utils/configuration/buttons';
import { getChordKey } from '../../src/utils/configuration/chords';
import { getConditionKey } from '../../src/utils/configuration/conditions';
import { PORTABLE_SETTING_NAMES } from '../../src/utils/configuration/configSchema';
import { getKeyIdentity } from '../../src/utils/configuration/learnedKeys';

function formatAction({ actionType, param, shortcut }) {
  return [actionType, param, shortcut?.packageName, shortcut?.intentUri].filter(Boolean).join(' ');
}

function selectActions(bindings) {
  const gestures = GESTURES.filter((gesture) => bindings[gesture]);
  return Object.fromEntries(gestures.map((gesture) => [gesture, formatAction(bindings[gesture])]));
}

function selectButtonBehavior(button) {
  const { debounceMs, isBroken, key, overrides } = button;
  const overrideEntries = overrides.map((override) => [getConditionKey(override.condition), selectActions(override)]);
  return {
    ...selectActions(button),
    debounceMs,
    isBroken,
    key: key && getKeyIdentity(key),
    overrides: Object.fromEntries(overrideEntries),
  };
}

/** Returns all of `config` that decides what a key press does: no label, update time or order of entries. */
export function selectBehavior({ settings, buttons, chords }) {
  return {
    settings: {
      ...Object.fromEntries(PORTABLE_SETTING_NAMES.map((name) => [name, settings[name]])),
      excludedPackages: [...settings.excludedPackages].sort(),
    },
    buttons: Object.fromEntries(
      Object.values(buttons).map((button) => [button.buttonId, selectButtonBehavior(button)]),
    ),
    chords: Object.fromEntries(chords.map(({ buttonIds, binding }) => [getChordKey(buttonIds), formatAction(binding)])),
  };
}

import { listGestureBindings } from '../configuration/buttons';
import { getChordKey } from '../configuration/chords';
import { getConditionKey } from '../configuration/conditions';
import { createDefaultButton } from '../configuration/configDefaults';
import { getKeyIdentity, MAX_LEARNED_KEY_COUNT } from '../configuration/learnedKeys';

const getButtonId = (change) => change.buttonId ?? change.target?.buttonId;

function groupByButtonId(changes) {
  const changesByButtonId = new Map();
  for (const change of changes.filter(getButtonId)) {
    const buttonId = getButtonId(change);
    if (!changesByButtonId.has(buttonId)) changesByButtonId.set(buttonId, []);
    changesByButtonId.get(buttonId).push(change);
  }
  return changesByButtonId;
}

function applyOverrideChanges(overrides, changes) {
  const overridesByKey = new Map(overrides.map((override) => [getConditionKey(override.condition), override]));
  for (const { target, after } of changes) {
    const conditionKey = getConditionKey(target.condition);
    const override = { condition: target.condition, ...overridesByKey.get(conditionKey), [target.gesture]: after };
    if (!after) delete override[target.gesture];
    overridesByKey.set(conditionKey, override);
  }
  return [...overridesByKey.values()].filter((override) => listGestureBindings(override).length > 0);
}

/** Returns undefined for a learned key that `changes` remove, or that no longer exists. */
function applyButtonChanges(buttonId, currentButton, changes) {
  const learnedKeyChange = changes.find(({ type }) => type === 'learnedKey');
  if (!(learnedKeyChange ? learnedKeyChange.after : currentButton)) return undefined;

  const button = { ...createDefaultButton(buttonId), ...currentButton, ...learnedKeyChange?.after };
  const overrideChanges = [];
  for (const change of changes) {
    if (change.target?.condition) overrideChanges.push(change);
    else if (change !== learnedKeyChange) button[change.field ?? change.target.gesture] = change.after;
  }
  return { ...button, overrides: applyOverrideChanges(button.overrides, overrideChanges), updatedAt: Date.now() };
}

// A key that was learned after the changes were listed can have the identity, or the last slot, of one that they add.
function omitConflictingKeys(buttons) {
  const keyIdentities = new Set();
  return buttons.filter(({ key }) => {
    if (!key) return true;
    if (keyIdentities.has(getKeyIdentity(key)) || keyIdentities.size === MAX_LEARNED_KEY_COUNT) return false;
    keyIdentities.add(getKeyIdentity(key));
    return true;
  });
}

function applyToButtons(currentButtons, changes) {
  const buttons = { ...currentButtons };
  for (const [buttonId, buttonChanges] of groupByButtonId(changes)) {
    buttons[buttonId] = applyButtonChanges(buttonId, buttons[buttonId], buttonChanges);
  }
  const validButtons = omitConflictingKeys(Object.values(buttons).filter(Boolean));
  return Object.fromEntries(validButtons.map((button) => [button.buttonId, button]));
}

function applyToChords(chords, changes, buttons) {
  const chordsByKey = new Map(chords.map((chord) => [getChordKey(chord.buttonIds), chord]));
  for (const { target, after } of changes.filter((change) => change.target?.buttonIds)) {
    chordsByKey.set(getChordKey(target.buttonIds), { buttonIds: target.buttonIds, binding: after });
  }
  return [...chordsByKey.values()].filter(({ buttonIds, binding }) => binding && buttonIds.every((id) => buttons[id]));
}

function applyToSettings(currentSettings, changes) {
  const settings = { ...currentSettings };
  const excludedPackages = new Set(settings.excludedPackages);
  for (const { type, field, packageName, after } of changes) {
    if (type === 'setting') settings[field] = after;
    else if (type === 'exclusion' && after) excludedPackages.add(packageName);
    else if (type === 'exclusion') excludedPackages.delete(packageName);
  }
  return { ...settings, excludedPackages: [...excludedPackages] };
}

/**
 * Sets the `after` value of each change, in linear time. `config` can have been edited since the changes were listed:
 * its other values stay, and a change to a learned key that no longer exists is skipped.
 */
export function applyChanges(config, changes) {
  const buttons = applyToButtons(config.buttons, changes);
  const chords = applyToChords(config.chords, changes, buttons);
  return { ...config, settings: applyToSettings(config.settings, changes), buttons, chords };
}

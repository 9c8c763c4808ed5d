// The guide, the presets and restore all preview, apply and undo lists of changes.
// A change is { type, before, after } with the fields of its type:
//   binding      target: see targets.js. The value is undefined for an override or a chord that is not set
//   buttonField  buttonId, field: "debounceMs", "isBroken", or a learned key's "label" or "key"
//   learnedKey   buttonId. The value is { label, key }, or undefined while the key does not exist
//   exclusion    packageName. The value is whether the app is excluded
//   setting      field
// The first three also have `buttons`, with which their buttons can be named even after one is removed.
import { getChordKey } from '../configuration/chords';
import { getConditionKey } from '../configuration/conditions';
import { GESTURES } from '../configuration/buttons';
import { createDefaultButton } from '../configuration/configDefaults';
import { PORTABLE_SETTING_NAMES } from '../configuration/configSchema';
import { getKeyIdentity } from '../configuration/learnedKeys';

const SCALAR_SETTING_NAMES = PORTABLE_SETTING_NAMES.filter((name) => name !== 'excludedPackages');

/** Returns [before, after] for each key in either list. The item of a list that lacks the key is undefined. */
function pairItems(beforeItems, afterItems, getKey) {
  const pairsByKey = new Map(beforeItems.map((item) => [getKey(item), [item, undefined]]));
  for (const item of afterItems) {
    const key = getKey(item);
    pairsByKey.set(key, [pairsByKey.get(key)?.[0], item]);
  }
  return [...pairsByKey.values()];
}

// The label of a launched app only caches its name, which differs between phones and languages.
function isSameBinding(first, second) {
  return (
    first?.actionType === second?.actionType &&
    first?.param === second?.param &&
    first?.shortcut?.packageName === second?.shortcut?.packageName &&
    first?.shortcut?.intentUri === second?.shortcut?.intentUri &&
    (!first?.shortcut || first.label === second.label)
  );
}

function listBindingChanges(target, before, after) {
  return isSameBinding(before, after) ? [] : [{ type: 'binding', target, before, after }];
}

function listGestureChanges(target, beforeBindings, afterBindings) {
  return GESTURES.flatMap((gesture) =>
    listBindingChanges({ ...target, gesture }, beforeBindings?.[gesture], afterBindings?.[gesture]),
  );
}

function listFieldChanges(subject, fields, beforeValues, afterValues) {
  return fields
    .filter((field) => beforeValues[field] !== afterValues[field])
    .map((field) => ({ ...subject, field, before: beforeValues[field], after: afterValues[field] }));
}

function listIdentityChanges(buttonId, before, after) {
  if (!before || !after) {
    const selectIdentity = (button) => button && { label: button.label, key: button.key };
    return [{ type: 'learnedKey', buttonId, before: selectIdentity(before), after: selectIdentity(after) }];
  }
  const isSameKey = !before.key || getKeyIdentity(before.key) === getKeyIdentity(after.key);
  return listFieldChanges({ type: 'buttonField', buttonId }, isSameKey ? ['label'] : ['label', 'key'], before, after);
}

function listButtonChanges(buttonId, beforeButton, afterButton) {
  if (beforeButton === afterButton) return [];
  const before = beforeButton ?? createDefaultButton(buttonId);
  const after = afterButton ?? createDefaultButton(buttonId);
  const overridePairs = pairItems(before.overrides, after.overrides, ({ condition }) => getConditionKey(condition));
  return [
    ...listIdentityChanges(buttonId, beforeButton, afterButton),
    ...listFieldChanges({ type: 'buttonField', buttonId }, ['isBroken'], before, after),
    ...listGestureChanges({ buttonId }, before, after),
    ...listFieldChanges({ type: 'buttonField', buttonId }, ['debounceMs'], before, after),
    ...overridePairs.flatMap((pair) =>
      listGestureChanges({ buttonId, condition: pair.find(Boolean).condition }, ...pair),
    ),
  ];
}

function listChordChanges(beforeChords, afterChords) {
  return pairItems(beforeChords, afterChords, ({ buttonIds }) => getChordKey(buttonIds)).flatMap(([before, after]) =>
    listBindingChanges({ buttonIds: (before ?? after).buttonIds }, before?.binding, after?.binding),
  );
}

function listExclusionChanges(beforePackages, afterPackages) {
  return pairItems(beforePackages, afterPackages, String)
    .filter(([before, after]) => before !== after)
    .map(([before, after]) => ({ type: 'exclusion', packageName: before ?? after, before: !after, after: !before }));
}

/** Returns the changes that give `config` the buttons, chords and portable settings of `nextConfig`. */
export function listChanges(config, nextConfig) {
  const buttons = { ...config.buttons, ...nextConfig.buttons };
  const buttonChanges = [
    ...Object.keys(buttons).flatMap((id) => listButtonChanges(id, config.buttons[id], nextConfig.buttons[id])),
    ...listChordChanges(config.chords, nextConfig.chords),
  ];
  return [
    ...buttonChanges.map((change) => ({ ...change, buttons })),
    ...listFieldChanges({ type: 'setting' }, SCALAR_SETTING_NAMES, config.settings, nextConfig.settings),
    ...listExclusionChanges(config.settings.excludedPackages, nextConfig.settings.excludedPackages),
  ];
}

export function invertChanges(changes) {
  return changes.map((change) => ({ ...change, before: change.after, after: change.before }));
}

/** Returns { target, binding } for each binding that `changes` set. */
export function listChangedBindings(changes) {
  return changes
    .filter(({ type, after }) => type === 'binding' && after)
    .map(({ target, after }) => ({ target, binding: after }));
}

// A change is { buttonId, field, before, after } for a button, and { field, before, after } for a setting.
// The guide, the presets and restore all preview, apply and undo lists of changes.
import isEqual from 'fast-deep-equal';

import { BUTTON_IDS, GESTURES } from '../configuration/buttons';
import { getConditionKey } from '../configuration/conditions';
import { PORTABLE_SETTING_NAMES } from '../configuration/configSchema';
import { setButtonFields, setSettings } from '../configuration/configUpdates';

const BUTTON_FIELDS = [...GESTURES, 'debounceMs', 'isBroken', 'overrides'];

// The order of a list of apps has no meaning, so lists are compared by package name.
// The prefix keeps a package named "constructor" or "valueOf" from shadowing the property that isEqual reads.
function toComparable(value) {
  if (!Array.isArray(value)) return value;
  return Object.fromEntries(
    value.map((entry) => [`package:${entry.condition ? getConditionKey(entry.condition) : entry}`, entry]),
  );
}

function compareFields(fields, beforeValues, afterValues) {
  return fields
    .map((field) => ({ field, before: beforeValues[field], after: afterValues[field] }))
    .filter(({ before, after }) => !isEqual(toComparable(before), toComparable(after)));
}

export function listChanges(config, targetConfig) {
  const buttonChanges = BUTTON_IDS.flatMap((buttonId) =>
    compareFields(BUTTON_FIELDS, config.buttons[buttonId], targetConfig.buttons[buttonId]).map((change) => ({
      buttonId,
      ...change,
    })),
  );
  return [...buttonChanges, ...compareFields(PORTABLE_SETTING_NAMES, config.settings, targetConfig.settings)];
}

function applyChange(config, { buttonId, field, after }) {
  return buttonId ? setButtonFields(config, buttonId, { [field]: after }) : setSettings(config, { [field]: after });
}

export function applyChanges(config, changes) {
  return changes.reduce(applyChange, config);
}

export function invertChanges(changes) {
  return changes.map((change) => ({ ...change, before: change.after, after: change.before }));
}

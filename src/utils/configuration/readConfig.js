// Reads unvalidated JSON part by part. An invalid part takes its default or is left out, and the rest is kept.
// The engine's decoder must reach the same bindings from the same text.
import { isActionAllowed } from './actionCatalog';
import { createBinding } from './bindings';
import { BUTTON_IDS, GESTURES, NAVIGATION_BUTTON_IDS } from './buttons';
import { getChordKey } from './chords';
import { canButtonHaveCondition, getConditionKey } from './conditions';
import { createDefaultButton, DEFAULT_SETTINGS } from './configDefaults';
import * as schemas from './configSchema';
import { getKeyIdentity, LEARNED_KEY_ID_PATTERN, MAX_LEARNED_KEY_COUNT } from './learnedKeys';
import { migrateConfig } from './migrateConfig';
import { ValueReader } from './ValueReader';

const OPTIONAL_SETTING_NAMES = ['mappingEnabled', 'vibrationEnabled', 'accessibilitySkipped', 'notificationsOffered'];

// Format 1 has no triple tap.
const REQUIRED_GESTURES = ['single', 'double', 'long'];

const readLabel = (reader) => reader.getChild('label').parseValue(schemas.labelSchema, '');

function readBinding(reader, condition) {
  const action = reader.parseValue(schemas.actionSchema);
  if (!action) return undefined;
  if (!isActionAllowed(action.actionType, condition?.type)) return reader.rejectValue();
  const binding = { ...action, label: readLabel(reader) };
  if (action.shortcut) {
    const shortcutReader = reader.getChild('shortcut');
    const shortcutId = shortcutReader.getChild('shortcutId').parseValue(schemas.textSchema, '');
    binding.shortcut = { ...action.shortcut, shortcutId, label: readLabel(shortcutReader) };
  }
  return binding;
}

function readOverride(reader, buttonId) {
  const conditionReader = reader.getChild('condition');
  const condition = conditionReader.parseValue(schemas.conditionSchema);
  if (!condition) return undefined;
  if (!canButtonHaveCondition(buttonId, condition.type)) return conditionReader.rejectValue();
  if (condition.type === 'app') condition.label = readLabel(conditionReader);

  const override = { condition };
  for (const gesture of GESTURES) {
    const bindingReader = reader.getChild(gesture);
    const binding = bindingReader.isAbsent ? undefined : readBinding(bindingReader, condition);
    if (binding) override[gesture] = binding;
  }
  return override;
}

function readGeneralBinding(buttonReader, gesture) {
  const reader = buttonReader.getChild(gesture);
  const isOmitted = reader.isAbsent && !REQUIRED_GESTURES.includes(gesture);
  return (isOmitted ? undefined : readBinding(reader)) ?? createBinding('default');
}

function readButton(reader, buttonId) {
  if (!reader.checkObject()) return createDefaultButton(buttonId);
  if (reader.value.buttonId !== buttonId) reader.getChild('buttonId').rejectValue();
  return {
    buttonId,
    ...Object.fromEntries(GESTURES.map((gesture) => [gesture, readGeneralBinding(reader, gesture)])),
    updatedAt: reader.getChild('updatedAt').parseValue(schemas.timestampSchema, 0),
    debounceMs: reader.getChild('debounceMs').parseOptional(schemas.getDebounceSchema(buttonId), 0),
    isBroken: reader.getChild('isBroken').parseOptional(schemas.booleanSchema, false),
    overrides: reader.getChild('overrides').parseList(
      (itemReader) => readOverride(itemReader, buttonId),
      ({ condition }) => getConditionKey(condition),
    ),
  };
}

function readButtons(reader) {
  const buttons = Object.fromEntries(BUTTON_IDS.map((id) => [id, readButton(reader.getChild(id), id)]));
  if (!reader.checkObject()) return buttons;

  const keyIdentities = new Set();
  for (const buttonId of Object.keys(reader.value).filter((id) => !BUTTON_IDS.includes(id))) {
    const buttonReader = reader.getChild(buttonId);
    const canAdd = LEARNED_KEY_ID_PATTERN.test(buttonId) && keyIdentities.size < MAX_LEARNED_KEY_COUNT;
    const key = canAdd ? buttonReader.getChild('key').parseValue(schemas.keySchema) : buttonReader.rejectValue();
    if (!key) continue;
    if (keyIdentities.has(getKeyIdentity(key))) {
      buttonReader.rejectValue();
    } else {
      keyIdentities.add(getKeyIdentity(key));
      buttons[buttonId] = { ...readButton(buttonReader, buttonId), label: readLabel(buttonReader), key };
    }
  }
  return buttons;
}

function readChord(reader, knownButtonIds) {
  const buttonIds = reader.value?.buttonIds;
  const isPair = Array.isArray(buttonIds) && buttonIds.length === 2 && buttonIds[0] !== buttonIds[1];
  if (!isPair || !buttonIds.every((buttonId) => knownButtonIds.has(buttonId))) return reader.rejectValue();
  const binding = readBinding(reader.getChild('binding'));
  return binding && binding.actionType !== 'default' ? { buttonIds, binding } : undefined;
}

function readSettings(reader) {
  const settings = {};
  for (const [name, schema] of Object.entries(schemas.SETTING_SCHEMAS)) {
    const settingReader = reader.getChild(name);
    settings[name] = OPTIONAL_SETTING_NAMES.includes(name)
      ? settingReader.parseOptional(schema, DEFAULT_SETTINGS[name])
      : settingReader.parseValue(schema, DEFAULT_SETTINGS[name]);
  }
  const packageNames = reader.getChild('excludedPackages').parseList(
    (itemReader) => (schemas.isPackageName(itemReader.value) ? itemReader.value : itemReader.rejectValue()),
    // A repeated package name is valid.
    (packageName, index) => index,
  );
  return { ...settings, excludedPackages: [...new Set(packageNames)] };
}

function readKeyDetection(reader) {
  if (!reader.isAbsent) reader.checkObject();
  const readEntry = (id) => [id, reader.getChild(id).parseOptional(schemas.keyDetectionSchema, 'unknown')];
  return Object.fromEntries(NAVIGATION_BUTTON_IDS.map(readEntry));
}

/** Returns the valid `config` in the object `value`, of either format, and the `invalidPaths` that it lacks. */
export function readConfig(value) {
  const reader = new ValueReader(migrateConfig(value));
  const settings = readSettings(reader.getChild('settings'));
  const buttons = readButtons(reader.getChild('buttons'));
  const buttonIds = new Set(Object.keys(buttons));
  const chords = reader.getChild('chords').parseList(
    (itemReader) => readChord(itemReader, buttonIds),
    (chord) => getChordKey(chord.buttonIds),
  );
  const keyDetection = readKeyDetection(reader.getChild('keyDetection'));
  return { config: { settings, buttons, chords, keyDetection }, invalidPaths: reader.invalidPaths };
}

// The limits here are those of docs/configuration.md, and are not read from the schema.
import fc from 'fast-check';

import { ACTION_TYPES, isActionAllowed } from '../../src/utils/configuration/actionCatalog';
import { BUTTON_IDS, GESTURES, VOLUME_BUTTON_IDS } from '../../src/utils/configuration/buttons';
import { getChordKey } from '../../src/utils/configuration/chords';
import { getConditionKey } from '../../src/utils/configuration/conditions';
import { sanitizeLabel } from '../../src/utils/configuration/labels';
import { SYNTAX_LABELS } from './sampleApps';

const createRecord = (model, requiredKeys) => fc.record(model, { requiredKeys, noNullPrototype: true });
const createSteps = (minMs, maxMs) => fc.integer({ min: minMs / 50, max: maxMs / 50 }).map((step) => step * 50);
const createEntries = (keys, getValue) => Object.fromEntries(keys.map((key) => [key, getValue(key)]));

// The constants make two configurations share some apps.
const packageName = fc.oneof(
  fc.constantFrom('com.example.maps', 'constructor'),
  fc.stringMatching(/^[A-Za-z]\w{0,5}(\.\w{1,6}){1,3}$/),
);
// The constants are a lone surrogate, line separators and JSON syntax.
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...SYNTAX_LABELS, '\ud83d', '\r\n\u2028', '"\\'));
const label = text.map(sanitizeLabel);

const BINDING_FIELDS = {
  volume: { param: fc.constantFrom('up', 'down') },
  launch_app: { label, param: packageName },
  launch_shortcut: {
    label,
    shortcut: createRecord({ packageName, shortcutId: text, label, intentUri: text.map((path) => `intent:${path}`) }),
  },
  open_link: { param: fc.stringMatching(/^https?:\/\/[a-z]{1,6}\.example(:80)?(\/[!-~]{0,8})?$/) },
  send_broadcast: { param: fc.stringMatching(/^org\.[\w.-]{1,8}$/) },
};

function createActionArbitrary(actionTypes) {
  const createBinding = (actionType) =>
    createRecord({ actionType: fc.constant(actionType), label: fc.constant(''), ...BINDING_FIELDS[actionType] });
  return fc.oneof(...actionTypes.map(createBinding));
}

// Default and No action are frequent, because most rules branch on them, and so are the actions with parameters.
function createBindingArbitrary(conditionType) {
  const actionTypes = ACTION_TYPES.filter((actionType) => isActionAllowed(actionType, conditionType));
  const groups = [['default'], ['default', 'none'], actionTypes.filter((type) => BINDING_FIELDS[type]), actionTypes];
  return fc.oneof(...groups.map(createActionArbitrary));
}

function createOverrideArbitrary(type) {
  const binding = createBindingArbitrary(type);
  const condition = createRecord({ type: fc.constant(type), ...(type === 'app' && { packageName, label }) });
  return createRecord({ condition, ...createEntries(GESTURES, () => binding) }, ['condition']).filter((override) =>
    GESTURES.some((gesture) => override[gesture]),
  );
}

const generalBinding = createBindingArbitrary();
const defaultBinding = createActionArbitrary(['default']);
const noActionBinding = createActionArbitrary(['none']);
const generalBindings = fc.oneof(
  { weight: 3, arbitrary: createRecord(createEntries(GESTURES, () => generalBinding)) },
  { weight: 2, arbitrary: createRecord(createEntries(GESTURES, () => defaultBinding)) },
  {
    weight: 1,
    arbitrary: createRecord({
      single: noActionBinding,
      double: defaultBinding,
      triple: defaultBinding,
      long: noActionBinding,
    }),
  },
);

function createButtonArbitrary(buttonId) {
  const isVolumeButton = VOLUME_BUTTON_IDS.includes(buttonId);
  const conditionTypes = [
    'app',
    'app',
    'call',
    'lock_screen',
    'media_playing',
    ...(isVolumeButton ? ['screen_off'] : []),
  ];
  const fields = createRecord({
    updatedAt: fc.maxSafeNat(),
    debounceMs: fc.oneof(fc.constant(0), fc.constant(0), fc.integer({ min: 0, max: isVolumeButton ? 200 : 500 })),
    isBroken: fc.boolean(),
    overrides: fc.uniqueArray(fc.oneof(...conditionTypes.map(createOverrideArbitrary)), {
      selector: ({ condition }) => getConditionKey(condition),
      maxLength: 2,
    }),
  });
  return fc.tuple(generalBindings, fields).map(([bindings, values]) => ({ buttonId, ...bindings, ...values }));
}

// With so few IDs and keys, two configurations often give one key different IDs, and one ID different keys.
const LEARNED_KEY_IDS = ['key_1', 'key_2', 'key_side'];
const KEYS = [
  { keyCode: 1015 },
  { keyCode: 0, scanCode: 250 },
  { keyCode: 0, scanCode: 251 },
  { keyCode: 24, deviceDescriptor: 'shutter' },
  { keyCode: 66, deviceDescriptor: 'keyboard' },
];

const learnedKey = fc
  .tuple(fc.oneof(...LEARNED_KEY_IDS.map(createButtonArbitrary)), label, fc.constantFrom(...KEYS))
  .map(([button, keyLabel, key]) => ({ ...button, label: keyLabel, key }));
const learnedKeys = fc.uniqueArray(learnedKey, {
  comparator: (first, second) => first.buttonId === second.buttonId || first.key === second.key,
  maxLength: 3,
});

const chord = createRecord({
  buttonIds: fc.shuffledSubarray([...BUTTON_IDS, ...LEARNED_KEY_IDS], { minLength: 2, maxLength: 2 }),
  binding: generalBinding.filter(({ actionType }) => actionType !== 'default'),
});

const keyDetection = fc.constantFrom('unknown', 'detected', 'undetectable');

/** Valid configurations in format 2, with every field present. */
export const configArbitrary = createRecord({
  settings: createRecord({
    schemaVersion: fc.constant(2),
    mappingEnabled: fc.boolean(),
    longPressMs: createSteps(200, 2000),
    doubleTapMs: createSteps(100, 1000),
    pauseInCamera: fc.boolean(),
    pauseOnCall: fc.boolean(),
    excludedPackages: fc.uniqueArray(packageName, { maxLength: 4 }),
    vibrationEnabled: fc.boolean(),
    telemetryOptIn: fc.boolean(),
    onboardingDone: fc.boolean(),
    accessibilitySkipped: fc.boolean(),
    notificationsOffered: fc.boolean(),
  }),
  buttons: fc
    .tuple(createRecord(createEntries(BUTTON_IDS, createButtonArbitrary)), learnedKeys)
    .map(([buttons, keys]) => ({ ...buttons, ...Object.fromEntries(keys.map((key) => [key.buttonId, key])) })),
  chords: fc.uniqueArray(chord, { selector: ({ buttonIds }) => getChordKey(buttonIds), maxLength: 4 }),
  keyDetection: createRecord({ back: keyDetection, home: keyDetection, recents: keyDetection }),
}).map((config) => ({
  ...config,
  chords: config.chords.filter(({ buttonIds }) => buttonIds.every((buttonId) => config.buttons[buttonId])),
}));

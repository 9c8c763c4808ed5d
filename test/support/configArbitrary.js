import fc from 'fast-check';

import { ACTION_TYPES } from '../../src/utils/configuration/actionCatalog';
import { BUTTON_IDS } from '../../src/utils/configuration/buttons';
import { SYNTAX_LABELS } from './sampleApps';

const createRecord = (model, requiredKeys) => fc.record(model, { requiredKeys, noNullPrototype: true });
const createSteps = (minMs, maxMs) => fc.integer({ min: minMs / 50, max: maxMs / 50 }).map((step) => step * 50);

const packageName = fc.stringMatching(/^[A-Za-z]\w{0,5}(\.\w{1,6}){1,3}$/);
// The constants are a lone surrogate, line separators and JSON syntax.
const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...SYNTAX_LABELS, '\ud83d', '\r\n\u2028', '"\\'));

const BINDING_PARAMETERS = {
  volume: { param: fc.constantFrom('up', 'down') },
  launch_app: { param: packageName },
  launch_shortcut: {
    shortcut: createRecord({
      packageName,
      shortcutId: text,
      label: text,
      intentUri: text.map((suffix) => `intent:${suffix}`),
    }),
  },
};

function createBindingArbitrary(actionType) {
  return createRecord({ actionType: fc.constant(actionType), label: text, ...BINDING_PARAMETERS[actionType] });
}

// Default is frequent, as it is on a phone: most rules branch on it.
const binding = fc.oneof(
  { weight: 1, arbitrary: createBindingArbitrary('default') },
  { weight: 2, arbitrary: fc.oneof(...ACTION_TYPES.map(createBindingArbitrary)) },
);
const gestureBindings = { single: binding, double: binding, long: binding };
const appBinding = createRecord({ packageName, label: text, ...gestureBindings }, ['packageName', 'label']);

function createButtonArbitrary(buttonId) {
  return createRecord({
    buttonId: fc.constant(buttonId),
    ...gestureBindings,
    updatedAt: fc.maxSafeNat(),
    debounceMs: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 200 })),
    appBindings: fc.uniqueArray(appBinding, { selector: (entry) => entry.packageName, maxLength: 3 }),
  });
}

const keyDetection = fc.constantFrom('unknown', 'detected', 'undetectable');

/** Valid configurations with every field present. The limits are the specification's, not read from the schema. */
export const configArbitrary = createRecord({
  settings: createRecord({
    schemaVersion: fc.constant(1),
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
    brokenButtonIds: fc.subarray(BUTTON_IDS),
  }),
  buttons: createRecord(Object.fromEntries(BUTTON_IDS.map((buttonId) => [buttonId, createButtonArbitrary(buttonId)]))),
  keyDetection: createRecord({ back: keyDetection, home: keyDetection, recents: keyDetection }),
});

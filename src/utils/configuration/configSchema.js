// The valid values of format 2. readConfig.js applies them part by part, and the engine's decoder has the same limits.
import { z } from 'zod/v3';

import { ACTION_TYPES, VOLUME_DIRECTIONS } from './actionCatalog';
import { VOLUME_BUTTON_IDS } from './buttons';
import { STATE_CONDITION_TYPES } from './conditions';
import { sanitizeLabel } from './labels';
import { canLearnKey } from './learnedKeys';

export const SCHEMA_VERSION = 2;
export const TIMING_STEP_MS = 50;
export const TIMING_LIMITS = {
  longPressMs: { minMs: 200, maxMs: 2000 },
  doubleTapMs: { minMs: 100, maxMs: 1000 },
};

export const INITIAL_DEBOUNCE_MS = 40;
export const DEBOUNCE_STEP_MS = 10;
const DEBOUNCE_LIMITS = { minMs: 20, maxMs: 500 };
// A longer debounce interval would merge the quick taps that change the volume by several steps.
const VOLUME_DEBOUNCE_LIMITS = { minMs: 20, maxMs: 100 };
// Format 1 allowed this on every button.
const MAX_STORED_VOLUME_DEBOUNCE_MS = 200;

/** Returns the limits of the `debounceMs` that the user can choose for `buttonId`. */
export function getDebounceLimits(buttonId) {
  return VOLUME_BUTTON_IDS.includes(buttonId) ? VOLUME_DEBOUNCE_LIMITS : DEBOUNCE_LIMITS;
}

// JSON can spell zero as -0.
const createDebounceSchema = (maxMs) => z.number().int().min(0).max(maxMs).transform(Math.abs);
const debounceSchema = createDebounceSchema(DEBOUNCE_LIMITS.maxMs);
const volumeDebounceSchema = createDebounceSchema(MAX_STORED_VOLUME_DEBOUNCE_MS);

export function getDebounceSchema(buttonId) {
  return VOLUME_BUTTON_IDS.includes(buttonId) ? volumeDebounceSchema : debounceSchema;
}

const PACKAGE_NAME_PATTERN = /^[A-Za-z]\w*(\.\w+)*$/;

/** For long lists: a schema's overhead for each value is several times the cost of this test. */
export function isPackageName(value) {
  return typeof value === 'string' && PACKAGE_NAME_PATTERN.test(value);
}

export const booleanSchema = z.boolean();
export const textSchema = z.string();
export const labelSchema = z.string().transform(sanitizeLabel);
export const timestampSchema = z.number().int().nonnegative().safe();
const packageNameSchema = z.string().regex(PACKAGE_NAME_PATTERN);
export const keyDetectionSchema = z.enum(['unknown', 'detected', 'undetectable']);

// ASCII only and without user information, so that the host that the user reads is the host that opens.
export const linkSchema = z
  .string()
  .max(2000)
  .regex(/^https?:\/\/[\w.-]+(:\d{1,5})?([/?#][!-~]*)?$/);

export const RESERVED_BROADCAST_PATTERN = /^(android|com\.android|app\.rebutton)\./;

export const broadcastActionSchema = z
  .string()
  .max(200)
  .regex(/^[A-Za-z][\w.-]*$/)
  .refine((name) => !RESERVED_BROADCAST_PATTERN.test(name), 'The broadcast action has a reserved prefix');

const BINDING_PARAMETERS = {
  volume: { param: z.enum(VOLUME_DIRECTIONS) },
  launch_app: { param: packageNameSchema },
  launch_shortcut: {
    shortcut: z.object({ packageName: packageNameSchema, intentUri: z.string().startsWith('intent:') }),
  },
  open_link: { param: linkSchema },
  send_broadcast: { param: broadcastActionSchema },
};

/** The fields that decide what a binding does. Its labels are read separately. */
export const actionSchema = z.discriminatedUnion(
  'actionType',
  ACTION_TYPES.map((actionType) => z.object({ actionType: z.literal(actionType), ...BINDING_PARAMETERS[actionType] })),
);

export const conditionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('app'), packageName: packageNameSchema }),
  z.object({ type: z.enum(STATE_CONDITION_TYPES) }),
]);

const keyNumberSchema = z.number().int().min(0).max(65535);

export const keySchema = z
  .object({
    keyCode: keyNumberSchema,
    scanCode: keyNumberSchema.optional(),
    deviceDescriptor: z.string().min(1).max(200).optional(),
  })
  .refine(({ keyCode, scanCode }) => keyCode !== 0 || scanCode !== undefined, 'keyCode 0 needs a scanCode')
  .refine(canLearnKey, 'keyCode is reserved on a built-in device');

function createTimingSchema({ minMs, maxMs }) {
  return z.number().int().min(minMs).max(maxMs).multipleOf(TIMING_STEP_MS);
}

/** The settings that hold one value. `excludedPackages` is read entry by entry. */
export const SETTING_SCHEMAS = {
  schemaVersion: z.literal(SCHEMA_VERSION),
  mappingEnabled: booleanSchema,
  longPressMs: createTimingSchema(TIMING_LIMITS.longPressMs),
  doubleTapMs: createTimingSchema(TIMING_LIMITS.doubleTapMs),
  pauseInCamera: booleanSchema,
  pauseOnCall: booleanSchema,
  vibrationEnabled: booleanSchema,
  telemetryOptIn: booleanSchema,
  onboardingDone: booleanSchema,
  accessibilitySkipped: booleanSchema,
  notificationsOffered: booleanSchema,
};

/** The settings that a backup carries. The others describe one installation. */
export const PORTABLE_SETTING_NAMES = [
  'mappingEnabled',
  'longPressMs',
  'doubleTapMs',
  'pauseInCamera',
  'pauseOnCall',
  'excludedPackages',
  'vibrationEnabled',
];

import { z } from 'zod/v3';

import { ACTION_TYPES, VOLUME_DIRECTIONS } from './actionCatalog';
import { createBinding } from './bindings';
import { BUTTON_IDS, NAVIGATION_BUTTON_IDS } from './buttons';

export const SCHEMA_VERSION = 1;
export const TIMING_STEP_MS = 50;
export const TIMING_LIMITS = {
  longPressMs: { minMs: 200, maxMs: 2000 },
  doubleTapMs: { minMs: 100, maxMs: 1000 },
};
export const WORN_BUTTON_DEBOUNCE_MS = 40;
const MAX_DEBOUNCE_MS = 200;

const createEntries = (keys, getValue) => Object.fromEntries(keys.map((key) => [key, getValue(key)]));

const packageNameSchema = z.string().regex(/^[A-Za-z]\w*(\.\w+)*$/);

const shortcutSchema = z.object({
  packageName: packageNameSchema,
  shortcutId: z.string(),
  label: z.string(),
  intentUri: z.string().startsWith('intent:'),
});

const BINDING_PARAMETERS = {
  volume: { param: z.enum(VOLUME_DIRECTIONS) },
  launch_app: { param: packageNameSchema },
  launch_shortcut: { shortcut: shortcutSchema },
};

const bindingSchema = z.discriminatedUnion(
  'actionType',
  ACTION_TYPES.map((actionType) =>
    z.object({ actionType: z.literal(actionType), label: z.string(), ...BINDING_PARAMETERS[actionType] }),
  ),
);

const appBindingsSchema = z
  .array(
    z.object({
      packageName: packageNameSchema,
      label: z.string(),
      single: bindingSchema.optional(),
      double: bindingSchema.optional(),
      long: bindingSchema.optional(),
    }),
  )
  .refine(
    (appBindings) => new Set(appBindings.map(({ packageName }) => packageName)).size === appBindings.length,
    'appBindings contains a packageName more than once',
  );

function createButtonSchema(buttonId) {
  return z.object({
    buttonId: z.literal(buttonId),
    single: bindingSchema,
    double: bindingSchema,
    long: bindingSchema,
    updatedAt: z.number().int().nonnegative().safe(),
    debounceMs: z.number().int().min(0).max(MAX_DEBOUNCE_MS).default(0),
    appBindings: appBindingsSchema.default([]),
  });
}

function createTimingSchema({ minMs, maxMs }) {
  return z.number().int().min(minMs).max(maxMs).multipleOf(TIMING_STEP_MS);
}

export const buttonsSchema = z.object(createEntries(BUTTON_IDS, createButtonSchema));

/** The settings that a backup carries. The others describe one installation. */
export const portableSettingsSchema = z.object({
  mappingEnabled: z.boolean(),
  longPressMs: createTimingSchema(TIMING_LIMITS.longPressMs),
  doubleTapMs: createTimingSchema(TIMING_LIMITS.doubleTapMs),
  pauseInCamera: z.boolean(),
  pauseOnCall: z.boolean(),
  excludedPackages: z.array(packageNameSchema).transform((packageNames) => [...new Set(packageNames)]),
  vibrationEnabled: z.boolean().default(true),
});

// The service decodes the stored text without JavaScript after an update, so every new field needs a default.
export const configSchema = z.object({
  settings: portableSettingsSchema.extend({
    schemaVersion: z.literal(SCHEMA_VERSION),
    telemetryOptIn: z.boolean(),
    onboardingDone: z.boolean(),
    accessibilitySkipped: z.boolean().default(false),
    brokenButtonIds: z.array(z.enum(BUTTON_IDS)).default([]),
  }),
  buttons: buttonsSchema,
  keyDetection: z
    .object(
      createEntries(NAVIGATION_BUTTON_IDS, () => z.enum(['unknown', 'detected', 'undetectable']).default('unknown')),
    )
    .default({}),
});

export function createDefaultButton(buttonId) {
  const binding = createBinding('default');
  return { buttonId, single: binding, double: binding, long: binding, updatedAt: 0, debounceMs: 0, appBindings: [] };
}

export function createDefaultConfig() {
  return configSchema.parse({
    settings: {
      schemaVersion: SCHEMA_VERSION,
      mappingEnabled: true,
      longPressMs: 500,
      doubleTapMs: 300,
      pauseInCamera: true,
      pauseOnCall: true,
      excludedPackages: [],
      telemetryOptIn: false,
      onboardingDone: false,
    },
    buttons: createEntries(BUTTON_IDS, createDefaultButton),
  });
}

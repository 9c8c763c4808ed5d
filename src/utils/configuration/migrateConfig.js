import { isPlainObject } from './json';

function migrateAppBinding(appBinding) {
  if (!isPlainObject(appBinding)) return appBinding;
  const { packageName, label, ...bindings } = appBinding;
  return { ...bindings, condition: { type: 'app', packageName, label } };
}

function migrateButton(buttonId, button, brokenButtonIds = []) {
  if (!isPlainObject(button)) return button;
  const { appBindings } = button;
  return {
    // A damaged list gives an invalid mark, which the reader reports.
    isBroken: Array.isArray(brokenButtonIds) ? brokenButtonIds.includes(buttonId) : null,
    overrides: Array.isArray(appBindings) ? appBindings.map(migrateAppBinding) : appBindings,
    ...button,
  };
}

/**
 * Converts the unvalidated `value` from format 1 to format 2. It goes by the fields that are present, so that a
 * damaged schemaVersion loses no binding. A value in format 2 is unchanged.
 */
export function migrateConfig(value) {
  const { settings, buttons } = value;
  const migrateEntry = ([buttonId, button]) => [buttonId, migrateButton(buttonId, button, settings?.brokenButtonIds)];
  return {
    ...value,
    settings: settings?.schemaVersion === 1 ? { ...settings, schemaVersion: 2 } : settings,
    buttons: isPlainObject(buttons) ? Object.fromEntries(Object.entries(buttons).map(migrateEntry)) : buttons,
  };
}

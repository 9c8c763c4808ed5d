// Pure updates. Each keeps the identity of the buttons that it does not change, so that their cards do not re-render.
import { findAppBinding, listGestureBindings } from './buttons';
import { createDefaultButton } from './configSchema';

export function setSettings(config, settings) {
  return { ...config, settings: { ...config.settings, ...settings } };
}

export function setKeyDetection(config, buttonId, keyDetection) {
  return { ...config, keyDetection: { ...config.keyDetection, [buttonId]: keyDetection } };
}

export function setButtonFields(config, buttonId, fields) {
  const button = { ...config.buttons[buttonId], ...fields, updatedAt: Date.now() };
  return { ...config, buttons: { ...config.buttons, [buttonId]: button } };
}

export function resetButton(config, buttonId) {
  const brokenButtonIds = config.settings.brokenButtonIds.filter((brokenButtonId) => brokenButtonId !== buttonId);
  return setButtonFields(setSettings(config, { brokenButtonIds }), buttonId, createDefaultButton(buttonId));
}

export function removeAppBinding(config, buttonId, packageName) {
  const appBindings = config.buttons[buttonId].appBindings.filter((entry) => entry.packageName !== packageName);
  return setButtonFields(config, buttonId, { appBindings });
}

/**
 * Sets the binding of `target`: a buttonId, a gesture and, for a per-app binding, an app.
 * For a per-app binding, an undefined `binding` restores the general one.
 */
export function setBinding(config, { buttonId, gesture, app }, binding) {
  if (!app) return setButtonFields(config, buttonId, { [gesture]: binding });

  const { packageName, label } = app;
  const appBinding = {
    ...findAppBinding(config.buttons[buttonId], packageName),
    packageName,
    label,
    [gesture]: binding,
  };
  // An undefined property would make the entry differ from its stored copy.
  if (!binding) delete appBinding[gesture];
  const configWithoutApp = removeAppBinding(config, buttonId, packageName);
  if (listGestureBindings(appBinding).length === 0) return configWithoutApp;
  const appBindings = [...configWithoutApp.buttons[buttonId].appBindings, appBinding];
  return setButtonFields(config, buttonId, { appBindings });
}

/** Returns the binding of `target`, or undefined for a per-app gesture that follows the general binding. */
export function getBinding(config, { buttonId, gesture, app }) {
  const button = config.buttons[buttonId];
  return app ? findAppBinding(button, app.packageName)?.[gesture] : button[gesture];
}

// Pure updates. Each keeps the identity of the buttons that it does not change, so that their cards do not re-render.
import { listGestureBindings } from './buttons';
import { findChord } from './chords';
import { findOverride } from './conditions';
import { createDefaultButton } from './configDefaults';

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

export function mapButtons(config, mapButton) {
  const entries = Object.values(config.buttons).map((button) => [button.buttonId, mapButton(button)]);
  return { ...config, buttons: Object.fromEntries(entries) };
}

function removeButtonChords(config, buttonId) {
  return { ...config, chords: config.chords.filter(({ buttonIds }) => !buttonIds.includes(buttonId)) };
}

/** Clears the button's bindings, chords, filter and broken mark. A learned key keeps its name and identity. */
export function resetButton(config, buttonId) {
  return setButtonFields(removeButtonChords(config, buttonId), buttonId, createDefaultButton(buttonId));
}

export function addLearnedKey(config, buttonId, { label, key }) {
  return setButtonFields(config, buttonId, { ...createDefaultButton(buttonId), label, key });
}

export function removeLearnedKey(config, buttonId) {
  const buttons = { ...config.buttons };
  delete buttons[buttonId];
  return { ...removeButtonChords(config, buttonId), buttons };
}

export function removeOverride(config, buttonId, condition) {
  const button = config.buttons[buttonId];
  const removedOverride = findOverride(button, condition);
  const overrides = button.overrides.filter((override) => override !== removedOverride);
  return setButtonFields(config, buttonId, { overrides });
}

function setOverrideBinding(config, { buttonId, gesture, condition }, binding) {
  const button = config.buttons[buttonId];
  const currentOverride = findOverride(button, condition);
  const override = { ...currentOverride, condition, [gesture]: binding };
  // An undefined property would make the override differ from its stored copy.
  if (!binding) delete override[gesture];
  const overrides = button.overrides.filter((otherOverride) => otherOverride !== currentOverride);
  if (listGestureBindings(override).length > 0) overrides.push(override);
  return setButtonFields(config, buttonId, { overrides });
}

function setChordBinding(config, buttonIds, binding) {
  const currentChord = findChord(config, buttonIds);
  if (!binding || binding.actionType === 'default') {
    return { ...config, chords: config.chords.filter((chord) => chord !== currentChord) };
  }
  if (!currentChord) return { ...config, chords: [...config.chords, { buttonIds, binding }] };
  return { ...config, chords: config.chords.map((chord) => (chord === currentChord ? { ...chord, binding } : chord)) };
}

/** An undefined `binding` makes an override's gesture follow the general binding, and removes a chord, as Default does. */
export function setBinding(config, target, binding) {
  if (target.buttonIds) return setChordBinding(config, target.buttonIds, binding);
  if (target.condition) return setOverrideBinding(config, target, binding);
  return setButtonFields(config, target.buttonId, { [target.gesture]: binding });
}

// Pure updates. Each keeps the identity of the buttons that it does not change, so that their cards do not re-render.
//
// A target names the position of one binding:
//   { buttonId, gesture }             a general binding
//   { buttonId, gesture, condition }  a binding of an override
//   { buttonIds }                     a chord
import { GESTURES, listGestureBindings } from './buttons';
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

/** Returns undefined for an override's gesture that follows the general binding, and for a chord that is not set. */
export function getBinding(config, { buttonId, gesture, condition, buttonIds }) {
  if (buttonIds) return findChord(config, buttonIds)?.binding;
  const button = config.buttons[buttonId];
  return condition ? findOverride(button, condition)?.[gesture] : button[gesture];
}

function listSourceBindings(source, target) {
  return GESTURES.filter((gesture) => source[gesture]).map((gesture) => ({
    target: { ...target, gesture },
    binding: source[gesture],
  }));
}

/** Returns { target, binding } for every binding of `overrides`, which belong to `buttonId`. */
export function listOverrideBindings(buttonId, overrides) {
  return overrides.flatMap((override) => listSourceBindings(override, { buttonId, condition: override.condition }));
}

/** Returns { target, binding } for every binding of `config`, Default ones included. */
export function listTargetBindings(config) {
  return [
    ...Object.values(config.buttons).flatMap((button) => [
      ...listSourceBindings(button, { buttonId: button.buttonId }),
      ...listOverrideBindings(button.buttonId, button.overrides),
    ]),
    ...config.chords.map(({ buttonIds, binding }) => ({ target: { buttonIds }, binding })),
  ];
}

// A target names the position of one binding:
//   { buttonId, gesture }             a general binding
//   { buttonId, gesture, condition }  a binding of an override
//   { buttonIds }                     a chord
import { GESTURES } from './buttons';
import { findChord } from './chords';
import { findOverride } from './conditions';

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

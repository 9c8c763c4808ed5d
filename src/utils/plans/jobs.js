// A job is what a built-in button does by default. It has the ID of that button.
import { createBinding, createVolumeBinding } from '../configuration/bindings';
import { NAVIGATION_BUTTON_IDS, VOLUME_BUTTON_IDS } from '../configuration/buttons';
import { getConditionKey } from '../configuration/conditions';

export const JOB_BINDINGS = {
  back: createBinding('back'),
  home: createBinding('home'),
  recents: createBinding('recents'),
  volume_up: createVolumeBinding('up'),
  volume_down: createVolumeBinding('down'),
  headset: createBinding('play_pause'),
};

/** The jobs without which a phone is not usable. The engine keeps their repairs during a pause. */
export const ESSENTIAL_JOB_IDS = [...NAVIGATION_BUTTON_IDS, ...VOLUME_BUTTON_IDS];

/** Compares two bindings without their labels. */
export function isSameAction(first, second) {
  return (
    first.actionType === second.actionType &&
    first.param === second.param &&
    first.shortcut?.intentUri === second.shortcut?.intentUri
  );
}

/** Returns the ID of the job that `binding` names, or undefined. */
export function findJobId(binding) {
  return Object.keys(JOB_BINDINGS).find((jobId) => isSameAction(binding, JOB_BINDINGS[jobId]));
}

/** Returns true if `binding` performs `jobId` when it is bound to `gesture` of `buttonId`. */
export function isJobPerformed(jobId, { buttonId, gesture }, binding) {
  if (binding.actionType !== 'default') return isSameAction(binding, JOB_BINDINGS[jobId]);
  // A Default long press of Home or the headset button opens the assistant.
  const isOwnJobOnHold = buttonId !== 'home' && buttonId !== 'headset';
  return buttonId === jobId && (gesture === 'single' || (gesture === 'long' && isOwnJobOnHold));
}

/** Returns true if `binding` performs the job of a button that is marked broken. */
export function isRepair(config, binding) {
  return config.buttons[findJobId(binding)]?.isBroken === true;
}

/** Returns true if `binding` is a repair of one of `jobIds`. */
export function isRepairOf(config, binding, jobIds) {
  return isRepair(config, binding) && jobIds.includes(findJobId(binding));
}

/** Returns true for the headset button and for a key of an external device. */
export function isDetachable(button) {
  return button.buttonId === 'headset' || button.key?.deviceDescriptor !== undefined;
}

/** Returns true if the general binding at `target` is Default and no override sets that gesture. */
export function isGestureFree(config, { buttonId, gesture }) {
  const button = config.buttons[buttonId];
  return button[gesture].actionType === 'default' && !button.overrides.some((override) => override[gesture]);
}

/** Returns the one button of a gesture target, or the two of a chord. */
export function listTargetButtonIds({ buttonId, buttonIds }) {
  return buttonIds ?? [buttonId];
}

export function listDistinctConditions(conditions) {
  return [...new Map(conditions.map((condition) => [getConditionKey(condition), condition])).values()];
}

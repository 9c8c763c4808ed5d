import isEqual from 'fast-deep-equal';

import { createBinding } from '../configuration/bindings';
import { GESTURES, isButtonDisabled, listGestureBindings } from '../configuration/buttons';
import { listButtonChords } from '../configuration/chords';
import { setBinding, setButtonFields, setSettings } from '../configuration/configUpdates';
import { getBinding } from '../configuration/targets';
import { listChanges } from './configChanges';
import { findJobId, isJobPerformed, isSameAction, JOB_BINDINGS } from './jobs';
import { listFreeTargets, listUncheckedButtonIds, listWorkingButtonIds } from './replacementTargets';

/** Android withholds this key, so it has no entry in `config.buttons` and no broken mark. */
export const POWER_BUTTON_ID = 'power';

const POWER_BINDINGS = [createBinding('screen_off'), createBinding('power_dialog')];
const DEFAULT_BINDING = createBinding('default');
const NO_ACTION_BINDING = createBinding('none');

function listGestureTargets(buttonId) {
  return GESTURES.map((gesture) => ({ buttonId, gesture }));
}

/** Returns the general gestures and the chords of `buttonId`. */
function listButtonTargets(config, buttonId) {
  const chordTargets = listButtonChords(config, buttonId).map(({ buttonIds }) => ({ buttonIds }));
  return [...listGestureTargets(buttonId), ...chordTargets];
}

/** Returns true if `binding` names a job of Power, or the job of a button that does not perform that job itself. */
function isReplacement(config, binding) {
  if (POWER_BINDINGS.some((powerBinding) => isSameAction(binding, powerBinding))) return true;
  const jobId = findJobId(binding);
  if (!jobId) return false;
  const isOwnJob = (target) => isJobPerformed(jobId, target, getBinding(config, target));
  return config.buttons[jobId].isBroken || !listGestureTargets(jobId).some(isOwnJob);
}

/** Returns the actions that other buttons must take over: the button's own first, then the replacements it carries. */
function listBindingsToMove(config, buttonId) {
  if (buttonId === POWER_BUTTON_ID) return POWER_BINDINGS;
  const ownBindings = JOB_BINDINGS[buttonId]
    ? [JOB_BINDINGS[buttonId]]
    : listGestureBindings(config.buttons[buttonId]).filter(
        ({ actionType }) => !['default', 'none'].includes(actionType),
      );
  const replacementBindings = listButtonTargets(config, buttonId)
    .map((target) => getBinding(config, target))
    .filter((binding) => isReplacement(config, binding));
  return [...ownBindings, ...replacementBindings].filter(
    (binding, index, bindings) => bindings.findIndex((other) => isSameAction(other, binding)) === index,
  );
}

// A chord does not count, because the engine keeps no chord during a pause.
function findExistingTarget(config, binding) {
  return listWorkingButtonIds(config)
    .flatMap(listGestureTargets)
    .find((target) => isSameAction(getBinding(config, target), binding));
}

function clearBindings(config, targets) {
  return targets.reduce((nextConfig, target) => setBinding(nextConfig, target, DEFAULT_BINDING), config);
}

function moveBinding(config, brokenButtonId, { binding, target }) {
  const previousTargets =
    brokenButtonId === POWER_BUTTON_ID
      ? []
      : listButtonTargets(config, brokenButtonId).filter((other) => isSameAction(getBinding(config, other), binding));
  const nextConfig = clearBindings(config, previousTargets);
  return isSameAction(getBinding(config, target), binding) ? nextConfig : setBinding(nextConfig, target, binding);
}

function setButtonDisabled(config, buttonId, isDisabled) {
  if (isDisabled === isButtonDisabled(config.buttons[buttonId])) return config;
  if (!isDisabled) return clearBindings(config, listGestureTargets(buttonId));
  const fields = { single: NO_ACTION_BINDING, double: NO_ACTION_BINDING, long: NO_ACTION_BINDING, overrides: [] };
  return setButtonFields(clearBindings(config, listButtonTargets(config, buttonId)), buttonId, fields);
}

/**
 * Plans the changes that mark `brokenButtonId` as broken and move what it does to free gestures.
 * `assignments` has { binding, target, isExisting } for each action, with no target if no gesture is free.
 * The first action can have any of `freeTargets`, and has `preferredTarget` if that is one of them.
 */
export function planReplacement(config, { brokenButtonId, preferredTarget, shouldDisable = false }) {
  const hasMark = brokenButtonId !== POWER_BUTTON_ID;
  const markedConfig = hasMark ? setButtonFields(config, brokenButtonId, { isBroken: true }) : config;

  let nextConfig = markedConfig;
  const assignments = [];
  for (const binding of listBindingsToMove(markedConfig, brokenButtonId)) {
    const existingTarget = findExistingTarget(nextConfig, binding);
    const freeTargets = listFreeTargets(nextConfig, brokenButtonId);
    const target = existingTarget ?? freeTargets.find((free) => isEqual(free, preferredTarget)) ?? freeTargets[0];
    assignments.push({ binding, target, isExisting: existingTarget !== undefined });
    if (target) nextConfig = moveBinding(nextConfig, brokenButtonId, { binding, target });
  }

  if (hasMark) nextConfig = setButtonDisabled(nextConfig, brokenButtonId, shouldDisable);
  if (shouldDisable || assignments.some(({ target }) => target)) {
    nextConfig = setSettings(nextConfig, { mappingEnabled: true });
  }

  return {
    changes: listChanges(config, nextConfig),
    assignments,
    freeTargets: assignments[0]?.isExisting === false ? listFreeTargets(markedConfig, brokenButtonId) : [],
    workingButtonIds: listWorkingButtonIds(markedConfig),
    uncheckedButtonIds: listUncheckedButtonIds(markedConfig),
  };
}

import { isActionSupported } from '../configuration/actionCatalog';
import { createBinding } from '../configuration/bindings';
import { getKeyDetection, VOLUME_BUTTON_IDS } from '../configuration/buttons';
import { isConditionSupported } from '../configuration/conditions';
import { setBinding, setSettings } from '../configuration/configUpdates';
import { getBinding } from '../configuration/targets';
import { listChanges } from './configChanges';
import { isGestureFree, isRepair, isSameAction, listTargetButtonIds } from './jobs';

const HOLD_UP = { buttonId: 'volume_up', gesture: 'long' };
const HOLD_DOWN = { buttonId: 'volume_down', gesture: 'long' };
const BOTH_VOLUME_KEYS = { buttonIds: VOLUME_BUTTON_IDS };
const DOUBLE_UP = { buttonId: 'volume_up', gesture: 'double' };
const DOUBLE_DOWN = { buttonId: 'volume_down', gesture: 'double' };

const createEntry = (actionType, ...targets) => ({ binding: createBinding(actionType), targets });

/** Each entry lists its acceptable targets, best first. Entries of one preset share no target. */
export const PRESETS = {
  // It binds no double tap, which would consume the quick taps that turn loud music down.
  music: {
    icon: 'music-note',
    entries: ['media_playing', 'screen_off'].flatMap((type) => [
      createEntry('next_track', { ...HOLD_UP, condition: { type } }),
      createEntry('prev_track', { ...HOLD_DOWN, condition: { type } }),
    ]),
  },
  flashlight: {
    icon: 'flashlight',
    entries: [createEntry('flashlight', HOLD_DOWN, HOLD_UP, BOTH_VOLUME_KEYS, DOUBLE_UP, DOUBLE_DOWN)],
  },
  // With the same action on the single tap and the long press, the engine runs it at key-down.
  swap: {
    icon: 'swap-horizontal',
    needsEveryEntry: true,
    entries: ['single', 'long'].flatMap((gesture) => [
      createEntry('recents', { buttonId: 'back', gesture }),
      createEntry('back', { buttonId: 'recents', gesture }),
    ]),
  },
  headset: {
    icon: 'headset',
    entries: [
      createEntry('next_track', { buttonId: 'headset', gesture: 'double' }),
      createEntry('prev_track', { buttonId: 'headset', gesture: 'triple' }),
    ],
  },
};

/** Returns why `target` cannot hold `binding` on this phone, or null. */
function getUnavailableReason(config, status, binding, target) {
  const buttonIds = listTargetButtonIds(target);
  if (!isActionSupported(binding.actionType, status)) return 'unsupportedAction';
  if (buttonIds.some((buttonId) => config.buttons[buttonId].isBroken)) return 'broken';
  if (buttonIds.some((buttonId) => getKeyDetection(config, buttonId) === 'undetectable')) return 'undetectable';
  return isConditionSupported(target.condition?.type, status) ? null : 'unsupportedCondition';
}

/** Returns "repair" or "binding" if writing to `target` would take that away from the user, or else null. */
function getConflict(config, target) {
  const binding = getBinding(config, target);
  const generalBinding = getBinding(config, { ...target, condition: undefined });
  if (generalBinding && isRepair(config, binding ?? generalBinding)) return 'repair';
  // In an override, Default is a choice that the user made.
  return binding && (target.condition || binding.actionType !== 'default') ? 'binding' : null;
}

function resolveEntry(config, status, { binding, targets }) {
  const availableTargets = targets.filter((target) => !getUnavailableReason(config, status, binding, target));
  if (availableTargets.length === 0) {
    return {
      binding,
      target: targets[0],
      unavailableReason: getUnavailableReason(config, status, binding, targets[0]),
    };
  }
  const existingTarget = availableTargets.find((target) =>
    isSameAction(getBinding(config, target) ?? createBinding('default'), binding),
  );
  if (existingTarget) return { binding, target: existingTarget, isExisting: true };

  const conflictFreeTargets = availableTargets.filter((target) => !getConflict(config, target));
  const target =
    conflictFreeTargets.find((candidate) => candidate.buttonIds || isGestureFree(config, candidate)) ??
    conflictFreeTargets[0] ??
    availableTargets.find((availableTarget) => getConflict(config, availableTarget) !== 'repair') ??
    availableTargets[0];
  return { binding, target, conflict: getConflict(config, target) };
}

/** Returns the entry whose `unavailableReason` rules out the whole preset, or undefined. */
export function findBlockingEntry(config, status, presetId) {
  const { entries, needsEveryEntry } = PRESETS[presetId];
  const unavailableEntries = entries
    .map((entry) => resolveEntry(config, status, entry))
    .filter(({ unavailableReason }) => unavailableReason);
  return needsEveryEntry || unavailableEntries.length === entries.length ? unavailableEntries[0] : undefined;
}

/**
 * Plans a preset. `assignments` are the entries that it sets, each { binding, target }. `omissions` are those with
 * an `unavailableReason` or a `conflict`. The entries in `conflicts` are assigned only if `shouldOverwrite` is set.
 * There are no changes while it has a `blockingEntry` or `uncheckedButtonIds`, or has omissions although the preset
 * `needsEveryEntry`.
 */
export function planPreset(config, status, presetId, shouldOverwrite) {
  const { needsEveryEntry } = PRESETS[presetId];
  const entries = PRESETS[presetId].entries.map((entry) => resolveEntry(config, status, entry));
  const blockingEntry = findBlockingEntry(config, status, presetId);
  const buttonIds = new Set(entries.flatMap(({ target }) => listTargetButtonIds(target)));
  const uncheckedButtonIds = [...buttonIds].filter((buttonId) => getKeyDetection(config, buttonId) === 'unknown');
  if (blockingEntry || uncheckedButtonIds.length > 0) {
    return { changes: [], assignments: [], omissions: [], conflicts: [], blockingEntry, uncheckedButtonIds };
  }

  const isAssignable = ({ unavailableReason, conflict }) => !unavailableReason && (shouldOverwrite || !conflict);
  const omissions = entries.filter((entry) => !isAssignable(entry));
  const assignments = needsEveryEntry && omissions.length > 0 ? [] : entries.filter(isAssignable);
  let nextConfig = assignments.length > 0 ? setSettings(config, { mappingEnabled: true }) : config;
  for (const { target, binding, isExisting } of assignments) {
    if (!isExisting) nextConfig = setBinding(nextConfig, target, binding);
  }
  return {
    changes: listChanges(config, nextConfig),
    assignments,
    omissions,
    conflicts: entries.filter(({ conflict }) => conflict),
    uncheckedButtonIds,
  };
}

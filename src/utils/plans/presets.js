import { isActionSupported } from '../configuration/actionCatalog';
import { createBinding } from '../configuration/bindings';
import { getBinding, setBinding, setSettings } from '../configuration/configUpdates';
import { listChanges } from './configChanges';

const HOLD_UP = { buttonId: 'volume_up', gesture: 'long' };
const HOLD_DOWN = { buttonId: 'volume_down', gesture: 'long' };
const DOUBLE_UP = { buttonId: 'volume_up', gesture: 'double' };
const DOUBLE_DOWN = { buttonId: 'volume_down', gesture: 'double' };

/** Each entry lists its acceptable targets, best first. Entries of one preset share no target. */
export const PRESETS = {
  // It binds no double tap, which would swallow the quick taps that turn loud music down.
  music: {
    icon: 'music-note',
    entries: [
      { actionType: 'next_track', targets: [HOLD_UP] },
      { actionType: 'prev_track', targets: [HOLD_DOWN] },
    ],
  },
  flashlight: {
    icon: 'flashlight',
    entries: [{ actionType: 'flashlight', targets: [HOLD_DOWN, HOLD_UP, DOUBLE_UP, DOUBLE_DOWN] }],
  },
};

export function findUnsupportedAction(presetId, status) {
  return PRESETS[presetId].entries.find(({ actionType }) => !isActionSupported(actionType, status))?.actionType;
}

/** Returns the entries of a preset that have a target on a working button, with only those targets. */
export function listUsableEntries(config, presetId) {
  return PRESETS[presetId].entries
    .map((entry) => ({ ...entry, targets: entry.targets.filter(({ buttonId }) => !config.buttons[buttonId].isBroken) }))
    .filter(({ targets }) => targets.length > 0);
}

function resolveEntry(config, { actionType, targets }) {
  const findTarget = (expectedType) => targets.find((target) => getBinding(config, target).actionType === expectedType);
  const target = findTarget(actionType) ?? findTarget('default');
  return { actionType, target: target ?? targets[0], isConflict: !target };
}

/** Returns the changes of a preset, and its conflicts: the targets that it changes only if `shouldOverwrite` is set. */
export function planPreset(config, presetId, shouldOverwrite) {
  const entries = listUsableEntries(config, presetId).map((entry) => resolveEntry(config, entry));
  const appliedEntries = entries.filter(({ isConflict }) => shouldOverwrite || !isConflict);
  let nextConfig = appliedEntries.length > 0 ? setSettings(config, { mappingEnabled: true }) : config;
  for (const { actionType, target } of appliedEntries) {
    if (getBinding(config, target).actionType === actionType) continue;
    nextConfig = setBinding(nextConfig, target, createBinding(actionType));
  }
  return {
    changes: listChanges(config, nextConfig),
    entries,
    conflicts: entries.filter(({ isConflict }) => isConflict).map(({ target }) => target),
  };
}

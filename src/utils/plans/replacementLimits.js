// Where the engine does not run a replacement. docs/gesture-rules.md has the rules for pauses and for the screen off.
import { NAVIGATION_BUTTON_IDS, VOLUME_BUTTON_IDS } from '../configuration/buttons';
import { ESSENTIAL_JOB_IDS, isRepairOf, isSameAction, listDistinctConditions } from './jobs';

/** Returns the IDs of the situations in which at least one of `assignments`, which all have a target, does not run. */
export function listLimitIds(config, assignments) {
  const areAllRepairsOf = (jobIds) => assignments.every(({ binding }) => isRepairOf(config, binding, jobIds));
  const isOnButton =
    (buttonIds) =>
    ({ target }) =>
      buttonIds.includes(target.buttonId);
  const hasOrdinaryBinding = !areAllRepairsOf(ESSENTIAL_JOB_IDS);
  const isSessionRepair = areAllRepairsOf(VOLUME_BUTTON_IDS) && assignments.every(isOnButton(VOLUME_BUTTON_IDS));

  const limits = {
    camera: hasOrdinaryBinding && config.settings.pauseInCamera,
    call: hasOrdinaryBinding && config.settings.pauseOnCall,
    ringing: assignments.some(isOnButton(VOLUME_BUTTON_IDS)),
    excludedApps: !areAllRepairsOf(['volume_down']),
    pinnedScreen: assignments.some(isOnButton(NAVIGATION_BUTTON_IDS)),
    screenOff: !isSessionRepair,
    screenOffWithoutMusic: isSessionRepair,
    remappingOff: true,
  };
  return Object.keys(limits).filter((limitId) => limits[limitId]);
}

/** Returns the conditions under which an override gives a gesture of `assignments` another action. */
export function listOverridingConditions(config, assignments) {
  const overrides = assignments.flatMap(({ target: { buttonId, gesture }, binding }) =>
    config.buttons[buttonId].overrides.filter(
      (override) => override[gesture] && !isSameAction(override[gesture], binding),
    ),
  );
  return listDistinctConditions(overrides.map(({ condition }) => condition));
}

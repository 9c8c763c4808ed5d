import isEqual from 'fast-deep-equal';

import { createBinding, createVolumeBinding } from '../configuration/bindings';
import { GESTURES, getKeyDetection, NAVIGATION_BUTTON_IDS } from '../configuration/buttons';
import { getBinding, setBinding, setButtonFields, setSettings } from '../configuration/configUpdates';
import { listChanges } from './configChanges';

/** The binding that does the job of each button. */
const REPLACEMENT_BINDINGS = {
  back: createBinding('back'),
  home: createBinding('home'),
  recents: createBinding('recents'),
  volume_up: createVolumeBinding('up'),
  volume_down: createVolumeBinding('down'),
  headset: createBinding('play_pause'),
};

// A single tap is the button's own job. A long press comes first because a double tap delays every single tap.
const SPARE_GESTURES = ['long', 'double'];

function listWorkingButtons(config, brokenButtonId) {
  const volumeButtonIds = ['volume_down', 'volume_up'];
  const buttonIds = NAVIGATION_BUTTON_IDS.includes(brokenButtonId)
    ? [...NAVIGATION_BUTTON_IDS, ...volumeButtonIds]
    : [...volumeButtonIds, ...NAVIGATION_BUTTON_IDS];
  return buttonIds.filter(
    (buttonId) =>
      buttonId !== brokenButtonId &&
      !config.buttons[buttonId].isBroken &&
      getKeyDetection(config, buttonId) === 'detected',
  );
}

function listTargets(buttonIds, gestures) {
  return gestures.flatMap((gesture) => buttonIds.map((buttonId) => ({ buttonId, gesture })));
}

/** Returns the gesture on a working button that already does the job of `brokenButtonId`, or undefined. */
function findExistingReplacement(config, brokenButtonId) {
  const { actionType, param } = REPLACEMENT_BINDINGS[brokenButtonId];
  return listTargets(listWorkingButtons(config, brokenButtonId), GESTURES).find((target) => {
    const binding = getBinding(config, target);
    return binding.actionType === actionType && binding.param === param;
  });
}

/** Returns the free gestures that can replace `brokenButtonId`, best first. */
function listFreeTargets(config, brokenButtonId) {
  return listTargets(listWorkingButtons(config, brokenButtonId), SPARE_GESTURES).filter(
    (target) => getBinding(config, target).actionType === 'default',
  );
}

function disableButton(config, buttonId) {
  const none = createBinding('none');
  return setButtonFields(config, buttonId, {
    single: none,
    double: none,
    triple: createBinding('default'),
    long: none,
    overrides: [],
  });
}

/**
 * Plans the changes that move the job of `brokenButtonId` to a free gesture, `preferredTarget` if that is one.
 * The plan's `target` is undefined when no gesture is free. Its `hiddenChanges` record which button is broken.
 */
export function planReplacement(config, { brokenButtonId, preferredTarget, shouldDisable }) {
  const existingTarget = findExistingReplacement(config, brokenButtonId);
  const freeTargets = existingTarget ? [] : listFreeTargets(config, brokenButtonId);
  const target =
    existingTarget ?? freeTargets.find((freeTarget) => isEqual(freeTarget, preferredTarget)) ?? freeTargets[0];

  let nextConfig = config;
  if (target && !existingTarget) nextConfig = setBinding(nextConfig, target, REPLACEMENT_BINDINGS[brokenButtonId]);
  if (shouldDisable) nextConfig = disableButton(nextConfig, brokenButtonId);
  if (target || shouldDisable) nextConfig = setSettings(nextConfig, { mappingEnabled: true });

  const isAlreadyReplaced = existingTarget !== undefined && config.settings.mappingEnabled;
  const hiddenChanges = [
    { buttonId: brokenButtonId, field: 'isBroken', before: config.buttons[brokenButtonId].isBroken, after: true },
  ];
  return { changes: listChanges(config, nextConfig), hiddenChanges, target, freeTargets, isAlreadyReplaced };
}

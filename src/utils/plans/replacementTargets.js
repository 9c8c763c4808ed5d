// Where the guide can put a replacement.
import { getKeyDetection, NAVIGATION_BUTTON_IDS, VOLUME_BUTTON_IDS } from '../configuration/buttons';
import { listLearnedKeyIds } from '../configuration/learnedKeys';
import { isDetachable, isGestureFree, isJobPerformed } from './jobs';

const PREFERRED_VOLUME_BUTTON_IDS = ['volume_down', 'volume_up'];

/** Returns the buttons that are known to reach the service. The headset is left out, as it is rarely plugged in. */
export function listWorkingButtonIds(config) {
  return [...PREFERRED_VOLUME_BUTTON_IDS, ...NAVIGATION_BUTTON_IDS, ...listLearnedKeyIds(config)].filter(
    (buttonId) => !config.buttons[buttonId].isBroken && getKeyDetection(config, buttonId) === 'detected',
  );
}

/** Returns the navigation buttons that could carry a replacement once the key check has detected them. */
export function listUncheckedButtonIds(config) {
  return NAVIGATION_BUTTON_IDS.filter(
    (buttonId) => !config.buttons[buttonId].isBroken && getKeyDetection(config, buttonId) === 'unknown',
  );
}

/** A double tap on a volume key consumes two quick volume taps. */
export function isVolumeDoubleTap({ buttonId, gesture }) {
  return gesture === 'double' && VOLUME_BUTTON_IDS.includes(buttonId);
}

// With the single tap remapped, a Default long press is the remaining way to do the button's own job.
function isNeededForOwnJob(config, target) {
  const { buttonId, gesture } = target;
  const button = config.buttons[buttonId];
  return button.single.actionType !== 'default' && isJobPerformed(buttonId, target, button[gesture]);
}

/** Returns the free gestures that can replace `brokenButtonId`, best first. */
export function listFreeTargets(config, brokenButtonId) {
  const workingButtonIds = listWorkingButtonIds(config);
  const listTargets = (buttonIds, gesture) =>
    buttonIds
      .filter((buttonId) => workingButtonIds.includes(buttonId))
      .map((buttonId) => ({ buttonId, gesture }))
      .filter((target) => isGestureFree(config, target) && !isNeededForOwnJob(config, target));

  // A learned key has no job of its own, so its single tap can be free. Only its best gesture is proposed.
  const learnedKeyTargets = listLearnedKeyIds(config).flatMap((buttonId) =>
    ['single', 'long', 'double'].flatMap((gesture) => listTargets([buttonId], gesture)).slice(0, 1),
  );
  const isExternal = ({ buttonId }) => isDetachable(config.buttons[buttonId]);
  const volumeHolds = listTargets(PREFERRED_VOLUME_BUTTON_IDS, 'long');
  const otherTargets = [
    ...learnedKeyTargets.filter((target) => !isExternal(target)),
    ...listTargets(NAVIGATION_BUTTON_IDS, 'long'),
  ];

  // Double taps follow the holds, because they delay every single tap.
  return [
    ...(VOLUME_BUTTON_IDS.includes(brokenButtonId)
      ? [...volumeHolds, ...otherTargets]
      : [...otherTargets, ...volumeHolds]),
    ...listTargets(NAVIGATION_BUTTON_IDS, 'double'),
    ...learnedKeyTargets.filter(isExternal),
    ...listTargets(PREFERRED_VOLUME_BUTTON_IDS, 'double'),
  ];
}

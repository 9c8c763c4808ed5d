import { clickButtons, clickSwitch, waitForButton } from '../../browser/appSteps.mjs';
import { createBinding } from '../../browser/configText.mjs';
import { createScene, SKIPPED_ACCESSIBILITY } from './createScene.mjs';

const BROKEN = { isBroken: true };
const FULLY_BOUND = { double: createBinding('next_track'), long: createBinding('flashlight') };
const NO_FREE_GESTURE = { volume_up: FULLY_BOUND, volume_down: FULLY_BOUND };
const REPAIRED_BACK = { back: BROKEN, volume_down: { long: createBinding('back') } };
const SIDE_KEY = { label: 'Side key', key: { keyCode: 1015 } };
const SHUTTER = { label: 'Selfie Shutter', key: { keyCode: 24, deviceDescriptor: 'shutter' } };
const ON_SCREEN_NAVIGATION = { back: 'undetectable', home: 'undetectable', recents: 'undetectable' };
const FULL_PAGE_HEIGHT = 1150;

/** `options` has the `buttons`, `keyDetection` and `settings` of the configuration, and the options of the scene. */
function createReplacementScene(buttonName, { buttons, keyDetection, settings, ...options }, ...steps) {
  return createScene({ config: { buttons, keyDetection, settings }, ...options }, async (session) => {
    await clickButtons(session, 'Fix a broken button', buttonName);
    for (const runStep of steps) await runStep(session);
  });
}

const chooseDisable = (session) => clickSwitch(session, 'It presses itself');
const clickApply = (session) => clickButtons(session, 'Apply');

async function applyPlan(session) {
  await clickApply(session);
  await waitForButton(session, 'Undo');
}

async function turnOffFromTile(session) {
  await session.setDeviceState({ mappingEnabled: false });
  await session.emitEvent('configChange');
}

export const GUIDE_SCENES = {
  'guide-question': createScene({ config: {} }, (session) => clickButtons(session, 'Fix a broken button')),
  'guide-question-learned-key': createScene({ config: { buttons: { key_side: SIDE_KEY } } }, (session) =>
    clickButtons(session, 'Fix a broken button'),
  ),
  'guide-proposal': createReplacementScene('Back', {}),
  'guide-presses-itself': createReplacementScene('Back', {}, chooseDisable),
  'guide-applied': createReplacementScene('Back', {}, applyPlan),
  'guide-applied-volume': createReplacementScene('Volume Down', { height: FULL_PAGE_HEIGHT }, chooseDisable, applyPlan),
  'guide-existing-replacement': createReplacementScene('Back', {
    buttons: { volume_up: { long: createBinding('back') } },
  }),
  'guide-already-repaired': createReplacementScene('Back', {
    buttons: {
      back: BROKEN,
      volume_down: {
        long: createBinding('back'),
        overrides: [{ condition: { type: 'call' }, long: createBinding('mic_mute') }],
      },
    },
  }),
  'guide-dead-volume-up': createReplacementScene('Volume Up', {}),
  'guide-moves-replacement': createReplacementScene('Volume Down', {
    buttons: REPAIRED_BACK,
    height: FULL_PAGE_HEIGHT,
  }),
  'guide-partial': createReplacementScene('Volume Down', {
    buttons: { ...REPAIRED_BACK, volume_up: { double: createBinding('search') } },
  }),
  'guide-no-free-gesture': createReplacementScene('Back', { buttons: NO_FREE_GESTURE }),
  'guide-marked-only': createReplacementScene('Back', { buttons: NO_FREE_GESTURE }, applyPlan),
  'guide-both-volume-keys': createReplacementScene('Volume Down', { buttons: { volume_up: BROKEN } }),
  'guide-no-working-button': createReplacementScene('Volume Down', {
    buttons: { volume_up: BROKEN },
    keyDetection: ON_SCREEN_NAVIGATION,
  }),
  'guide-learned-key': createReplacementScene('Back', { buttons: { key_side: SIDE_KEY } }),
  'guide-external-key': createReplacementScene('Back', { buttons: { ...NO_FREE_GESTURE, key_shutter: SHUTTER } }),
  'guide-learned-key-broken': createReplacementScene('Side key', {
    buttons: { key_side: { ...SIDE_KEY, single: createBinding('flashlight') } },
  }),
  'guide-nothing-to-move': createReplacementScene('Side key', { buttons: { key_side: SIDE_KEY } }),
  'guide-power': createReplacementScene('Power', {}),
  'guide-power-applied': createReplacementScene('Power', { height: FULL_PAGE_HEIGHT }, applyPlan),
  'guide-remapping-off': createReplacementScene('Back', {}, applyPlan, turnOffFromTile),
  'guide-service-off': createReplacementScene(
    'Back',
    { settings: SKIPPED_ACCESSIBILITY.config.settings, device: SKIPPED_ACCESSIBILITY.device },
    applyPlan,
  ),
  'guide-save-failed': createReplacementScene('Back', { device: { failingCalls: ['configStore.save'] } }, clickApply),
  'guide-marked-as-broken': createReplacementScene('Back', {}, applyPlan, (session) => clickButtons(session, 'Done')),

  'safety-last-volume': createReplacementScene(
    'Volume Down',
    { buttons: { volume_up: FULLY_BOUND } },
    chooseDisable,
    clickApply,
  ),
  'safety-reset': createScene({ config: { buttons: REPAIRED_BACK } }, (session) =>
    clickButtons(session, 'Volume Down', 'Reset to default'),
  ),
  'safety-master-switch': createScene({ config: { buttons: REPAIRED_BACK } }, (session) =>
    clickSwitch(session, 'Remapping'),
  ),
  'safety-while-music-plays': createScene({ config: { buttons: REPAIRED_BACK } }, async (session) => {
    await clickButtons(session, 'Music controls');
    await clickSwitch(session, 'Replace what I set up');
    await clickApply(session);
  }),
};

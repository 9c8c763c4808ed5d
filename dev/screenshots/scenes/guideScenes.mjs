import { clickButtons, clickSwitch } from '../../browser/appSteps.mjs';
import { createBinding } from '../../browser/configText.mjs';
import { createScene } from './createScene.mjs';

const NOTHING_REMAPPED = { config: {} };
const FULLY_BOUND = { double: createBinding('next_track'), long: createBinding('flashlight') };

function createReplacementScene(options, prepare) {
  return createScene(options, async (session) => {
    await clickButtons(session, 'Fix a broken button', 'Back');
    await prepare?.(session);
  });
}

export const GUIDE_SCENES = {
  'guide-question': createScene(NOTHING_REMAPPED, (session) => clickButtons(session, 'Fix a broken button')),
  'guide-proposal': createReplacementScene(NOTHING_REMAPPED),
  'guide-presses-itself': createReplacementScene(NOTHING_REMAPPED, (session) =>
    clickSwitch(session, 'It presses itself'),
  ),
  'guide-applied': createReplacementScene(NOTHING_REMAPPED, (session) => clickButtons(session, 'Apply')),
  'guide-no-free-gesture': createReplacementScene({
    config: { buttons: { volume_up: FULLY_BOUND, volume_down: FULLY_BOUND } },
  }),
  'guide-save-failed': createReplacementScene(
    { ...NOTHING_REMAPPED, device: { failingCalls: ['configStore.save'] } },
    (session) => clickButtons(session, 'Apply'),
  ),

  'guide-marked-as-broken': createReplacementScene(NOTHING_REMAPPED, (session) =>
    clickButtons(session, 'Apply', 'Done'),
  ),

  'preset-blocked': createScene(
    { config: { buttons: { volume_up: FULLY_BOUND, volume_down: FULLY_BOUND } } },
    (session) => clickButtons(session, 'Music controls'),
  ),
  'preset-music': createScene(NOTHING_REMAPPED, (session) => clickButtons(session, 'Music controls')),
  'preset-conflict': createScene({}, (session) => clickButtons(session, 'Music controls')),
  'preset-applied': createScene(NOTHING_REMAPPED, (session) => clickButtons(session, 'Quick flashlight', 'Apply')),
  'preset-already-set-up': createScene({}, (session) => clickButtons(session, 'Quick flashlight')),
};

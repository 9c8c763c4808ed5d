import { clickButtons, waitForText } from '../../browser/appSteps.mjs';
import { createBinding } from '../../browser/configText.mjs';
import { createScene } from './createScene.mjs';

const BOUND_HOLD = { long: createBinding('search') };
const REPAIRED_BACK = { buttons: { back: { isBroken: true }, volume_down: { long: createBinding('back') } } };
const SWAP = 'Swap Back and Recents';

function createPresetScene(options, ...labels) {
  return createScene({ config: {}, ...options }, (session) => clickButtons(session, ...labels));
}

export const PRESET_SCENES = {
  'preset-list-unavailable': createPresetScene({
    config: { buttons: { headset: { isBroken: true } }, keyDetection: { recents: 'undetectable' } },
    device: { hasFlash: false },
    height: 1600,
  }),
  'preset-music': createPresetScene({}, 'Music controls'),
  'preset-music-applied': createPresetScene({}, 'Music controls', 'Apply'),
  'preset-conflict': createPresetScene({ config: REPAIRED_BACK }, 'Music controls'),
  'preset-partly-applied': createPresetScene({ config: REPAIRED_BACK }, 'Music controls', 'Apply'),
  'preset-music-old-android': createPresetScene({ device: { apiLevel: 25 } }, 'Music controls'),
  'preset-blocked': createPresetScene(
    { config: { buttons: { headset: { double: createBinding('search'), triple: createBinding('assistant') } } } },
    'Headset controls',
  ),
  'preset-applied': createPresetScene({}, 'Quick flashlight', 'Apply'),
  'preset-already-set-up': createScene({}, (session) => clickButtons(session, 'Quick flashlight')),
  'preset-both-volume-keys': createPresetScene(
    { config: { buttons: { volume_up: BOUND_HOLD, volume_down: BOUND_HOLD } } },
    'Quick flashlight',
  ),
  'preset-swap': createPresetScene({ config: { keyDetection: { back: 'detected', recents: 'detected' } } }, SWAP),
  'preset-swap-conflict': createPresetScene(
    {
      config: {
        buttons: { recents: { single: createBinding('screenshot') } },
        keyDetection: { back: 'detected', recents: 'detected' },
      },
    },
    SWAP,
  ),
  'preset-set-up-on-chord': createPresetScene(
    { config: { chords: [{ buttonIds: ['volume_up', 'volume_down'], binding: createBinding('flashlight') }] } },
    'Quick flashlight',
  ),
  'preset-swap-unchecked': createPresetScene({}, SWAP),
  'preset-swap-undetectable': createScene({ config: {} }, async (session) => {
    await clickButtons(session, SWAP, 'Check Recents');
    await waitForText(session, 'Press it now');
    await session.emitEvent('systemNavigation', 'recents');
    await clickButtons(session, 'Close');
  }),
  'preset-headset-missing': createPresetScene({ device: { isHeadsetConnected: false } }, 'Headset controls', 'Apply'),
};

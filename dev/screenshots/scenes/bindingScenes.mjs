import { clickButtons, clickChoice } from '../../browser/appSteps.mjs';
import { createBinding } from '../../browser/configText.mjs';
import { createScene, LAUNCH_MAPS, REMAPPED_CONFIG, SKIPPED_ACCESSIBILITY } from './createScene.mjs';

const NO_ACTION = createBinding('none');
const FLASHLIGHT = createBinding('flashlight');
const MASTER_OFF = { device: { mappingEnabled: false } };
const UNCHECKED_HOME = { config: { buttons: { home: { single: FLASHLIGHT, long: FLASHLIGHT } } } };
const PROBLEMS = {
  config: {
    buttons: {
      volume_up: { double: createBinding('screen_off'), long: LAUNCH_MAPS },
      volume_down: {
        long: FLASHLIGHT,
        triple: createBinding('prev_track'),
        debounceMs: 40,
        overrides: [{ condition: { type: 'lock_screen' }, long: createBinding('ringer_toggle') }],
      },
    },
    keyDetection: { recents: 'undetectable' },
  },
  device: { uninstalledPackages: ['com.example.maps'] },
};

export const createClickSteps =
  (...labels) =>
  (session) =>
    clickButtons(session, ...labels);

const createButtonOptions = (buttons) => ({ config: { ...REMAPPED_CONFIG, buttons } });

export const BINDING_SCENES = {
  'buttons-nothing-remapped': createScene({ config: {} }),
  'buttons-remapped': createScene(),
  'buttons-master-off': createScene(MASTER_OFF),
  'buttons-red-banner': createScene(SKIPPED_ACCESSIBILITY),
  'buttons-problems': createScene({ ...PROBLEMS, height: 1100 }),
  'buttons-unchecked': createScene(UNCHECKED_HOME),

  'detail-default': createScene({}, createClickSteps('Headset')),
  'detail-custom': createScene({}, createClickSteps('Volume Down')),
  'detail-invalid': createScene(PROBLEMS, createClickSteps('Volume Up')),
  'detail-override-problem': createScene({ ...PROBLEMS, height: 1250 }, createClickSteps('Volume Down')),
  'detail-master-off': createScene(MASTER_OFF, createClickSteps('Volume Down')),
  'detail-service-off': createScene(SKIPPED_ACCESSIBILITY, createClickSteps('Volume Down')),
  'detail-undetectable': createScene(PROBLEMS, createClickSteps('Recents')),
  'detail-unchecked': createScene(UNCHECKED_HOME, createClickSteps('Home')),
  'detail-broken': createScene(
    createButtonOptions({ volume_down: { isBroken: true } }),
    createClickSteps('Volume Down'),
  ),
  'detail-suppressed': createScene(
    createButtonOptions({ volume_down: { single: NO_ACTION, double: NO_ACTION, long: NO_ACTION, isBroken: true } }),
    createClickSteps('Volume Down'),
  ),
  'detail-slow-press': createScene(createButtonOptions({ back: { single: FLASHLIGHT } }), createClickSteps('Back')),
  'detail-reset-confirmation': createScene({}, createClickSteps('Volume Down', 'Reset to default')),
  'detail-last-back-confirmation': createScene({}, async (session) => {
    await clickButtons(session, 'Back', 'Single tap');
    await clickChoice(session, 'No action');
  }),
};

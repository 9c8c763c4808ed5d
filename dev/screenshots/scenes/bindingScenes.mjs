import { clickButtons, clickChoice, findControl, waitForText } from '../../browser/appSteps.mjs';
import { createBinding } from '../../browser/configText.mjs';
import { createScene, LAUNCH_MAPS, REMAPPED_CONFIG, SKIPPED_ACCESSIBILITY } from './createScene.mjs';

const SHEET_ANIMATION_TIMEOUT_MS = 1000;

const PROBLEMS = {
  config: {
    buttons: {
      volume_up: { double: createBinding('screen_off'), long: LAUNCH_MAPS },
      volume_down: { long: createBinding('ringer_toggle'), debounceMs: 40 },
    },
    keyDetection: { recents: 'undetectable' },
  },
  device: { uninstalledPackages: ['com.example.maps'] },
};

const APP_BINDINGS = [
  {
    packageName: 'com.example.music',
    label: 'Music',
    single: createBinding('next_track'),
    long: createBinding('play_pause'),
  },
  { packageName: 'com.example.maps', label: 'Maps', long: createBinding('default') },
  { packageName: 'com.example.podcasts.old', label: 'Podcasts', double: createBinding('prev_track') },
];
const PER_APP = {
  config: {
    buttons: { volume_up: { double: createBinding('flashlight'), appBindings: APP_BINDINGS } },
    settings: { excludedPackages: ['com.example.maps'] },
  },
  device: { uninstalledPackages: ['com.example.podcasts.old'] },
};

const clickThrough =
  (...labels) =>
  (session) =>
    clickButtons(session, ...labels);
const openPicker = clickThrough('Volume Down', 'Long press');
const startKeyDetection = clickThrough('Home', 'Long press');

function createPickerScene(options, prepare) {
  return createScene(options, async (session) => {
    await openPicker(session);
    // Focusing a control of a sheet that is still off screen makes the browser scroll the sheet's container.
    await session.page.waitForTimeout(SHEET_ANIMATION_TIMEOUT_MS);
    await prepare(session);
  });
}

const searchActions = (query) => (session) => findControl(session, 'searchbox', 'Search actions').fill(query);

export const BINDING_SCENES = {
  'buttons-nothing-remapped': createScene({ config: {} }),
  'buttons-remapped': createScene(),
  'buttons-full-page': createScene({ ...PER_APP, height: 1300 }),
  'buttons-master-off': createScene({ config: { ...REMAPPED_CONFIG, settings: { mappingEnabled: false } } }),
  'buttons-red-banner': createScene(SKIPPED_ACCESSIBILITY),
  'buttons-problems': createScene({ ...PROBLEMS, height: 1100 }),

  'detail-default': createScene({}, clickThrough('Headset')),
  'detail-custom': createScene({}, clickThrough('Volume Down')),
  'detail-invalid': createScene(PROBLEMS, clickThrough('Volume Up')),
  'detail-undetectable': createScene(PROBLEMS, clickThrough('Recents')),
  'detail-reset-confirmation': createScene({}, clickThrough('Volume Down', 'Reset to default')),
  'detail-last-back-confirmation': createScene({}, async (session) => {
    await clickButtons(session, 'Back', 'Single tap');
    await clickChoice(session, 'No action');
  }),
  'detection-waiting': createScene({}, startKeyDetection),
  'detection-detected': createScene({}, async (session) => {
    await startKeyDetection(session);
    await waitForText(session, 'Press it now');
    await session.tapButton('home');
  }),
  'detection-not-detected': createScene({}, async (session) => {
    await startKeyDetection(session);
    await waitForText(session, 'Not detectable on this device');
  }),

  'picker-groups': createScene({}, openPicker),
  'picker-greyed-out-and-locked': createScene({ device: { hasFlash: false }, config: {}, height: 2100 }, openPicker),
  'picker-search': createPickerScene({}, searchActions('screen')),
  'picker-no-match': createPickerScene({}, searchActions('teleport')),
  'picker-permission-prompt': createPickerScene({}, (session) => clickChoice(session, 'Turn screen off')),
  'picker-volume-direction': createPickerScene({}, async (session) => {
    await searchActions('volume')(session);
    await clickChoice(session, 'Change volume');
  }),
  'picker-saved-toast': createPickerScene({}, (session) => clickChoice(session, 'Screenshot')),

  'per-app-empty': createScene({}, clickThrough('Volume Up', 'Different in some apps')),
  'per-app-list': createScene(PER_APP, clickThrough('Volume Up', 'Different in some apps')),
  'per-app-detail': createScene(PER_APP, clickThrough('Volume Up', 'Different in some apps', 'Music')),
  'per-app-excluded': createScene(PER_APP, clickThrough('Volume Up', 'Different in some apps', 'Maps')),
  'per-app-picker': createScene(PER_APP, clickThrough('Volume Up', 'Different in some apps', 'Music', 'Double tap')),
};

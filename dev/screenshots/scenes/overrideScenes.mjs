import { bindGesture, clickButtons, waitForText } from '../../browser/appSteps.mjs';
import { createBinding } from '../../browser/configText.mjs';
import { createClickSteps } from './bindingScenes.mjs';
import { createScene, SKIPPED_ACCESSIBILITY } from './createScene.mjs';

const NEXT_TRACK = createBinding('next_track');
const APP_LIST = ['Volume Up', 'Different in some apps'];
const STATE_LIST = ['Volume Up', 'Different at some times'];
const SCREEN_OFF_CHECK = [...STATE_LIST, 'Screen off', 'Screen-off check'];

const createAppCondition = (packageName, label) => ({ type: 'app', packageName, label });

const APP_OVERRIDES = [
  {
    condition: createAppCondition('com.example.music', 'Music'),
    single: NEXT_TRACK,
    long: createBinding('play_pause'),
  },
  { condition: createAppCondition('com.example.maps', 'Maps'), long: createBinding('default') },
  { condition: createAppCondition('com.example.podcasts.old', 'Podcasts'), double: createBinding('prev_track') },
];
const PER_APP = {
  config: {
    buttons: { volume_up: { double: createBinding('flashlight'), overrides: APP_OVERRIDES } },
    settings: { excludedPackages: ['com.example.maps'] },
  },
  device: { uninstalledPackages: ['com.example.podcasts.old'] },
};

function createStateOptions(callActionType) {
  const overrides = [
    { condition: { type: 'screen_off' }, long: NEXT_TRACK },
    { condition: { type: 'call' }, double: createBinding(callActionType) },
  ];
  return { config: { buttons: { volume_up: { overrides } } } };
}

function createCheckScene(checkFields) {
  return createScene({}, async (session) => {
    await clickButtons(session, ...SCREEN_OFF_CHECK, 'Start check');
    await waitForText(session, 'Then press a volume key');
    const check = { isArmed: true, hasScreenTurnedOff: true, hasMediaPlayed: true, buttonIds: [], ...checkFields };
    await session.setDeviceState({ screenOffCheck: check });
  });
}

export const OVERRIDE_SCENES = {
  'per-app-empty': createScene({}, createClickSteps(...APP_LIST)),
  'per-app-list': createScene(PER_APP, createClickSteps(...APP_LIST)),
  'per-app-detail': createScene(PER_APP, createClickSteps(...APP_LIST, 'Music')),
  'per-app-excluded': createScene(PER_APP, createClickSteps(...APP_LIST, 'Maps')),
  'per-app-not-installed': createScene(PER_APP, createClickSteps(...APP_LIST, 'Podcasts')),
  'per-app-picker': createScene(PER_APP, createClickSteps(...APP_LIST, 'Music', 'Double tap')),

  'times-not-set': createScene({}, createClickSteps(...STATE_LIST)),
  'times-set': createScene(createStateOptions('mic_mute'), createClickSteps(...STATE_LIST)),
  'times-problem': createScene(createStateOptions('screen_off'), createClickSteps(...STATE_LIST)),
  'times-old-android': createScene({ device: { apiLevel: 25 } }, createClickSteps(...STATE_LIST)),
  'times-old-android-restored': createScene(
    { ...createStateOptions('mic_mute'), device: { apiLevel: 25 } },
    createClickSteps(...STATE_LIST),
  ),
  'times-call': createScene(createStateOptions('mic_mute'), createClickSteps(...STATE_LIST, 'During calls')),
  'times-screen-off-offer': createScene({ height: 1100 }, async (session) => {
    await clickButtons(session, ...STATE_LIST, 'Screen off');
    await bindGesture(session, 'Long press', 'Next track');
  }),

  'screen-off-check-service-off': createScene(SKIPPED_ACCESSIBILITY, createClickSteps(...SCREEN_OFF_CHECK)),
  'screen-off-check-no-music': createScene({ device: { isPlaying: false } }, createClickSteps(...SCREEN_OFF_CHECK)),
  'screen-off-check-ready': createScene({}, createClickSteps(...SCREEN_OFF_CHECK)),
  'screen-off-check-waiting': createScene({}, createClickSteps(...SCREEN_OFF_CHECK, 'Start check')),
  'screen-off-check-works': createCheckScene({ buttonIds: ['volume_up'] }),
  'screen-off-check-no-press': createCheckScene({}),
  'screen-off-check-music-stopped': createCheckScene({ hasMediaPlayed: false }),
  'screen-off-check-expired': createCheckScene({ isArmed: false, hasScreenTurnedOff: false }),
  'screen-off-check-failed': createScene(
    { device: { failingCalls: ['remapService.getScreenOffCheck'] } },
    createClickSteps(...SCREEN_OFF_CHECK),
  ),
};

import { createVolumeBinding } from '../../src/utils/configuration/bindings';
import { isButtonSuppressed } from '../../src/utils/configuration/buttons';
import { applyChanges } from '../../src/utils/plans/applyChanges';
import { listChangedBindings } from '../../src/utils/plans/configChanges';
import { planReplacement } from '../../src/utils/plans/replacementPlan';
import { listLostJobs } from '../../src/utils/plans/safetyCheck';
import { createAppOverride, createChord, createConfig, createStateOverride } from '../support/createConfig';
import { describeAssignment } from '../support/describeAssignment';
import { MUSIC } from '../support/sampleApps';

const HOLD_UP = { buttonId: 'volume_up', gesture: 'long' };
const BROKEN = { isBroken: true };
const FULL_BUTTON = { double: 'search', long: 'search' };
const NO_FREE_GESTURE = { volume_up: FULL_BUTTON, volume_down: FULL_BUTTON };
const ALL_DETECTED = { keyDetection: { back: 'detected', home: 'detected', recents: 'detected' } };

function createPlan(brokenButtonId, fields, options) {
  const config = createConfig(fields);
  const result = planReplacement(config, { brokenButtonId, ...options });
  return {
    ...result,
    config,
    nextConfig: applyChanges(config, result.changes),
    lines: result.assignments.map(describeAssignment),
  };
}

const listFreeGestures = ({ freeTargets }) => freeTargets.map(({ buttonId, gesture }) => `${buttonId} ${gesture}`);

test.each([
  ['back', ['volume_down long: back']],
  ['home', ['volume_down long: home']],
  ['recents', ['volume_down long: recents']],
  ['headset', ['volume_down long: play_pause']],
  ['volume_up', ['volume_down long: volume up']],
  ['volume_down', ['volume_up long: volume down']],
  ['power', ['volume_down long: screen_off', 'volume_up long: power_dialog']],
])('replacing %s binds %j', (brokenButtonId, expectedLines) => {
  expect(listChangedBindings(createPlan(brokenButtonId).changes).map(describeAssignment).sort()).toEqual(expectedLines);
});

test('the plan turns remapping on', () => {
  expect(createPlan('back', { settings: { mappingEnabled: false } }).nextConfig.settings.mappingEnabled).toBe(true);
});

describe('the broken mark', () => {
  test.each([
    ['a gesture is free', {}],
    ['a replacement exists', { volume_up: { long: 'back' } }],
    ['no gesture is free', NO_FREE_GESTURE],
  ])('is set when %s', (_, fields) => {
    expect(createPlan('back', fields).nextConfig.buttons.back.isBroken).toBe(true);
  });

  test('is set on no button for Power', () => {
    expect(Object.values(createPlan('power').nextConfig.buttons).filter(({ isBroken }) => isBroken)).toEqual([]);
  });
});

describe('the proposed gesture', () => {
  test.each([
    ['has a binding', { long: 'flashlight' }],
    ['has a binding in one app', { overrides: [createAppOverride(MUSIC, { long: 'search' })] }],
    ['has a binding in one state', { overrides: [createStateOverride('call', { long: 'mic_mute' })] }],
    ['is on a broken button', BROKEN],
    ['is the last way to do its button’s own job', { single: 'search' }],
  ])('is not one that %s', (_, volumeDown) => {
    expect(createPlan('back', { volume_down: volumeDown }).lines).toEqual(['volume_up long: back']);
  });

  test('is on a navigation button only if that is detected', () => {
    const fields = { ...NO_FREE_GESTURE, keyDetection: { home: 'unknown', recents: 'detected' } };

    expect(listFreeGestures(createPlan('back', fields))).toEqual(['recents long', 'recents double']);
  });

  test('is a double tap on a volume key only as the last choice', () => {
    const fields = { ...ALL_DETECTED, key_remote: { key: { keyCode: 24, deviceDescriptor: 'remote' } } };

    expect(listFreeGestures(createPlan('volume_down', fields))).toEqual([
      'volume_up long',
      'back long',
      'home long',
      'recents long',
      'back double',
      'home double',
      'recents double',
      'key_remote single',
      'volume_up double',
    ]);
  });

  test('can be the single tap of a learned key', () => {
    expect(createPlan('back', { key_side: {} }).lines).toEqual(['key_side single: back']);
  });

  test('is preferredTarget if that is free', () => {
    expect(createPlan('back', {}, { preferredTarget: HOLD_UP }).lines).toEqual(['volume_up long: back']);
  });

  test('is not a preferredTarget that has a binding', () => {
    const { lines } = createPlan('back', { volume_up: { long: 'flashlight' } }, { preferredTarget: HOLD_UP });

    expect(lines).toEqual(['volume_down long: back']);
  });

  test.each(['', 'Back'])('is an existing replacement with the label %p', (label) => {
    const { assignments } = createPlan('back', { volume_up: { long: { actionType: 'back', label } } });

    expect(assignments).toMatchObject([{ target: HOLD_UP, isExisting: true }]);
  });
});

describe('a button that carries the replacement of Recents', () => {
  const fields = { recents: BROKEN, volume_down: { long: 'recents' } };

  test('hands on both jobs', () => {
    expect(createPlan('volume_down', fields).lines).toEqual([
      'volume_up long: volume down',
      'volume_up double: recents',
    ]);
  });

  test('no longer holds that replacement', () => {
    expect(createPlan('volume_down', fields).nextConfig.buttons.volume_down.long.actionType).toBe('default');
  });

  test('is disabled without a safety warning', () => {
    const { config, nextConfig } = createPlan('volume_down', fields, { shouldDisable: true });

    expect(listLostJobs(config, nextConfig)).toEqual([]);
  });

  test('reports the job for which no gesture is free', () => {
    const { lines } = createPlan('volume_down', { ...fields, volume_up: { double: 'search' } });

    expect(lines).toEqual(['volume_up long: volume down', 'nowhere: recents']);
  });
});

test('a replacement on a chord moves when one of its buttons breaks', () => {
  const fields = { home: BROKEN, chords: [createChord(['volume_up', 'volume_down'], 'home')] };

  expect(createPlan('volume_down', fields).lines).toContain('volume_up double: home');
});

test('the job that a swapped button took over moves too', () => {
  const swap = { back: { single: 'recents', long: 'recents' }, recents: { single: 'back', long: 'back' } };

  expect(createPlan('back', { ...swap, ...ALL_DETECTED }).lines).toEqual([
    'recents single: back',
    'home long: recents',
  ]);
});

test('a replacement of Power moves when its button breaks', () => {
  expect(createPlan('volume_down', { volume_down: { long: 'screen_off' } }).lines).toEqual([
    'volume_up long: volume down',
    'volume_up double: screen_off',
  ]);
});

test('an ordinary binding of the broken button does not move', () => {
  expect(createPlan('volume_down', { volume_down: { long: 'home' } }).lines).toEqual(['volume_up long: volume down']);
});

test('the actions of a broken learned key move', () => {
  const fields = { key_side: { single: 'flashlight', long: createVolumeBinding('up') } };

  expect(createPlan('key_side', fields).lines).toEqual(['volume_down long: flashlight', 'volume_up long: volume up']);
});

describe('shouldDisable', () => {
  const SUPPRESSED = { ...BROKEN, single: 'none', double: 'none', long: 'none' };

  test('suppresses the button', () => {
    const { nextConfig } = createPlan('back', { back: { triple: 'search' } }, { shouldDisable: true });

    expect(isButtonSuppressed(nextConfig.buttons.back)).toBe(true);
  });

  test('removes the overrides and chords, which would no longer run', () => {
    const fields = {
      back: { overrides: [createAppOverride(MUSIC)] },
      chords: [createChord(['back', 'home'], 'search')],
    };

    expect(createPlan('back', fields, { shouldDisable: true }).nextConfig).toMatchObject({
      buttons: { back: { overrides: [] } },
      chords: [],
    });
  });

  test('enables a suppressed button when it is false', () => {
    expect(createPlan('back', { back: SUPPRESSED }).nextConfig.buttons.back.single.actionType).toBe('default');
  });
});

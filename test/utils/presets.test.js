import { applyChanges } from '../../src/utils/plans/applyChanges';
import { listChangedBindings } from '../../src/utils/plans/configChanges';
import { findBlockingEntry, planPreset } from '../../src/utils/plans/presets';
import { createConfig, createStateOverride } from '../support/createConfig';
import { describeAssignment } from '../support/describeAssignment';

const STATUS = { apiLevel: 33, hasFlash: true };
const BROKEN = { isBroken: true };
const DETECTED = { keyDetection: { back: 'detected', recents: 'detected' } };
const REPAIRED_BACK = { back: BROKEN, volume_down: { long: 'back' } };
const NEXT_TRACK_LINES = ['volume_up long media_playing: next_track', 'volume_up long screen_off: next_track'];

function createPlan(presetId, fields, { status, shouldOverwrite = false } = {}) {
  const result = planPreset(createConfig(fields), { ...STATUS, ...status }, presetId, shouldOverwrite);
  return { ...result, lines: listChangedBindings(result.changes).map(describeAssignment) };
}

const listReasons = ({ omissions }) =>
  omissions.map(({ unavailableReason, conflict }) => unavailableReason ?? conflict);

describe('Music controls', () => {
  test('binds both holds while music plays and with the screen off, and nothing else', () => {
    expect(createPlan('music').lines).toEqual([
      ...NEXT_TRACK_LINES,
      'volume_down long media_playing: prev_track',
      'volume_down long screen_off: prev_track',
    ]);
  });

  test('leaves a repair alone', () => {
    expect(createPlan('music', REPAIRED_BACK).lines).toEqual(NEXT_TRACK_LINES);
  });

  test('reports a repair as a conflict', () => {
    expect(listReasons(createPlan('music', REPAIRED_BACK))).toEqual(['repair', 'repair']);
  });

  test('overrides a repair with shouldOverwrite', () => {
    expect(createPlan('music', REPAIRED_BACK, { shouldOverwrite: true }).lines).toHaveLength(4);
  });

  test('has no conflict with the general bindings that its first version stored', () => {
    const fields = { volume_up: { long: 'next_track' }, volume_down: { long: 'prev_track' } };

    expect(createPlan('music', fields).conflicts).toEqual([]);
  });

  test.each(['flashlight', 'default'])('reports an override with %s as a conflict', (actionType) => {
    const overrides = [createStateOverride('screen_off', { long: actionType })];

    expect(listReasons(createPlan('music', { volume_up: { overrides } }))).toEqual(['binding']);
  });

  test('omits a broken key', () => {
    expect(listReasons(createPlan('music', { volume_down: BROKEN }))).toEqual(['broken', 'broken']);
  });

  test('omits the screen off below API 26', () => {
    expect(createPlan('music', {}, { status: { apiLevel: 25 } }).lines).toEqual([
      'volume_up long media_playing: next_track',
      'volume_down long media_playing: prev_track',
    ]);
  });
});

describe('Quick flashlight', () => {
  const HOLD_USED = { long: 'search' };
  const HOLD_OVERRIDDEN = { overrides: [createStateOverride('media_playing', { long: 'next_track' })] };

  test.each([
    ['a free hold', { volume_down: HOLD_USED }, 'volume_up long'],
    ['a working key', { volume_down: BROKEN }, 'volume_up long'],
    ['both keys to a double tap', { volume_up: HOLD_USED, volume_down: HOLD_USED }, 'volume_up volume_down'],
    [
      'both keys to an overridden hold',
      { volume_up: HOLD_OVERRIDDEN, volume_down: HOLD_OVERRIDDEN },
      'volume_up volume_down',
    ],
    ['a double tap to a chord with a broken key', { volume_up: HOLD_USED, volume_down: BROKEN }, 'volume_up double'],
  ])('prefers %s', (_, fields, position) => {
    expect(createPlan('flashlight', fields).lines).toEqual([`${position}: flashlight`]);
  });

  test('overwrites an ordinary binding sooner than a repair', () => {
    const fields = { ...REPAIRED_BACK, volume_up: BROKEN, volume_down: { long: 'back', double: 'search' } };

    expect(createPlan('flashlight', fields, { shouldOverwrite: true }).lines).toEqual([
      'volume_down double: flashlight',
    ]);
  });

  test('changes nothing when it is already set up', () => {
    expect(createPlan('flashlight', { volume_up: { double: 'flashlight' } })).toMatchObject({
      changes: [],
      conflicts: [],
    });
  });
});

describe('Swap Back and Recents', () => {
  test('binds the tap and the hold of both', () => {
    expect(createPlan('swap', DETECTED).lines).toEqual([
      'back single: recents',
      'back long: recents',
      'recents single: back',
      'recents long: back',
    ]);
  });

  const WITH_TAKEN_GESTURE = { ...DETECTED, recents: { single: 'screenshot' } };

  test('proposes no half of the swap while a gesture is taken', () => {
    expect(createPlan('swap', WITH_TAKEN_GESTURE).changes).toEqual([]);
  });

  test('proposes the whole swap once it may overwrite', () => {
    expect(planPreset(createConfig(WITH_TAKEN_GESTURE), STATUS, 'swap', true).changes).toHaveLength(4);
  });

  test('changes nothing until both are checked', () => {
    expect(createPlan('swap', { keyDetection: { back: 'detected' } })).toMatchObject({
      changes: [],
      uncheckedButtonIds: ['recents'],
    });
  });
});

test('Headset controls binds the double and the triple tap', () => {
  expect(createPlan('headset').lines).toEqual(['headset double: next_track', 'headset triple: prev_track']);
});

test('a preset turns remapping on', () => {
  const fields = { settings: { mappingEnabled: false } };

  expect(applyChanges(createConfig(fields), createPlan('flashlight', fields).changes).settings.mappingEnabled).toBe(
    true,
  );
});

test.each([
  ['flashlight', 'unsupportedAction', {}, { hasFlash: false }],
  ['music', 'broken', { volume_up: BROKEN, volume_down: BROKEN }, {}],
  ['music', undefined, { volume_up: BROKEN }, {}],
  ['swap', 'undetectable', { keyDetection: { recents: 'undetectable' } }, {}],
  ['swap', 'broken', { back: BROKEN }, {}],
])('the reason that rules out %s is %s for %j', (presetId, reason, fields, status) => {
  expect(findBlockingEntry(createConfig(fields), { ...STATUS, ...status }, presetId)?.unavailableReason).toBe(reason);
});

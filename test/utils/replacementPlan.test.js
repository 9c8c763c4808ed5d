import { createBinding, createVolumeBinding } from '../../src/utils/configuration/bindings';
import { applyChanges } from '../../src/utils/plans/configChanges';
import { planReplacement } from '../../src/utils/plans/replacementPlan';
import { createAppBinding, createConfig } from '../support/createConfig';
import { MUSIC } from '../support/sampleApps';

const HOLD_DOWN = { buttonId: 'volume_down', gesture: 'long' };
const HOLD_UP = { buttonId: 'volume_up', gesture: 'long' };
const FULL_BUTTON = { double: 'search', long: 'search' };
const planBack = (overrides, options) =>
  planReplacement(createConfig(overrides), { brokenButtonId: 'back', ...options });

test.each([
  ['back', 'volume_down', createBinding('back')],
  ['home', 'volume_down', createBinding('home')],
  ['recents', 'volume_down', createBinding('recents')],
  ['headset', 'volume_down', createBinding('play_pause')],
  ['volume_up', 'volume_down', createVolumeBinding('up')],
  ['volume_down', 'volume_up', createVolumeBinding('down')],
])('the job of %s moves to a long press of %s', (brokenButtonId, buttonId, binding) => {
  expect(planReplacement(createConfig(), { brokenButtonId }).changes).toEqual([
    { buttonId, field: 'long', before: createBinding('default'), after: binding },
  ]);
});

test('only volume keys and detected buttons other than the broken one are proposed', () => {
  const { freeTargets } = planBack({ keyDetection: { back: 'detected', home: 'unknown', recents: 'detected' } });

  expect(new Set(freeTargets.map(({ buttonId }) => buttonId))).toEqual(
    new Set(['recents', 'volume_down', 'volume_up']),
  );
});

test('a gesture that has a binding is skipped', () => {
  expect(planBack({ volume_down: { long: 'flashlight' } }).target).toEqual(HOLD_UP);
});

test('nothing changes when no gesture is free', () => {
  expect(planBack({ volume_up: FULL_BUTTON, volume_down: FULL_BUTTON })).toMatchObject({
    target: undefined,
    changes: [],
  });
});

test('a button that was named as broken before is not proposed', () => {
  const { target } = planBack({ settings: { brokenButtonIds: ['volume_down'] } });

  expect(target).toEqual(HOLD_UP);
});

test('a free preferredTarget is used', () => {
  expect(planBack({}, { preferredTarget: HOLD_UP }).target).toEqual(HOLD_UP);
});

test('a preferredTarget that has a binding is not overwritten', () => {
  expect(planBack({ volume_up: { long: 'flashlight' } }, { preferredTarget: HOLD_UP }).target).toEqual(HOLD_DOWN);
});

test.each(['', 'Back'])('an existing replacement with the label %p is kept', (label) => {
  expect(planBack({ volume_up: { long: { actionType: 'back', label } } })).toMatchObject({
    target: HOLD_UP,
    changes: [],
    isAlreadyReplaced: true,
  });
});

test('the plan turns remapping on', () => {
  expect(planBack({ settings: { mappingEnabled: false } }).changes).toContainEqual({
    field: 'mappingEnabled',
    before: false,
    after: true,
  });
});

test('shouldDisable sets all three gestures to No action, in every app', () => {
  const config = createConfig({ back: { appBindings: [createAppBinding(MUSIC)] } });
  const none = createBinding('none');

  const { changes } = planReplacement(config, { brokenButtonId: 'back', shouldDisable: true });

  expect(applyChanges(config, changes).buttons.back).toMatchObject({
    single: none,
    double: none,
    long: none,
    appBindings: [],
  });
});

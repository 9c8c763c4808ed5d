import { findUnsupportedAction, planPreset } from '../../src/utils/plans/presets';
import { createConfig } from '../support/createConfig';

const listActions = ({ changes }) =>
  changes.map(({ buttonId, field, after }) => `${buttonId} ${field} ${after.actionType}`);

test('the music preset binds the long presses of the volume keys', () => {
  expect(listActions(planPreset(createConfig(), 'music', false))).toEqual([
    'volume_up long next_track',
    'volume_down long prev_track',
  ]);
});

test('a gesture that has a binding is a conflict, and is left alone', () => {
  const plan = planPreset(createConfig({ volume_down: { long: 'flashlight' } }), 'music', false);

  expect(plan.conflicts).toEqual([{ buttonId: 'volume_down', gesture: 'long' }]);
  expect(listActions(plan)).toEqual(['volume_up long next_track']);
});

test('shouldOverwrite replaces a conflicting binding', () => {
  const plan = planPreset(createConfig({ volume_down: { long: 'flashlight' } }), 'music', true);

  expect(listActions(plan)).toContain('volume_down long prev_track');
});

test('the flashlight preset takes the first free gesture', () => {
  const plan = planPreset(createConfig({ volume_down: { long: 'prev_track' } }), 'flashlight', false);

  expect(listActions(plan)).toEqual(['volume_up long flashlight']);
});

test('a preset that is already set up changes nothing', () => {
  const config = createConfig({ volume_up: { double: 'flashlight' } });

  expect(planPreset(config, 'flashlight', false)).toMatchObject({ changes: [], conflicts: [] });
});

test('a preset turns remapping on', () => {
  const { changes } = planPreset(createConfig({ settings: { mappingEnabled: false } }), 'flashlight', false);

  expect(changes).toContainEqual({ field: 'mappingEnabled', before: false, after: true });
});

test.each([
  [true, undefined],
  [false, 'flashlight'],
])('with hasFlash %p, the unsupported action of the flashlight preset is %p', (hasFlash, actionType) => {
  expect(findUnsupportedAction('flashlight', { hasFlash })).toBe(actionType);
});

test('a preset avoids a broken button', () => {
  const plan = planPreset(createConfig({ settings: { brokenButtonIds: ['volume_down'] } }), 'flashlight', false);

  expect(listActions(plan)).toEqual(['volume_up long flashlight']);
});

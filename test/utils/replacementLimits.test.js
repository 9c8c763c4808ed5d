import { getBinding } from '../../src/utils/configuration/targets';
import { createVolumeBinding } from '../../src/utils/configuration/bindings';
import { listLimitIds, listOverridingConditions } from '../../src/utils/plans/replacementLimits';
import { createConfig, createStateOverride } from '../support/createConfig';

const BROKEN = { isBroken: true };

/** Returns the arguments for a replacement on the long press of `buttonId`. */
function createArguments(buttonId, fields) {
  const config = createConfig(fields);
  const target = { buttonId, gesture: 'long' };
  return [config, [{ target, binding: getBinding(config, target) }]];
}

test.each([
  [
    'Volume Down on Volume Up',
    createArguments('volume_up', { volume_down: BROKEN, volume_up: { long: createVolumeBinding('down') } }),
    ['ringing', 'screenOffWithoutMusic', 'remappingOff'],
  ],
  [
    'Back on a volume key',
    createArguments('volume_up', { back: BROKEN, volume_up: { long: 'back' } }),
    ['ringing', 'excludedApps', 'screenOff', 'remappingOff'],
  ],
  [
    'Back on Recents',
    createArguments('recents', { back: BROKEN, recents: { long: 'back' } }),
    ['excludedApps', 'pinnedScreen', 'screenOff', 'remappingOff'],
  ],
  [
    'Power on a learned key, without the call pause',
    createArguments('key_side', { key_side: { long: 'screen_off' }, settings: { pauseOnCall: false } }),
    ['camera', 'excludedApps', 'screenOff', 'remappingOff'],
  ],
])('the replacement of %s has its own limits', (_, [config, assignments], expectedLimitIds) => {
  expect(listLimitIds(config, assignments)).toEqual(expectedLimitIds);
});

test('only an override that changes the gesture is a limit', () => {
  const overrides = [
    createStateOverride('call', { long: 'mic_mute' }),
    createStateOverride('lock_screen', { long: 'back' }),
    createStateOverride('media_playing', { double: 'next_track' }),
  ];

  const conditions = listOverridingConditions(
    ...createArguments('volume_up', { volume_up: { long: 'back', overrides } }),
  );

  expect(conditions).toEqual([{ type: 'call' }]);
});

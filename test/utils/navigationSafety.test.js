import { listLostNavigation } from '../../src/utils/plans/navigationSafety';
import { createConfig } from '../support/createConfig';

const OFF = { single: 'none', double: 'none', long: 'none' };

test.each([
  ['Back is disabled', { back: OFF }, ['back']],
  ['Home is disabled', { home: OFF }, ['home']],
  ['both are disabled', { back: OFF, home: OFF }, ['back', 'home']],
  ['a long press of Back still goes back', { back: { single: 'none' } }, []],
  ['a long press of Home only opens the assistant', { home: { single: 'none' } }, ['home']],
  ['a volume key goes back', { back: OFF, volume_down: { long: 'back' } }, []],
  ['only the headset goes back', { back: OFF, headset: { long: 'back' } }, ['back']],
  [
    'only an undetectable button goes back',
    { back: OFF, recents: { long: 'back' }, keyDetection: { recents: 'undetectable' } },
    ['back'],
  ],
  ['the system handles Back itself', { back: OFF, keyDetection: { back: 'undetectable' } }, []],
])('when %s, the lost navigation is as expected', (_, overrides, expectedActionTypes) => {
  expect(listLostNavigation(createConfig(), createConfig(overrides))).toEqual(expectedActionTypes);
});

test('removing the replacement of a disabled Back loses Back', () => {
  const config = createConfig({ back: OFF, volume_down: { long: 'back' } });

  expect(listLostNavigation(config, createConfig({ back: OFF }))).toEqual(['back']);
});

test('navigation that was already lost is not reported again', () => {
  const nextConfig = createConfig({ back: OFF, volume_up: { long: 'search' } });

  expect(listLostNavigation(createConfig({ back: OFF }), nextConfig)).toEqual([]);
});

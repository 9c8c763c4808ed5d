import { MAX_LABEL_LENGTH } from '../../src/utils/configuration/labels';
import { i18n } from '../../src/utils/text/i18n';
import { proposeKeyName } from '../../src/utils/text/keyNames';

const proposeName = (keyCode, deviceName, usedNames = []) =>
  proposeKeyName(i18n.t, { key: { keyCode }, deviceName }, usedNames);

test.each([
  [1015, null, 'Side key'],
  [27, null, 'Camera key'],
  [228, null, 'Push-to-talk key'],
  [0, null, 'Extra button'],
  [24, 'Selfie Shutter', 'Selfie Shutter: Volume Up'],
  [54, 'Keyboard', 'Keyboard: Z key'],
  [142, 'Keyboard', 'Keyboard: F12 key'],
  [99, 'Gamepad', 'Gamepad: X button'],
  [109, 'Gamepad', 'Gamepad: Select button'],
  [5000, 'Remote\u202e ', 'Remote'],
])('key code %i of device %j is proposed as "%s"', (keyCode, deviceName, name) => {
  expect(proposeName(keyCode, deviceName)).toBe(name);
});

test('a name in use gets the next free number', () => {
  expect(proposeName(0, null, ['Extra button', 'Extra button 2'])).toBe('Extra button 3');
});

test('a long device name leaves room for the name of the key', () => {
  const name = proposeName(24, 'x'.repeat(200));

  expect(name).toMatch(/: Volume Up$/);
  expect(name.length).toBeLessThanOrEqual(MAX_LABEL_LENGTH);
});

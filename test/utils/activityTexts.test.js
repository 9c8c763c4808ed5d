import { createTimeFormatter, describeOutcome } from '../../src/utils/text/activityTexts';
import { i18n } from '../../src/utils/text/i18n';

const formatTime = createTimeFormatter('en-GB', new Date(2026, 0, 10, 12));

test.each([
  [{ outcome: 'ran', actionType: 'flashlight' }, 'Ran: Flashlight'],
  [{ outcome: 'ran', actionType: 'volume', direction: 'down' }, 'Ran: Volume down'],
  [{ outcome: 'ran', actionType: 'default' }, 'Did its normal job'],
  [{ outcome: 'refused', actionType: 'screenshot' }, 'The phone refused “Screenshot”'],
  [
    { outcome: 'permission_missing', actionType: 'screen_off', permissionId: 'deviceAdmin' },
    '“Turn screen off” needs a permission: Device admin',
  ],
])('the outcome %j names its action', (entry, expectedText) => {
  expect(describeOutcome(i18n.t, entry)).toBe(expectedText);
});

test.each([
  [{ outcome: 'no_action', actionType: 'none' }, 'Set to do nothing'],
  [{ outcome: 'no_action', actionType: 'default' }, 'Ignored, because no music was playing'],
  [{ outcome: 'no_action', actionType: 'previous_app' }, 'There was no previous app to switch to'],
  [{ outcome: 'refused', actionType: 'default' }, 'The phone refused its normal job'],
  [{ outcome: 'not_installed', actionType: 'default' }, 'The app to open isn’t installed'],
  [{ outcome: 'refused', actionType: null }, 'Left to the phone: Android isn’t letting Rebutton change the volume'],
])('the outcome %j says why nothing ran', (entry, expectedText) => {
  expect(describeOutcome(i18n.t, entry)).toBe(expectedText);
});

test('a time of today has seconds and no date', () => {
  expect(formatTime(new Date(2026, 0, 10, 10, 5, 7).getTime())).toBe('10:05:07');
});

test('a time of another day has its date', () => {
  expect(formatTime(new Date(2026, 0, 9, 23, 5).getTime())).toBe('9 Jan, 23:05');
});

import { screen } from '@testing-library/react-native';
import { TouchableWithoutFeedback } from 'react-native';

import { openRoute, renderApp } from '../support/renderApp';
import { getButton, getHeading, getRadio, openTab, pressButtons, tapAt } from '../support/userActions';

const FINGER_Y = 500;
const getCheckbox = (name) => screen.getByRole('checkbox', { name });

/** Taps `element`, and 150 ms later the element that `getNextElement` finds at the same position. */
async function doubleTap(element, getNextElement) {
  await tapAt(element, FINGER_Y, 150);
  await tapAt(getNextElement(), FINGER_Y, 800);
}

async function openPreset() {
  await renderApp();
  await pressButtons('Quick flashlight');
}

async function openPicker() {
  await renderApp();
  await pressButtons('Volume Up', 'Long press');
}

describe('the second tap of a double tap', () => {
  test('on Undo does not apply the changes again', async () => {
    await openPreset();
    await pressButtons('Apply');

    await doubleTap(getButton('Undo'), () => getButton('Apply'));

    expect(getButton('Apply')).toBeOnTheScreen();
  });

  test('on Apply does not press Done', async () => {
    await openPreset();

    await doubleTap(getButton('Apply'), () => getButton('Done'));

    expect(getButton('Undo')).toBeOnTheScreen();
  });

  test('on Launch app chooses no app', async () => {
    await openPicker();

    await doubleTap(getRadio('Launch app'), () => getRadio('Maps'));

    expect(getHeading('Choose an app')).toBeOnTheScreen();
  });

  test('on Change volume chooses no direction', async () => {
    await openPicker();

    await doubleTap(getRadio('Change volume'), () => getRadio('Down'));

    expect(getRadio('Down')).not.toBeChecked();
  });

  test.each([
    ['confirm', () => getButton('Deactivate')],
    ['dismiss', () => screen.UNSAFE_getByType(TouchableWithoutFeedback)],
  ])('does not %s the dialog that the first tap opened', async (_, getDialogElement) => {
    await renderApp();
    await openTab('About');

    await doubleTap(getButton('Deactivate device admin'), getDialogElement);

    expect(getHeading('Deactivate device admin?')).toBeOnTheScreen();
  });

  test('toggles a checkbox back', async () => {
    await renderApp();
    await openRoute('ExcludedApps');

    await doubleTap(getCheckbox('Maps'), () => getCheckbox('Maps'));

    expect(getCheckbox('Maps')).not.toBeChecked();
  });
});

test.each([
  ['at another position', 150, FINGER_Y + 56],
  ['after the double-tap timeout', 400, FINGER_Y],
])('a tap %s counts', async (_, delayMs, pageY) => {
  await openPreset();
  await tapAt(getButton('Apply'), FINGER_Y, delayMs);

  await tapAt(getButton('Undo'), pageY, 800);

  expect(getButton('Apply')).toBeOnTheScreen();
});

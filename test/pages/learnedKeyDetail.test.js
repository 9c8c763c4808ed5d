import { fireEvent, screen } from '@testing-library/react-native';

import { createChord, createConfig, createStateOverride } from '../support/createConfig';
import { pressSystemBack, renderApp, renderRoute, runAndSettle } from '../support/renderApp';
import { getButton, getHeading, pressButtons } from '../support/userActions';

const CHORDS = [createChord(['key_side', 'volume_up'], 'screenshot')];

function openSideKey(fields = {}, chords = []) {
  return renderRoute('ButtonDetail', { buttonId: 'key_side' }, { config: createConfig({ key_side: fields, chords }) });
}

async function typeNewName(name) {
  await pressButtons('Rename');
  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Name'), name));
}

test.each([
  ['long', /Your phone still receives this button/],
  ['single', /Your phone no longer receives this button/],
])('with a %s binding, the page says %s', async (gesture, text) => {
  await openSideKey({ [gesture]: 'flashlight' });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a typing key of a keyboard is said to type on the lock screen', async () => {
  await openSideKey({ key: { keyCode: 66, deviceDescriptor: 'keyboard' } });

  expect(screen.getByText(/While the phone is locked, this key types as normal/)).toBeOnTheScreen();
});

test.each([
  ['default', 'mic_mute'],
  ['flashlight', 'default'],
])('with the single tap %s, and %s in calls, the page says that the delivery differs', async (single, callSingle) => {
  await openSideKey({ single, overrides: [createStateOverride('call', { single: callSingle })] });

  expect(screen.getByText(/receives this button only where Single tap is Default/)).toBeOnTheScreen();
});

test('a typing key of a keyboard is not said to work on the lock screen', async () => {
  await openSideKey({ key: { keyCode: 66, deviceDescriptor: 'keyboard' } });

  expect(screen.queryByText(/lock screen included/)).toBeNull();
});

test('a renamed key shows its new name', async () => {
  await openSideKey();
  await typeNewName('Orange key');

  await pressButtons('Save');

  expect(getHeading('Orange key')).toBeOnTheScreen();
});

test('a typed name is not lost without a question', async () => {
  await openSideKey();
  await typeNewName('Orange key');

  await pressSystemBack();

  expect(getButton('Discard')).toBeOnTheScreen();
});

test('the removal names the chords that go with the key', async () => {
  await openSideKey({}, CHORDS);

  await pressButtons('Remove this button');

  expect(screen.getByText(/and so is 1 combination with another button/)).toBeOnTheScreen();
});

test('a confirmed removal deletes the key and its chords', async () => {
  const { configStore } = await renderApp({ config: createConfig({ key_side: {}, chords: CHORDS }) });
  await pressButtons('Side key');

  await pressButtons('Remove this button', 'Remove');

  expect(configStore.getStoredConfig()).toEqual(createConfig());
  expect(getHeading('Buttons')).toBeOnTheScreen();
});

test('the page of a key that the stored settings no longer have says so', async () => {
  const { configStore } = await openSideKey();
  configStore.text = JSON.stringify(createConfig());

  await runAndSettle(() => configStore.emitChange());

  expect(getHeading('This button was removed')).toBeOnTheScreen();
});

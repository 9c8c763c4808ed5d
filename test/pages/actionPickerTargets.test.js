import { screen, within } from '@testing-library/react-native';

import { getBinding } from '../../src/utils/configuration/targets';
import { createChord, createConfig, createStateOverride } from '../support/createConfig';
import { openRoute, renderApp } from '../support/renderApp';
import { getButton, getRadio, pressElement, pressButtons, queryButton, typeQuery } from '../support/userActions';

const GENERAL_TARGET = { buttonId: 'volume_up', gesture: 'long' };
const CALL_TARGET = { ...GENERAL_TARGET, condition: { type: 'call' } };
const SCREEN_OFF_TARGET = { ...GENERAL_TARGET, condition: { type: 'screen_off' } };
const CHORD_TARGET = { buttonIds: ['volume_up', 'key_side'] };

/** Resolves to a function that returns the stored binding of a target. */
async function openPicker(target, configFields) {
  const { configStore } = await renderApp({ config: createConfig({ key_side: {}, ...configFields }) });
  await openRoute('ActionPicker', { target });
  return (storedTarget = target) => getBinding(configStore.getStoredConfig(), storedTarget);
}

describe.each([
  ['a triple tap of a learned key', { buttonId: 'key_side', gesture: 'triple' }, 'Side key · Now: Default'],
  ['a state override', SCREEN_OFF_TARGET, 'Volume Up · Screen off'],
  ['a chord', CHORD_TARGET, 'Volume Up + Side key'],
])('for %s', (_, target, subtitle) => {
  test('the header names the buttons', async () => {
    await openPicker(target);

    expect(screen.getByText(subtitle)).toBeOnTheScreen();
  });

  test('the choice is stored', async () => {
    const getStoredBinding = await openPicker(target);

    await pressElement(getRadio('Flashlight'));

    expect(getStoredBinding().actionType).toBe('flashlight');
  });
});

test('Default removes a chord', async () => {
  const chords = [createChord(CHORD_TARGET.buttonIds, 'flashlight')];
  const getStoredBinding = await openPicker(CHORD_TARGET, { chords });

  await pressElement(getRadio('Each button does its own job'));

  expect(getStoredBinding()).toBeUndefined();
});

test('As usual removes the binding of an override', async () => {
  const overrides = [createStateOverride('call', { long: 'mic_mute' })];
  const getStoredBinding = await openPicker(CALL_TARGET, { volume_up: { overrides } });

  await pressElement(getRadio('As usual'));

  expect(getStoredBinding()).toBeUndefined();
});

test('Screen off offers only the actions that need no screen', async () => {
  await openPicker(SCREEN_OFF_TARGET);

  const titles = screen.getAllByRole('radio').map((radio) => within(radio).getAllByText(/^\w/)[0].props.children);

  expect(titles).toEqual([
    'As usual',
    'Default',
    'No action',
    'Flashlight',
    'Silent or vibrate',
    'Turn on Do Not Disturb',
    'Do Not Disturb on or off',
    'Play or pause',
    'Next track',
    'Previous track',
    'Fast-forward',
    'Rewind',
    'Change volume',
    'Mute or unmute media',
  ]);
});

describe('Answer or end call', () => {
  test('says on a volume key that it can only end one', async () => {
    await openPicker(CALL_TARGET);

    expect(getRadio('Answer or end call')).toHaveTextContent(/can only end a call/);
  });

  test('is not offered outside During calls, and a search says where it is', async () => {
    await openPicker(GENERAL_TARGET);

    await typeQuery('answer');

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.getByText(/in “During calls”/)).toBeOnTheScreen();
  });
});

describe('the offer to set Mute microphone for calls', () => {
  test('stores it for calls only', async () => {
    const getStoredBinding = await openPicker(GENERAL_TARGET);

    await pressButtons('Set it for calls');

    expect([getStoredBinding(CALL_TARGET).actionType, getStoredBinding().actionType]).toEqual(['mic_mute', 'default']);
  });

  test('names the binding that it replaces', async () => {
    await openPicker(GENERAL_TARGET, { volume_up: { overrides: [createStateOverride('call', { long: 'home' })] } });

    expect(getButton('Set it for calls')).toHaveTextContent(/Replaces “Home”/);
  });

  test('is absent when remapping does not pause in calls', async () => {
    await openPicker(GENERAL_TARGET, { settings: { pauseOnCall: false } });

    expect(queryButton('Set it for calls')).toBeNull();
  });
});

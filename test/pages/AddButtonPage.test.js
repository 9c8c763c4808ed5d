import { fireEvent, screen, within } from '@testing-library/react-native';

import { TopBar } from '../../src/components/layout/TopBar';
import { KEY_LEARNING_TIMEOUT_MS } from '../../src/stores/useKeyLearning';
import { listLearnedKeyIds } from '../../src/utils/configuration/learnedKeys';
import { createConfig } from '../support/createConfig';
import {
  advanceTime,
  pauseApp,
  pressSystemBack,
  renderApp,
  resumeApp,
  runAndSettle,
  setWindow,
} from '../support/renderApp';
import { getButton, getHeading, pressButtons } from '../support/userActions';

const SIDE_KEY = { keyCode: 1015 };

async function openAddButton(options) {
  const services = await renderApp(options);
  await pressButtons('Add a button');
  return services;
}

async function learnKey(event, options) {
  const services = await openAddButton(options);
  await runAndSettle(() => services.remapService.emitLearnedKey(event));
  return services;
}

const typeName = (name) => runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Name'), name));

function listStoredKeys({ configStore }) {
  const config = configStore.getStoredConfig();
  return listLearnedKeyIds(config).map((buttonId) => config.buttons[buttonId]);
}

test('a pressed key is stored under its proposed name', async () => {
  const services = await learnKey({ key: SIDE_KEY });

  await pressButtons('Add button');

  expect(listStoredKeys(services)).toMatchObject([{ label: 'Side key', key: SIDE_KEY }]);
});

test('the page of the new button opens under the typed name', async () => {
  await learnKey({ key: SIDE_KEY });
  await typeName('  Orange key ');

  await pressButtons('Add button');

  expect(getHeading('Orange key')).toBeOnTheScreen();
});

test('Back from the page of the new button leads to its card', async () => {
  await learnKey({ key: SIDE_KEY });
  await pressButtons('Add button');

  await pressSystemBack();

  expect(getButton('Side key')).toHaveTextContent(/Not remapped/);
});

test.each([
  [' ', 'Enter a name.'],
  ['Volume Up', 'Another button has this name.'],
])('the name "%s" is refused with "%s"', async (name, error) => {
  const services = await learnKey({ key: SIDE_KEY });
  await typeName(name);

  await pressButtons('Add button');

  expect(screen.getByText(error)).toBeOnTheScreen();
  expect(listStoredKeys(services)).toEqual([]);
});

test('a failed save keeps the typed name', async () => {
  const { configStore } = await learnKey({ key: SIDE_KEY });
  await typeName('Orange key');
  configStore.failingMethods.add('save');

  await pressButtons('Add button');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Orange key');
});

test('a pending save cannot be abandoned for a different button', async () => {
  const { configStore } = await learnKey({ key: SIDE_KEY });
  configStore.saveGate.close();

  await pressButtons('Add button');

  expect(getButton('Use a different button')).toBeDisabled();
});

test('in landscape, Add button is in the top bar, which leaves room for the field above the keyboard', async () => {
  setWindow({ width: 844, height: 390 });

  await learnKey({ key: SIDE_KEY });

  expect(within(screen.UNSAFE_getByType(TopBar)).getByRole('button', { name: 'Add button' })).toBeOnTheScreen();
});

test('learning ends with the first key, so that a keyboard can type the name', async () => {
  const { remapService } = await learnKey({ key: SIDE_KEY });

  expect(remapService.isLearningKey).toBe(false);
});

test('a key that is a button already leads to that button', async () => {
  await learnKey({ key: SIDE_KEY, buttonId: 'key_side' }, { config: createConfig({ key_side: {} }) });

  await pressButtons('Open it');

  expect(getHeading('Side key')).toBeOnTheScreen();
});

test('a typing key of the phone is refused with the reason', async () => {
  await learnKey({ key: { keyCode: 8 }, isTypingKey: true });

  expect(screen.getByText(/needs it to enter a PIN or call an emergency number/)).toBeOnTheScreen();
});

test('the timeout ends learning', async () => {
  const { remapService } = await openAddButton();

  await advanceTime(KEY_LEARNING_TIMEOUT_MS);

  expect(screen.getByText('Nothing arrived')).toBeOnTheScreen();
  expect(remapService.isLearningKey).toBe(false);
});

test('after a pause, learning resumes only with "Try again"', async () => {
  const { remapService } = await openAddButton();
  await pauseApp();
  await resumeApp();
  expect(remapService.isLearningKey).toBe(false);

  await pressButtons('Try again');

  expect(remapService.isLearningKey).toBe(true);
});

test('without the service, nothing is learned', async () => {
  const { remapService } = await openAddButton({ status: { accessibility: 'stalled' } });

  expect(screen.getByText('It needs accessibility to see your button presses.')).toBeOnTheScreen();
  expect(remapService.isLearningKey).toBe(false);
});

test('a 51st key is refused', async () => {
  const buttons = Array.from({ length: 50 }, (_, index) => [`key_${index}`, { key: { keyCode: 2000 + index } }]);
  // The keys arrive after the page opened, because a virtualized list renders no late rows without a layout pass.
  const { configStore, remapService } = await openAddButton();
  configStore.text = JSON.stringify(createConfig(Object.fromEntries(buttons)));

  await runAndSettle(() => configStore.emitChange());

  expect(screen.getByText('You can add up to 50 buttons. Remove one first.')).toBeOnTheScreen();
  expect(remapService.isLearningKey).toBe(false);
});

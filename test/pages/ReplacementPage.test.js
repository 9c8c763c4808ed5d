import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { pressSystemBack, renderApp, renderRoute, runAndSettle } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getRadio,
  getSwitch,
  pressButtons,
  pressElement,
  pressTwice,
  queryButton,
} from '../support/userActions';

const BROKEN = { isBroken: true };
const FULL_BUTTON = { double: 'search', long: 'search' };

function openReplacement(brokenButtonId, fields, status) {
  return renderRoute('Replacement', { brokenButtonId }, { config: createConfig(fields), status });
}

const openReplacementOfBack = (fields, status) => openReplacement('back', fields, status);
const getStoredButtons = ({ configStore }) => configStore.getStoredConfig().buttons;

test('the proposal is shown before anything is stored', async () => {
  const { configStore } = await openReplacementOfBack();

  expect(screen.getByLabelText('Volume Down · Long press: from Default to Back')).toBeOnTheScreen();
  expect(configStore.savedTexts).toEqual([]);
});

test('the third tap from Buttons stores the replacement', async () => {
  const services = await renderApp();
  await pressButtons('Fix a broken button', 'Back');

  await pressButtons('Apply');

  expect(getStoredButtons(services).volume_down.long.actionType).toBe('back');
});

test('Undo removes the replacement', async () => {
  const services = await openReplacementOfBack();

  await pressButtons('Apply', 'Undo');

  expect(getStoredButtons(services).volume_down.long.actionType).toBe('default');
});

test('Done returns to Buttons, which shows the change', async () => {
  await renderApp();
  await pressButtons('Fix a broken button', 'Back');

  await pressButtons('Apply', 'Done');

  expect(getButton('Volume Down')).toHaveTextContent(/Long: Back/);
});

test('another free gesture can be chosen', async () => {
  await openReplacementOfBack();

  await pressElement(getRadio('Double-tap Volume Up'));

  expect(screen.getByText('Double-tap Volume Up to go back')).toBeOnTheScreen();
});

test('a button that presses itself is turned off', async () => {
  const services = await openReplacementOfBack();
  const none = { actionType: 'none' };

  await pressElement(getSwitch('It presses itself'));
  await pressButtons('Apply');

  expect(getStoredButtons(services).back).toMatchObject({ single: none, double: none, long: none });
});

test('a button that was disabled by hand is shown as turned off', async () => {
  await openReplacementOfBack({ back: { single: 'none', long: 'none' } });

  expect(getSwitch('It presses itself')).toBeChecked();
});

test.each([
  ['switch', () => getSwitch('It presses itself')],
  ['choice of gesture', () => getRadio('Hold Volume Up')],
])('the %s is disabled during a slow save, which would drop it', async (_, getOption) => {
  const { configStore } = await openReplacementOfBack();
  configStore.saveGate.close();

  await pressButtons('Apply');

  expect(getOption()).toBeDisabled();
});

test('an undetectable button cannot be turned off', async () => {
  await openReplacementOfBack({ keyDetection: { back: 'undetectable' } });

  expect(getSwitch('It presses itself')).toBeDisabled();
});

test.each([
  ['a replacement exists', { volume_up: { long: 'back' } }],
  ['no gesture is free', { volume_up: FULL_BUTTON, volume_down: FULL_BUTTON }],
])('the broken mark is saved when %s', async (_, fields) => {
  const services = await openReplacementOfBack(fields);

  await pressButtons('Apply');

  expect(getStoredButtons(services).back.isBroken).toBe(true);
});

test('a finished repair has nothing to apply', async () => {
  await openReplacementOfBack({ back: { ...BROKEN, single: 'none', long: 'none' }, volume_up: { long: 'back' } });

  expect(queryButton('Apply')).toBeNull();
});

test('with no free gesture, the page links to the working buttons', async () => {
  await openReplacementOfBack({ volume_up: FULL_BUTTON, volume_down: FULL_BUTTON });

  await pressButtons('Change Volume Up');

  expect(getHeading('Volume Up')).toBeOnTheScreen();
});

test('disabling the key that carries Back moves Back without a warning', async () => {
  const services = await openReplacement('volume_down', { back: BROKEN, volume_down: { long: 'back' } });
  await pressElement(getSwitch('It presses itself'));

  await pressButtons('Apply');

  expect(getStoredButtons(services).volume_up.double.actionType).toBe('back');
});

test('a carried job that finds no gesture is named', async () => {
  await openReplacement('volume_down', {
    home: BROKEN,
    volume_down: { long: 'home' },
    volume_up: { double: 'search' },
  });

  expect(screen.getByText('No gesture is free for these actions')).toBeOnTheScreen();
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

describe('with both volume keys broken', () => {
  const openSecondVolumeKey = () => openReplacement('volume_down', { volume_up: BROKEN });

  test('the page links to no broken key', async () => {
    await openSecondVolumeKey();

    expect(queryButton(/^Change /)).toBeNull();
  });

  test('a navigation button takes over once it is checked', async () => {
    const { remapService } = await openSecondVolumeKey();
    await pressButtons('Check Recents');
    await runAndSettle(() => remapService.emitKeyDown('recents'));

    await pressButtons('Continue');

    expect(screen.getByText('Hold Recents to lower the volume')).toBeOnTheScreen();
  });
});

test('trying the new Back gesture keeps Undo', async () => {
  await renderApp();
  await pressButtons('Fix a broken button', 'Back', 'Apply');

  await pressSystemBack();

  expect(getButton('Undo')).toBeOnTheScreen();
});

describe('after the tile has turned remapping off', () => {
  async function applyAndTurnOff() {
    const services = await openReplacementOfBack();
    await pressButtons('Apply');
    services.configStore.writeFromTile(false);
    await runAndSettle(() => services.configStore.emitChange());
    return services;
  }

  test('the page does not say "All set"', async () => {
    await applyAndTurnOff();

    expect(screen.queryByText(/All set/)).toBeNull();
  });

  test('one press turns it on again', async () => {
    await applyAndTurnOff();

    await pressButtons('Turn on');

    expect(screen.getByText(/All set/)).toBeOnTheScreen();
  });
});

test('without the service, the result says when it will work', async () => {
  await openReplacementOfBack({}, { accessibility: 'stalled' });

  await pressButtons('Apply');

  expect(screen.getByText('Saved. It works as soon as Rebutton is running.')).toBeOnTheScreen();
});

test('for a dead Volume Up, the page says that a hold takes one step', async () => {
  await openReplacement('volume_up');

  expect(screen.getByText(/by one step and shows the volume slider/)).toBeOnTheScreen();
});

test('a volume key that carries two repairs is said once to take no photos', async () => {
  await openReplacement('volume_down', { back: BROKEN, volume_down: { long: 'back' } });

  expect(screen.getAllByText('In the camera, Volume Up no longer takes photos.')).toHaveLength(1);
});

test('a double tap on a volume key comes with its drawback', async () => {
  await openReplacement('volume_down', { volume_up: { long: 'search' } });

  expect(screen.getByText(/Two quick taps on Volume Up no longer change the volume/)).toBeOnTheScreen();
});

test('a learned key is proposed under its name', async () => {
  await openReplacementOfBack({ key_side: {} });

  expect(screen.getByText('Tap Side key to go back')).toBeOnTheScreen();
});

test('the result says where the replacement does not work', async () => {
  await openReplacementOfBack();

  await pressButtons('Apply');

  expect(screen.getByText('While a call rings or an alarm sounds')).toBeOnTheScreen();
});

describe('for Power', () => {
  test('the page says that Rebutton cannot wake the screen', async () => {
    await renderApp();
    await pressButtons('Fix a broken button', 'Power');

    expect(screen.getByText(/your phone’s own tap to wake or lift to wake/)).toBeOnTheScreen();
  });

  test('the result says that its bindings pause', async () => {
    await openReplacement('power');

    await pressButtons('Apply');

    expect(screen.getByText('In the camera')).toBeOnTheScreen();
  });

  test('the result offers the missing permission', async () => {
    const { permissionService } = await openReplacement('power', {}, { deviceAdmin: false });

    await pressButtons('Apply', /Needs device admin/);

    expect(permissionService.openedScreenIds).toEqual(['deviceAdmin']);
  });
});

test('a failed save offers Apply again', async () => {
  const { configStore } = await openReplacementOfBack();
  configStore.failingMethods.add('save');

  await pressButtons('Apply');

  expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  expect(getButton('Apply')).toBeEnabled();
});

test('a double press on Navigate up goes back one page', async () => {
  await renderApp();
  await pressButtons('Fix a broken button', 'Back');

  await pressTwice(getButton('Navigate up'));

  expect(screen.getByText('Which button is broken?')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createAppLaunchBinding } from '../../src/utils/configuration/bindings';
import { createAppOverride, createChord, createConfig, createStateOverride } from '../support/createConfig';
import { pressSystemBack, renderApp, renderRoute, runAndSettle } from '../support/renderApp';
import { MAPS, MUSIC } from '../support/sampleApps';
import {
  getButton,
  getHeading,
  getRadio,
  getSwitch,
  pressButtons,
  pressElement,
  queryButton,
  queryHeading,
} from '../support/userActions';

const CUSTOM_CONFIG = createConfig({
  volume_up: {
    double: 'next_track',
    triple: 'prev_track',
    debounceMs: 40,
    overrides: [createAppOverride(MUSIC), createStateOverride('call', { long: 'mic_mute' })],
  },
  chords: [createChord(['volume_up', 'volume_down'], 'flashlight')],
});
const FLASHLIGHT_BUTTON = { long: 'flashlight' };
const DETECTED_BACK = { back: 'detected' };

const getStrengthSlider = () => screen.getByLabelText('Filter strength');

function openBack(back, keyDetection = DETECTED_BACK) {
  return renderRoute('ButtonDetail', { buttonId: 'back' }, { config: createConfig({ back, keyDetection }) });
}

function openVolumeUp(options) {
  return renderRoute('ButtonDetail', { buttonId: 'volume_up' }, options);
}

test('a button that is not remapped has four Default rows', async () => {
  await openVolumeUp();

  expect(screen.getAllByRole('button', { name: 'Default' })).toHaveLength(4);
});

test('a double-tap binding shows with the wait that it causes', async () => {
  await openVolumeUp({ config: CUSTOM_CONFIG });

  expect(getButton('Double tap')).toHaveTextContent(/Next track/);
  expect(screen.getByText(/A single tap waits 300 ms/)).toBeOnTheScreen();
});

test('a binding to an uninstalled app is marked', async () => {
  await openVolumeUp({ config: createConfig({ volume_up: { long: createAppLaunchBinding(MAPS) } }), apps: [] });

  expect(getButton('Long press')).toHaveTextContent(/Maps.*App not installed/);
});

test('the worn button filter stores a debounce of 40 ms', async () => {
  const { configStore } = await openVolumeUp();

  await pressElement(getSwitch('Worn button filter'));

  expect(configStore.getStoredConfig().buttons.volume_up.debounceMs).toBe(40);
});

test('a confirmed reset clears the gestures, the filter and the overrides', async () => {
  const { configStore } = await openVolumeUp({ config: CUSTOM_CONFIG });

  await pressButtons('Reset to default', 'Reset');

  expect(configStore.getStoredConfig().buttons.volume_up).toEqual({
    ...createConfig().buttons.volume_up,
    updatedAt: expect.any(Number),
  });
});

test('system Back closes the reset dialog, and keeps the page and its bindings', async () => {
  const { configStore } = await renderApp({ config: CUSTOM_CONFIG });
  await pressButtons('Volume Up', 'Reset to default');
  expect(getHeading('Reset Volume Up?')).toBeOnTheScreen();

  await pressSystemBack();

  expect(queryHeading('Reset Volume Up?')).toBeNull();
  expect(getHeading('Volume Up')).toBeOnTheScreen();
  expect(configStore.savedTexts).toEqual([]);
});

test('an undetectable button cannot be edited, but can be checked again and reset', async () => {
  await renderApp({ config: createConfig({ keyDetection: { home: 'undetectable' } }) });

  await pressButtons('Home');

  expect(getButton('Single tap')).toBeDisabled();
  expect(getButton('Check again')).toBeEnabled();
  expect(getButton('Reset to default')).toBeEnabled();
});

test('the headset page states the limit to wired headsets', async () => {
  await renderApp();

  await pressButtons('Headset');

  expect(screen.getByText(/Wired and USB headsets only/)).toBeOnTheScreen();
});

test('a confirmed reset removes the chords of the button', async () => {
  const { configStore } = await openVolumeUp({ config: CUSTOM_CONFIG });

  await pressButtons('Reset to default', 'Reset');

  expect(configStore.getStoredConfig().chords).toEqual([]);
});

test('a triple tap that is chosen shows the wait of the double tap', async () => {
  await openVolumeUp();
  await pressButtons('Triple tap');

  await pressElement(getRadio('Previous track'));

  expect(screen.getByText('A double tap waits 300 ms to see if a third tap follows.')).toBeOnTheScreen();
});

describe('the headline', () => {
  test.each([
    ['Hold for Flashlight', { config: createConfig({ volume_up: FLASHLIGHT_BUTTON }) }],
    [
      'Rebutton isn’t running, so your actions don’t work.',
      { config: createConfig({ volume_up: FLASHLIGHT_BUTTON }), status: { accessibility: 'stalled' } },
    ],
    [
      'Remapping is off, so your actions don’t work.',
      { config: createConfig({ volume_up: FLASHLIGHT_BUTTON, settings: { mappingEnabled: false } }) },
    ],
    ['“Maps” can’t run.', { config: createConfig({ volume_up: { double: createAppLaunchBinding(MAPS) } }), apps: [] }],
    [
      '“Turn screen off” can’t run.',
      { config: createConfig({ volume_up: { long: 'screen_off' } }), status: { deviceAdmin: false } },
    ],
    [
      'Volume Up is marked as broken, so Rebutton ignores it. None of its actions run.',
      {
        config: createConfig({
          volume_up: { single: 'none', long: 'none', isBroken: true, overrides: [createAppOverride(MUSIC)] },
        }),
      },
    ],
  ])('says "%s"', async (text, options) => {
    await openVolumeUp(options);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('turns remapping back on', async () => {
    await openVolumeUp({ config: createConfig({ volume_up: FLASHLIGHT_BUTTON, settings: { mappingEnabled: false } }) });

    await pressButtons('Turn it on');

    expect(screen.getByText('Hold for Flashlight')).toBeOnTheScreen();
  });

  test('leads to the check of a bound button that was never checked', async () => {
    const { remapService } = await openBack(FLASHLIGHT_BUTTON, { back: 'unknown' });

    await pressButtons('Check now');

    expect(remapService.keyDetectionButtonId).toBe('back');
  });
});

describe('a red row', () => {
  test('requests its missing permission', async () => {
    const config = createConfig({ volume_up: { long: 'screen_off' } });
    const { permissionService } = await openVolumeUp({ config, status: { deviceAdmin: false } });

    await pressButtons('Allow (Needs device admin)');

    expect(permissionService.openedScreenIds).toEqual(['deviceAdmin']);
  });

  test('replaces the binding of an uninstalled app', async () => {
    const config = createConfig({ volume_up: { long: createAppLaunchBinding(MAPS) } });
    const { configStore } = await openVolumeUp({ config, apps: [] });

    await pressButtons('Change (App not installed)');
    await pressElement(getRadio('Flashlight'));

    expect(configStore.getStoredConfig().buttons.volume_up.long.actionType).toBe('flashlight');
  });

  test.each([
    ['Different in some apps', createAppOverride(MUSIC, { long: 'screen_off' })],
    ['Different at some times', createStateOverride('call', { long: 'screen_off' })],
  ])('names the problem of an override under "%s"', async (name, override) => {
    await openVolumeUp({
      config: createConfig({ volume_up: { overrides: [override] } }),
      status: { deviceAdmin: false },
    });

    expect(getButton(name)).toHaveTextContent(/Turn screen off: Needs device admin/);
    expect(getButton('Allow (Turn screen off: Needs device admin)')).toBeOnTheScreen();
  });
});

describe('the broken mark', () => {
  const config = createConfig({ volume_up: { isBroken: true } });

  test('shows instead of "Works as normal"', async () => {
    await openVolumeUp({ config });

    expect(screen.getByText('Marked as broken')).toBeOnTheScreen();
    expect(screen.queryByText('Works as normal')).toBeNull();
  });

  test('can be cleared', async () => {
    const { configStore } = await openVolumeUp({ config });

    await pressButtons('Clear mark');

    expect(configStore.getStoredConfig().buttons.volume_up.isBroken).toBe(false);
  });
});

describe('an undetectable button', () => {
  test('names on-screen navigation as the usual cause', async () => {
    await openBack({}, { back: 'undetectable' });

    expect(screen.getByText(/The usual cause is on-screen navigation/)).toBeOnTheScreen();
  });

  test('links to the guide', async () => {
    await openBack({}, { back: 'undetectable' });

    await pressButtons('Give its job to another button');

    expect(getHeading('Fix a broken button')).toBeOnTheScreen();
  });
});

describe('the filter strength', () => {
  test('is stored when the slider is released', async () => {
    const { configStore } = await openVolumeUp({ config: CUSTOM_CONFIG });

    await runAndSettle(() => fireEvent(getStrengthSlider(), 'slidingComplete', 80));

    expect(configStore.getStoredConfig().buttons.volume_up.debounceMs).toBe(80);
  });

  test.each([
    ['Volume Up', 100],
    ['Headset', 500],
  ])('of %s ranges from 20 to %i ms', async (name, maximumValue) => {
    await renderApp({ config: createConfig({ volume_up: { debounceMs: 40 }, headset: { debounceMs: 40 } }) });

    await pressButtons(name);

    expect(getStrengthSlider().props).toMatchObject({ minimumValue: 20, maximumValue });
  });
});

describe('the slow press', () => {
  test('is said to keep its job when only the single tap of Back is changed', async () => {
    await openBack({ single: 'flashlight' });

    expect(screen.getByText('A slow press still goes back')).toBeOnTheScreen();
  });

  test('takes the action of the single tap in one tap', async () => {
    const config = createConfig({
      back: { single: 'flashlight' },
      volume_up: { long: 'back' },
      keyDetection: DETECTED_BACK,
    });
    const { configStore } = await renderApp({ config });

    await pressButtons('Tap: Flashlight · Double: Default · Long: Default', 'Use for long press');

    expect(configStore.getStoredConfig().buttons.back.long.actionType).toBe('flashlight');
  });

  test('is not mentioned for a volume key', async () => {
    await openVolumeUp({ config: createConfig({ volume_up: { single: 'flashlight' } }) });

    expect(queryButton('Use for long press')).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import { createAppLaunchBinding, createVolumeBinding } from '../../src/utils/configuration/bindings';
import { createAppOverride, createChord, createConfig, createStateOverride } from '../support/createConfig';
import { pauseApp, pressSystemBack, renderApp, resumeApp, runAndSettle } from '../support/renderApp';
import { APPS, MAPS, MUSIC } from '../support/sampleApps';
import {
  getButton,
  getHeading,
  getRadio,
  getSwitch,
  pressElement,
  pressButtons,
  pressTwice,
  queryButton,
} from '../support/userActions';

const VOLUME_CHORD = createChord(['volume_up', 'volume_down'], 'flashlight');

test('with nothing remapped, six cards have the badge and the guide is offered', async () => {
  await renderApp();

  expect(screen.getAllByText('Not remapped')).toHaveLength(6);
  expect(getButton('Fix a broken button')).toBeOnTheScreen();
});

test('a remapped card has its summary and no badge', async () => {
  await renderApp({ config: createConfig({ volume_up: { double: 'flashlight', long: 'none' } }) });

  expect(getButton('Volume Up')).toHaveTextContent(/Tap: Default · Double: Flashlight · Long: Off/);
  expect(getButton('Volume Up')).not.toHaveTextContent(/Not remapped/);
});

test.each([
  [
    'Needs device admin',
    'Back',
    { config: createConfig({ back: { long: 'screen_off' } }), status: { deviceAdmin: false } },
  ],
  ['No flashlight', 'Back', { config: createConfig({ back: { long: 'flashlight' } }), status: { hasFlash: false } }],
  ['Not detectable on this device', 'Home', { config: createConfig({ keyDetection: { home: 'undetectable' } }) }],
  ['Connect a headset to test', 'Headset', { status: { isHeadsetConnected: false } }],
  ['Different in 1 app', 'Back', { config: createConfig({ back: { overrides: [createAppOverride(MUSIC)] } }) }],
  [
    'Not checked yet',
    'Back',
    { config: createConfig({ back: { long: 'flashlight' } }), status: { accessibility: 'stalled' } },
  ],
  [
    'Also: triple tap, screen off, 2 apps',
    'Volume Up',
    {
      config: createConfig({
        volume_up: {
          triple: 'search',
          overrides: [
            createAppOverride(MUSIC),
            createAppOverride(MAPS),
            createStateOverride('screen_off', { long: 'next_track' }),
          ],
        },
      }),
    },
  ],
  [
    'Needs device admin',
    'Side key',
    {
      config: createConfig({ key_side: { overrides: [createStateOverride('call', { triple: 'screen_off' })] } }),
      status: { deviceAdmin: false },
    },
  ],
  [
    'No flashlight',
    'Volume Up + Volume Down',
    { config: createConfig({ chords: [VOLUME_CHORD] }), status: { hasFlash: false } },
  ],
  [
    'One of these buttons can’t be used',
    'Volume Up + Volume Down',
    { config: createConfig({ chords: [VOLUME_CHORD], volume_down: { single: 'none', long: 'none', isBroken: true } }) },
  ],
  ['Also: with another button', 'Volume Down', { config: createConfig({ chords: [VOLUME_CHORD] }) }],
])('"%s" shows on the %s card', async (text, name, options) => {
  await renderApp(options);

  expect(getButton(name)).toHaveTextContent(text, { exact: false });
});

test('the invalid mark follows an uninstall and a reinstall', async () => {
  const { packageService } = await renderApp({
    config: createConfig({ back: { long: createAppLaunchBinding(MAPS) } }),
  });

  await runAndSettle(() => packageService.emitApps([MUSIC]));
  expect(getButton('Back')).toHaveTextContent(/App not installed/);

  await runAndSettle(() => packageService.emitApps(APPS));
  expect(getButton('Back')).not.toHaveTextContent(/App not installed/);
});

test('the banner of a stopped service opens the permissions page', async () => {
  const { permissionService } = await renderApp();
  await runAndSettle(() => permissionService.emitStatus({ accessibility: 'stalled' }));

  await pressButtons(/Android stopped it/);

  expect(getHeading('Permissions')).toBeOnTheScreen();
});

describe('the master switch', () => {
  test('stores its state', async () => {
    const { configStore } = await renderApp();

    await pressElement(getSwitch('Remapping'));

    expect(screen.getByText('Remapping is off')).toBeOnTheScreen();
    expect(configStore.getStoredConfig().settings.mappingEnabled).toBe(false);
  });

  test('returns to the stored state when the save fails', async () => {
    const { configStore } = await renderApp();
    configStore.failingMethods.add('save');

    await pressElement(getSwitch('Remapping'));

    expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
    expect(getSwitch('Remapping')).toBeChecked();
  });

  test('warns before it takes away the replacement of a broken button', async () => {
    await renderApp({
      config: createConfig({ volume_down: { isBroken: true }, volume_up: { long: createVolumeBinding('down') } }),
    });

    await pressElement(getSwitch('Remapping'));

    expect(getButton('Cancel')).toBeOnTheScreen();
  });

  test('counts learned keys, and no undetectable button', async () => {
    const bindings = { long: 'flashlight' };

    await renderApp({
      config: createConfig({ key_side: bindings, home: bindings, keyDetection: { home: 'undetectable' } }),
    });

    expect(screen.getByText('1 of 7 buttons remapped')).toBeOnTheScreen();
  });

  test('shows a tile change on resume', async () => {
    const { configStore } = await renderApp();
    await pauseApp();
    configStore.writeFromTile(false);

    await resumeApp();

    expect(getSwitch('Remapping')).not.toBeChecked();
  });
});

test('a double press on a card opens one page', async () => {
  await renderApp();
  await pressTwice(getButton('Volume Up'));

  await pressSystemBack();

  expect(getHeading('Buttons')).toBeOnTheScreen();
});

test('changing one binding re-renders one card', async () => {
  // Every render of a card creates new elements, so a summary with the same props object was not rendered again.
  const listSummaryProps = () =>
    screen.getAllByText(/^Tap: |^Volume Down \+ Side key$/, { includeHiddenElements: true }).map((text) => text.props);
  await renderApp({
    config: createConfig({ key_side: {}, chords: [createChord(['volume_down', 'key_side'], 'home')] }),
  });
  await pressButtons('Volume Down', 'Long press');
  const previousProps = listSummaryProps();

  await pressElement(getRadio('Flashlight'));

  const renderedFlags = listSummaryProps().map((props, index) => props !== previousProps[index]);
  expect(renderedFlags).toEqual([false, true, false, false, false, false, false, false]);
});

test('a button with only the filter counts as remapped', async () => {
  await renderApp({ config: createConfig({ volume_up: { debounceMs: 40 } }) });

  expect(getButton('Volume Up')).not.toHaveTextContent(/Not remapped/);
});

test('the check of a bound button is offered once the service runs', async () => {
  const config = createConfig({ back: { long: 'flashlight' } });
  const { permissionService, remapService } = await renderApp({ config, status: { accessibility: 'stalled' } });
  expect(queryButton('Does Back reach Rebutton?')).toBeNull();

  await runAndSettle(() => permissionService.emitStatus({ accessibility: 'running' }));
  await pressButtons('Does Back reach Rebutton?');

  expect(remapService.keyDetectionButtonId).toBe('back');
});

test('of 50 learned keys and 100 chords, only the first 10 cards are rendered at the start', async () => {
  const buttonIds = Array.from({ length: 50 }, (_, index) => `key_${index}`);
  const buttons = buttonIds.map((buttonId, index) => [
    buttonId,
    { label: `Key ${index}`, key: { keyCode: 2000 + index } },
  ]);
  const chords = buttonIds.flatMap((buttonId) =>
    ['volume_up', 'headset'].map((id) => createChord([buttonId, id], 'home')),
  );

  await renderApp({ config: createConfig({ ...Object.fromEntries(buttons), chords }) });

  expect(screen.getAllByText(/^Key \d/)).toHaveLength(10);
});

import { screen } from '@testing-library/react-native';

import { createChord, createConfig } from '../support/createConfig';
import { renderApp } from '../support/renderApp';
import { getButton, getHeading, getRadio, pressElement, pressButtons } from '../support/userActions';

const VOLUME_CHORD = createChord(['volume_up', 'volume_down'], 'flashlight');
const CONFIG = createConfig({ chords: [VOLUME_CHORD] });

const getCheckbox = (name) => screen.getByRole('checkbox', { name });

async function pickButtons(names, options) {
  const services = await renderApp(options);
  await pressButtons('Two buttons together');
  for (const name of names) await pressElement(getCheckbox(name));
  return services;
}

describe('a new chord', () => {
  test('is stored with its two buttons and its action', async () => {
    const { configStore } = await pickButtons(['Volume Up', 'Side key'], { config: createConfig({ key_side: {} }) });

    await pressButtons('Choose action');
    await pressElement(getRadio('Flashlight'));

    expect(configStore.getStoredConfig().chords).toEqual([createChord(['volume_up', 'key_side'], 'flashlight')]);
  });

  test('needs two buttons', async () => {
    await pickButtons(['Volume Up']);

    expect(getButton('Choose action')).toBeDisabled();
  });

  test('drops the earliest button when a third is picked', async () => {
    await pickButtons(['Volume Up', 'Volume Down', 'Headset']);

    expect(screen.getByText('Press Volume Down and Headset together')).toBeOnTheScreen();
  });

  test('of the volume keys names the accessibility shortcut', async () => {
    await pickButtons(['Volume Down', 'Volume Up']);

    expect(screen.getByText(/accessibility shortcut can take this combination/)).toBeOnTheScreen();
  });

  test('that exists already shows its action', async () => {
    await pickButtons(['Volume Down', 'Volume Up'], { config: CONFIG });

    expect(screen.getByText('These two are set to “Flashlight”.')).toBeOnTheScreen();
  });

  test('cannot include an undetectable button', async () => {
    await pickButtons([], { config: createConfig({ keyDetection: { home: 'undetectable' } }) });

    expect(getCheckbox('Home')).toBeDisabled();
  });
});

test('a chord can be removed', async () => {
  const { configStore } = await renderApp({ config: CONFIG });

  await pressButtons('Volume Up + Volume Down', 'Remove this combination', 'Remove');

  expect(configStore.getStoredConfig().chords).toEqual([]);
  expect(getHeading('Buttons')).toBeOnTheScreen();
});

test('a chord with a missing permission requests it', async () => {
  const config = createConfig({ chords: [createChord(VOLUME_CHORD.buttonIds, 'screen_off')] });
  const { permissionService } = await renderApp({ config, status: { deviceAdmin: false } });

  await pressButtons('Volume Up + Volume Down', 'Allow (Needs device admin)');

  expect(permissionService.openedScreenIds).toEqual(['deviceAdmin']);
});

test('the headline names a suppressed button of the chord', async () => {
  const volumeDown = { single: 'none', long: 'none', isBroken: true };
  await renderApp({ config: createConfig({ chords: [VOLUME_CHORD], volume_down: volumeDown }) });

  await pressButtons('Volume Up + Volume Down');

  expect(screen.getByText(/Volume Down is marked as broken/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../support/createFakeServices';
import { createGate } from '../support/fakes/createGate';
import { openRoute, pressSystemBack, renderAppWith, runAndSettle } from '../support/renderApp';
import { ROUTE_PROVIDER, ROUTE_SHORTCUT } from '../support/sampleApps';
import { getButton, getHeading, getRadio, pressElement, pressButtons, pressTwice } from '../support/userActions';

async function openChooser(services = createFakeServices()) {
  await renderAppWith(services);
  await openRoute('ShortcutChooser', { target: { buttonId: 'volume_up', gesture: 'long' } });
  return services;
}

async function openChooserFromButtonPage(services = createFakeServices()) {
  await renderAppWith(services);
  await pressButtons('Volume Up', 'Long press');
  await pressElement(getRadio('Launch shortcut'));
  return services;
}

test('a placeholder shows until the shortcuts arrive', async () => {
  const services = createFakeServices();
  services.packageService.listGate.close();
  await openChooser(services);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  await runAndSettle(services.packageService.listGate.open);

  expect(getButton('Directions')).toHaveTextContent(/Maps/);
});

test('an empty list says so', async () => {
  await openChooser(createFakeServices({ providers: [] }));

  expect(getHeading('No shortcuts available')).toBeOnTheScreen();
});

test('choosing a shortcut stores its intent', async () => {
  const { packageService, configStore } = await openChooserFromButtonPage();
  packageService.shortcutResult = { ok: true, shortcut: ROUTE_SHORTCUT };

  await pressButtons('Directions');

  expect(configStore.getStoredConfig().buttons.volume_up.long.shortcut).toEqual(ROUTE_SHORTCUT);
  expect(getButton('Long press')).toHaveTextContent(/Way home/);
});

test.each([
  ['canceled', /No shortcut was chosen/],
  ['empty', /Maps didn’t return a shortcut/],
  ['unsupported', /can’t open this shortcut from Maps/],
])('the result %s is explained and stores nothing', async (reason, message) => {
  const { packageService, configStore } = await openChooser();
  packageService.shortcutResult = { ok: false, reason };

  await pressButtons('Directions');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(configStore.savedTexts).toEqual([]);
});

test('a double press opens the provider once', async () => {
  const { packageService } = await openChooser();

  await pressTwice(getButton('Directions'));

  expect(packageService.requestedProviderIds).toEqual([ROUTE_PROVIDER.providerId]);
});

describe('while the app has not answered', () => {
  async function requestShortcut() {
    const services = await openChooserFromButtonPage();
    const gate = createGate();
    gate.close();
    services.packageService.shortcutResult = gate.waitUntilOpen().then(() => ({ ok: true, shortcut: ROUTE_SHORTCUT }));
    await pressButtons('Directions');
    return { ...services, deliverShortcut: gate.open };
  }

  test('its row shows progress', async () => {
    await requestShortcut();

    expect(getButton('Directions')).toHaveTextContent(/Waiting for Maps/);
  });

  test('a choice made after leaving the chooser outlasts the late shortcut', async () => {
    const { configStore, deliverShortcut } = await requestShortcut();
    await pressSystemBack();
    await pressButtons('Long press');
    await pressElement(getRadio('Flashlight'));

    await runAndSettle(deliverShortcut);

    expect(configStore.getStoredConfig().buttons.volume_up.long.actionType).toBe('flashlight');
  });
});

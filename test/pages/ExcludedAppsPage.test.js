import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { openRoute, pressSystemBack, renderApp, runAndSettle } from '../support/renderApp';
import { MAPS, MUSIC } from '../support/sampleApps';
import { getButton, getHeading, openTab, pressElement, pressButtons, typeQuery } from '../support/userActions';

const getCheckbox = (name) => screen.getByRole('checkbox', { name });

async function openExcludedApps(excludedPackages = []) {
  const services = await renderApp({ config: createConfig({ settings: { excludedPackages } }) });
  await openRoute('ExcludedApps');
  return services;
}

async function openExcludedAppsFromAdvanced(excludedPackages = []) {
  const services = await renderApp({ config: createConfig({ settings: { excludedPackages } }) });
  await openTab('Advanced');
  await pressButtons('Excluded apps');
  return services;
}

test('Done stores the apps that were selected across searches', async () => {
  const { configStore } = await openExcludedAppsFromAdvanced();
  await pressElement(getCheckbox('Maps'));
  await typeQuery('mus');
  await pressElement(getCheckbox('Music'));

  await pressButtons('Done · 2 apps');

  expect(configStore.getStoredConfig().settings.excludedPackages).toEqual([MAPS.packageName, MUSIC.packageName]);
  expect(getHeading('Advanced')).toBeOnTheScreen();
});

test('with a broken button, the page says which repairs apply in an excluded app', async () => {
  await renderApp({ config: createConfig({ volume_down: { isBroken: true } }) });

  await openRoute('ExcludedApps');

  expect(screen.getByText(/a broken button that you turned off stays off/)).toBeOnTheScreen();
});

test('excluding an app in which no Back would remain asks first', async () => {
  await renderApp({ config: createConfig({ back: { isBroken: true }, volume_down: { long: 'back' } }) });
  await openRoute('ExcludedApps');
  await pressElement(getCheckbox('Maps'));

  await pressButtons('Done · 1 app');

  expect(getButton('Exclude anyway')).toBeOnTheScreen();
});

test('an excluded app that is no longer installed can be removed', async () => {
  const { configStore } = await openExcludedApps(['com.example.gone']);

  await pressElement(getCheckbox('No longer installed, or turned off'));
  await pressButtons('Done');

  expect(configStore.getStoredConfig().settings.excludedPackages).toEqual([]);
});

test('a failed save keeps the page and the selection', async () => {
  const { configStore } = await openExcludedApps();
  configStore.failingMethods.add('save');
  await pressElement(getCheckbox('Maps'));

  await pressButtons(/^Done/);

  expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  expect(getCheckbox('Maps')).toBeChecked();
});

describe('system Back with an unsaved selection', () => {
  async function leaveUnsaved() {
    await openExcludedAppsFromAdvanced();
    await pressElement(getCheckbox('Maps'));
    await pressSystemBack();
  }

  test('keeps it after Keep editing', async () => {
    await leaveUnsaved();

    await pressButtons('Keep editing');

    expect(getCheckbox('Maps')).toBeChecked();
  });

  test('drops it after Discard', async () => {
    await leaveUnsaved();

    await pressButtons('Discard');

    expect(getButton('Excluded apps')).toHaveTextContent(/None/);
  });
});

describe('while a save is pending that later fails', () => {
  test.each([
    ['a second Done', () => pressButtons(/^Done/)],
    ['system Back', pressSystemBack],
  ])('%s does not lose the selection', async (_, leavePage) => {
    const { configStore } = await openExcludedAppsFromAdvanced();
    configStore.failingMethods.add('save');
    configStore.saveGate.close();
    await pressElement(getCheckbox('Maps'));
    await pressButtons(/^Done/);

    await leavePage();
    await runAndSettle(configStore.saveGate.open);

    expect(getCheckbox('Maps')).toBeChecked();
  });
});

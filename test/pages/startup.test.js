import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { createFakeServices } from '../support/createFakeServices';
import { renderApp, renderAppWith, runAndSettle } from '../support/renderApp';
import { getHeading, pressButtons } from '../support/userActions';

test.each([
  ['configuration', (services) => services.configStore.loadGate],
  ['status', (services) => services.permissionService.statusGate],
])('no page shows until the %s is known', async (_, getGate) => {
  const services = createFakeServices();
  getGate(services).close();
  await renderAppWith(services);
  expect(screen.queryAllByText(/./)).toEqual([]);

  await runAndSettle(getGate(services).open);

  expect(getHeading('Buttons')).toBeOnTheScreen();
});

test('a failed status read offers to try again', async () => {
  const services = createFakeServices();
  services.permissionService.shouldFailStatus = true;
  await renderAppWith(services);
  services.permissionService.shouldFailStatus = false;

  await pressButtons('Try again');

  expect(getHeading('Buttons')).toBeOnTheScreen();
});

test('an invalid configuration is kept, and its reset is announced', async () => {
  const storedText = JSON.stringify(createConfig({ settings: { longPressMs: 1 } }));

  const { configStore } = await renderApp({ storedText });

  expect(screen.getByText(/Some settings were damaged/)).toBeOnTheScreen();
  expect(configStore.rejectedText).toBe(storedText);
});

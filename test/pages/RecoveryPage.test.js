import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { createFakeServices } from '../support/createFakeServices';
import { renderApp, renderAppWith } from '../support/renderApp';
import { getButton, getHeading, openTab, pressButtons } from '../support/userActions';

describe('after a render error', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockReturnValue());
  afterEach(() => console.error.mockRestore());

  async function causeRenderError() {
    const services = await renderApp();
    // React cannot render an object as text.
    services.appInfo.version = { major: 1 };
    await openTab('About');
    return services;
  }

  test('the recovery page shows', async () => {
    await causeRenderError();

    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  test('the crash is recorded', async () => {
    const { telemetry } = await causeRenderError();

    expect(telemetry.crashes).toEqual([expect.any(Error)]);
  });

  test('Try again leads back to Buttons', async () => {
    await causeRenderError();

    await pressButtons('Try again');

    expect(getHeading('Buttons')).toBeOnTheScreen();
  });
});

test('after a failed read, Try again opens the untouched configuration', async () => {
  const services = createFakeServices({ config: createConfig({ back: { long: 'search' } }) });
  services.configStore.failingMethods.add('load');
  await renderAppWith(services);
  expect(screen.getByText('Couldn’t read your settings')).toBeOnTheScreen();
  services.configStore.failingMethods.clear();

  await pressButtons('Try again');

  expect(getButton('Back')).toHaveTextContent(/Long: Search/);
});

import { screen } from '@testing-library/react-native';

import { renderTab } from '../support/renderApp';
import { getButton, pressButtons, queryButton } from '../support/userActions';

const openAbout = (options) => renderTab('About', options);

test('the privacy policy covers added keys, swipes and the usage log', async () => {
  await openAbout();

  for (const text of [/any key that you add/, /swipes only for/, 'Usage and crash log']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the page states the version', async () => {
  await openAbout();

  expect(screen.getByText('1.2.3')).toBeOnTheScreen();
});

test('a permission shows its state', async () => {
  await openAbout({ status: { writeSettings: false } });

  expect(getButton('System settings')).toHaveTextContent(/Not allowed/);
});

test('a permission links to the permissions page', async () => {
  await openAbout({ status: { writeSettings: false } });

  await pressButtons('System settings');

  expect(getButton('Allow System settings')).toBeOnTheScreen();
});

describe('deactivating device admin', () => {
  test('takes effect after the confirmation', async () => {
    await openAbout();

    await pressButtons('Deactivate device admin', 'Deactivate');

    expect(screen.getByText('Device admin is off')).toBeOnTheScreen();
    expect(queryButton('Deactivate device admin')).toBeNull();
  });

  test('can be canceled', async () => {
    await openAbout();

    await pressButtons('Deactivate device admin', 'Cancel');

    expect(screen.getByText('Device admin is active')).toBeOnTheScreen();
  });

  test('reports a failure', async () => {
    const { permissionService } = await openAbout();
    permissionService.canDeactivateAdmin = false;

    await pressButtons('Deactivate device admin', 'Deactivate');

    expect(screen.getByText(/Couldn’t deactivate device admin/)).toBeOnTheScreen();
  });
});

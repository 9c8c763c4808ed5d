import { screen } from '@testing-library/react-native';

import { createAppLaunchBinding } from '../../src/utils/configuration/bindings';
import { createConfig } from '../support/createConfig';
import { createFakeServices } from '../support/createFakeServices';
import { openRoute, renderAppWith, runAndSettle } from '../support/renderApp';
import { MAPS, SYNTAX_LABELS } from '../support/sampleApps';
import {
  getButton,
  getHeading,
  getRadio,
  pressElement,
  pressButtons,
  pressTwice,
  typeQuery,
} from '../support/userActions';

async function openChooser(services = createFakeServices()) {
  await renderAppWith(services);
  await openRoute('AppChooser', { target: { buttonId: 'volume_up', gesture: 'long' } });
  return services;
}

async function openChooserFromButtonPage(services = createFakeServices()) {
  await renderAppWith(services);
  await pressButtons('Volume Up', 'Long press');
  await pressElement(getRadio('Launch app'));
  return services;
}

const createApps = (count) =>
  Array.from({ length: count }, (_, index) => ({
    packageName: `com.example.app${index}`,
    label: `App ${index}`,
    iconUri: null,
  }));

test('a placeholder shows until the apps arrive, sorted by label', async () => {
  const services = createFakeServices();
  services.packageService.listGate.close();
  await openChooser(services);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  await runAndSettle(services.packageService.listGate.open);

  expect(screen.getAllByRole('radio')).toEqual(['Café Finder', 'Maps', 'Music'].map(getRadio));
});

test('the bound app is checked', async () => {
  await openChooser(
    createFakeServices({ config: createConfig({ volume_up: { long: createAppLaunchBinding(MAPS) } }) }),
  );

  expect(getRadio('Maps')).toBeChecked();
});

test('an app shows its icon', async () => {
  await openChooser();

  expect(getRadio('Maps').findByType('Image').props.source).toEqual({ uri: MAPS.iconUri });
});

test('a double press on an app saves it and closes only the chooser', async () => {
  const { configStore } = await openChooserFromButtonPage();

  await pressTwice(getRadio('Maps'));

  expect(configStore.getStoredConfig().buttons.volume_up.long).toEqual(createAppLaunchBinding(MAPS));
  expect(getHeading('Volume Up')).toBeOnTheScreen();
});

test('search filters the list', async () => {
  await openChooser();

  await typeQuery(' CAFE ');

  expect(screen.getByRole('radio')).toHaveTextContent(/Café Finder/);
});

test('a search with no match says so', async () => {
  await openChooser();

  await typeQuery('zzz');

  expect(getHeading('No apps match')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const services = createFakeServices();
  services.packageService.isFailing = true;
  await openChooser(services);
  expect(getHeading('Couldn’t load your apps')).toBeOnTheScreen();
  services.packageService.isFailing = false;

  await pressButtons('Try again');

  expect(getRadio('Maps')).toBeOnTheScreen();
});

test('a label with template and markup syntax appears verbatim in the list, the row, the headline and the toast', async () => {
  const label = SYNTAX_LABELS.join(' ');
  await openChooserFromButtonPage(createFakeServices({ apps: [{ ...MAPS, label }] }));

  await pressElement(getRadio(label));

  expect(getButton(label)).toHaveTextContent(/Long press/);
  expect(screen.getByText(`Hold to open ${label}`)).toBeOnTheScreen();
  expect(screen.getByText(`Long press saved: ${label}`)).toBeOnTheScreen();
});

test('the number of mounted rows does not grow with the list', async () => {
  await openChooser(createFakeServices({ apps: createApps(500) }));
  const rowCount = screen.getAllByRole('radio').length;
  screen.unmount();

  await openChooser(createFakeServices({ apps: createApps(5000) }));

  expect(screen.getAllByRole('radio')).toHaveLength(rowCount);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createTextBinding } from '../../src/utils/configuration/bindings';
import { createConfig } from '../support/createConfig';
import { openRoute, pressSystemBack, renderApp, runAndSettle } from '../support/renderApp';
import { getHeading, getRadio, pressElement, pressButtons } from '../support/userActions';

async function openEntry(actionType, config) {
  const services = await renderApp({ config });
  await openRoute('ParameterEntry', { target: { buttonId: 'volume_up', gesture: 'long' }, actionType });
  return services;
}

const typeText = (label, text) => runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
const getStoredBinding = ({ configStore }) => configStore.getStoredConfig().buttons.volume_up.long;

test('a link is stored in its normalized form', async () => {
  const services = await renderApp();
  await pressButtons('Volume Up', 'Long press');
  await pressElement(getRadio('Open a link'));
  await typeText('Link', 'Example.com/straße');

  await pressButtons('Save');

  expect(getStoredBinding(services)).toEqual(createTextBinding('open_link', 'https://example.com/stra%C3%9Fe'));
  expect(getHeading('Volume Up')).toBeOnTheScreen();
});

test('the keyboard’s Done key stores a broadcast', async () => {
  const services = await openEntry('send_broadcast');
  await typeText('Action name', 'com.example.LIGHTS_ON');

  await runAndSettle(() => fireEvent(screen.getByLabelText('Action name'), 'submitEditing'));

  expect(getStoredBinding(services)).toEqual(createTextBinding('send_broadcast', 'com.example.LIGHTS_ON'));
});

test('an invalid text is explained and not stored', async () => {
  const { configStore } = await openEntry('open_link');
  await typeText('Link', 'ftp://example.com');

  await pressButtons('Save');

  expect(screen.getByText(/Enter a web address/)).toBeOnTheScreen();
  expect(configStore.savedTexts).toEqual([]);
});

test('the error disappears once the text is valid', async () => {
  await openEntry('open_link');
  await pressButtons('Save');
  expect(screen.getByText('Type or paste a link.')).toBeOnTheScreen();

  await typeText('Link', 'example.com');

  expect(screen.queryByText('Type or paste a link.')).toBeNull();
});

test('the field starts with the current link', async () => {
  const long = createTextBinding('open_link', 'https://example.com/menu');

  await openEntry('open_link', createConfig({ volume_up: { long } }));

  expect(screen.getByLabelText('Link')).toHaveDisplayValue(long.param);
});

test('a failed save keeps the text', async () => {
  const { configStore } = await openEntry('open_link');
  configStore.failingMethods.add('save');
  await typeText('Link', 'example.com');

  await pressButtons('Save');

  expect(screen.getByLabelText('Link')).toHaveDisplayValue('example.com');
});

test('leaving with unsaved text asks first', async () => {
  await openEntry('open_link');
  await typeText('Link', 'example.com');

  await pressSystemBack();

  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
});

import { createConfig } from '../support/createConfig';
import { advanceTime, renderApp } from '../support/renderApp';
import { getHeading, getRadio, pressElement, pressButtons, queryHeading } from '../support/userActions';

const OFFER_TITLE = 'Allow notifications?';
const BINDINGS = { volume_down: { long: 'flashlight' } };

async function launchApp(configFields, status) {
  const services = await renderApp({ config: createConfig(configFields), status: { notifications: false, ...status } });
  await advanceTime(1000);
  return services;
}

test.each([
  ['nothing is remapped', {}, {}],
  ['notifications are allowed', BINDINGS, { notifications: true }],
  ['it was made in an earlier run', { ...BINDINGS, settings: { notificationsOffered: true } }, {}],
])('there is no offer if %s', async (_, configFields, status) => {
  await launchApp(configFields, status);

  expect(queryHeading(OFFER_TITLE)).toBeNull();
});

test('Android asks only after the explanation is accepted', async () => {
  const { permissionService } = await launchApp(BINDINGS);
  expect(permissionService.openedScreenIds).toEqual([]);

  await pressButtons('Allow');

  expect(permissionService.openedScreenIds).toEqual(['notifications']);
});

test('a declined offer is remembered', async () => {
  const { configStore } = await launchApp(BINDINGS);

  await pressButtons('Not now');

  expect(configStore.getStoredConfig().settings.notificationsOffered).toBe(true);
});

test('after a preset, the offer waits until the page with Undo is closed', async () => {
  await launchApp();
  await pressButtons('Quick flashlight', 'Apply');
  await advanceTime(1000);
  expect(queryHeading(OFFER_TITLE)).toBeNull();

  await pressButtons('Done');

  expect(getHeading(OFFER_TITLE)).toBeOnTheScreen();
});

test('after a binding, the offer waits for the prompt of its permission', async () => {
  await launchApp({}, { deviceAdmin: false });
  await pressButtons('Volume Down', 'Long press');
  await pressElement(getRadio('Turn screen off'));
  await advanceTime(1000);
  expect(getHeading('Allow device admin?')).toBeOnTheScreen();

  await pressButtons('Not now');

  expect(getHeading(OFFER_TITLE)).toBeOnTheScreen();
});

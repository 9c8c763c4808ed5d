import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { createFakeServices } from '../support/createFakeServices';
import { openRoute, renderApp, renderAppWith, runAndSettle } from '../support/renderApp';
import { getHeading, pressButtons } from '../support/userActions';

const OUTCOME_TEXTS = {
  no_action: 'Set to do nothing',
  remapping_off: 'Remapping was off',
  paused_camera: 'Paused while the camera was open',
  paused_call: 'Paused for a call',
  paused_alarm: 'Paused for an alarm',
  paused_excluded_app: 'Paused in an excluded app',
  paused_pinned: 'Paused while an app was pinned',
  button_disabled: 'Ignored: the button is turned off',
  contact_bounce: 'Ignored by the worn button filter',
  not_installed: 'The app to open isn’t installed',
};

function openActivity(entries = [], options = {}) {
  const services = createFakeServices(options);
  entries.forEach((entry) => services.remapService.emitActivity(entry));
  return renderAppWith(services, { name: 'RecentActivity' });
}

test('an empty list says what to do', async () => {
  await openActivity();

  expect(screen.getByText(/^Press a remapped button/)).toBeOnTheScreen();
});

test('an empty list says that remapping is off', async () => {
  await openActivity([], { config: createConfig({ settings: { mappingEnabled: false } }) });

  expect(screen.getByText(/^Remapping is off\. Turn it on/)).toBeOnTheScreen();
});

test('each reason for which nothing ran has its text, newest first', async () => {
  await openActivity(Object.keys(OUTCOME_TEXTS).map((outcome) => ({ buttonId: 'back', outcome })));

  const texts = screen.getAllByText(/^(Set to|Remapping was|Paused|Ignored|The app to)/);

  expect(texts.map(({ props }) => props.children)).toEqual(Object.values(OUTCOME_TEXTS).reverse());
});

test('a press appears while the page is open', async () => {
  const { remapService } = await openActivity();

  await runAndSettle(() =>
    remapService.emitActivity({ buttonId: 'back', gesture: 'long', outcome: 'ran', actionType: 'flashlight' }),
  );

  expect(screen.getByText('Ran: Flashlight')).toBeOnTheScreen();
});

test('merged presses show their count', async () => {
  await openActivity([{ buttonId: 'back', outcome: 'contact_bounce', count: 14 }]);

  expect(screen.getByText('14 presses')).toBeOnTheScreen();
});

test('a chord with a learned key that was removed since is still listed', async () => {
  await openActivity([
    { buttonId: 'back', secondButtonId: 'key_gone', gesture: 'chord', outcome: 'ran', actionType: 'home' },
  ]);

  expect(screen.getByText('Back + Removed button')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const { remapService } = await renderApp();
  jest.spyOn(remapService, 'listRecentActivity').mockResolvedValueOnce({ ok: false });
  await openRoute('RecentActivity');

  await pressButtons('Try again');

  expect(getHeading('No presses yet')).toBeOnTheScreen();
});

test('without the service, the page leads to the permissions', async () => {
  await openActivity([], { status: { accessibility: 'stalled' } });

  await pressButtons('Open permissions');

  expect(getHeading('Permissions')).toBeOnTheScreen();
});

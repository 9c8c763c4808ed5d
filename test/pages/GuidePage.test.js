import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { pressSystemBack, renderApp } from '../support/renderApp';
import { getButton, pressButtons, pressTwice } from '../support/userActions';

test('the guide stays reachable once a button is remapped, and offers all six buttons', async () => {
  await renderApp({ config: createConfig({ back: { long: 'search' } }) });

  await pressButtons('Fix a broken button');

  expect(screen.getAllByRole('button', { name: /^(Volume Up|Volume Down|Headset|Back|Home|Recents)$/ })).toHaveLength(
    6,
  );
});

test('a double press on a button opens one page', async () => {
  await renderApp();
  await pressButtons('Fix a broken button');
  await pressTwice(getButton('Home'));

  await pressSystemBack();

  expect(screen.getByText('Which button is broken?')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { pressSystemBack, renderApp } from '../support/renderApp';
import { getButton, pressButtons, pressTwice } from '../support/userActions';

test('the guide offers the six buttons, Power and the learned keys', async () => {
  await renderApp({ config: createConfig({ back: { long: 'search' }, key_side: {} }) });

  await pressButtons('Fix a broken button');

  const name = /^(Volume Up|Volume Down|Headset|Back|Home|Recents|Power|Side key)$/;
  expect(screen.getAllByRole('button', { name })).toHaveLength(8);
});

test('a double press on a button opens one page', async () => {
  await renderApp();
  await pressButtons('Fix a broken button');
  await pressTwice(getButton('Home'));

  await pressSystemBack();

  expect(screen.getByText('Which button is broken?')).toBeOnTheScreen();
});

describe('after Back is replaced', () => {
  async function replaceBack() {
    const services = await renderApp();
    await pressButtons('Fix a broken button', 'Back', 'Apply', 'Done');
    return services;
  }

  test('the Reset dialog of its replacement has the warning', async () => {
    await replaceBack();

    await pressButtons('Volume Down', 'Reset to default');

    expect(screen.getByText(/You would have no button to go back/)).toBeOnTheScreen();
  });

  test('its card is marked as broken', async () => {
    await replaceBack();

    expect(getButton(/Marked as broken/)).toHaveTextContent(/Back/);
  });

  test('resetting Back removes that mark', async () => {
    const { configStore } = await replaceBack();

    await pressButtons(/Marked as broken/, 'Reset to default', 'Reset');

    expect(configStore.getStoredConfig().buttons.back.isBroken).toBe(false);
  });
});

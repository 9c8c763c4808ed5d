import { screen } from '@testing-library/react-native';

import { createConfig } from '../support/createConfig';
import { pressSystemBack, renderApp } from '../support/renderApp';
import { getButton, getHeading, pressButtons, pressTwice } from '../support/userActions';

test('the guide offers all six buttons, also to a user who has remapped one', async () => {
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

describe('after Back is replaced', () => {
  async function replaceBack() {
    const services = await renderApp();
    await pressButtons('Fix a broken button', 'Back', 'Apply', 'Done');
    return services;
  }

  test('resetting its replacement asks before the last Back is removed', async () => {
    await replaceBack();

    await pressButtons('Volume Down', 'Reset to default', 'Reset');

    expect(getHeading('Remove your last Back button?')).toBeOnTheScreen();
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

import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { getHeading, openTab, pressButtons } from '../support/userActions';

test('the bundled font is listed with its license', async () => {
  await renderApp();
  await openTab('About');

  await pressButtons('Open-source licenses');

  expect(getHeading('SIL Open Font License 1.1')).toBeOnTheScreen();
  expect(screen.getByText('Figtree')).toBeOnTheScreen();
});

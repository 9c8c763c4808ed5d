import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { getHeading, openTab, pressElement, pressButtons } from '../support/userActions';

test('the bundled font is listed with its license', async () => {
  await renderApp();
  await openTab('About');

  await pressButtons('Open-source licenses');

  expect(getHeading('SIL Open Font License 1.1')).toBeOnTheScreen();
  expect(screen.getByText('Figtree')).toBeOnTheScreen();
});

test('a license opens to its full text', async () => {
  await renderApp();
  await openTab('About');
  await pressButtons('Open-source licenses');

  await pressElement(screen.getAllByRole('button', { name: 'Read the license' })[0]);

  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

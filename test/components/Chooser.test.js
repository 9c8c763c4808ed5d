import '@shopify/flash-list/jestSetup';
import '../../src/utils/text/i18n';

import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';
import { createStore, useStore } from 'zustand';

import { AppRow } from '../../src/components/choosers/AppRow';
import { Chooser } from '../../src/components/choosers/Chooser';
import { createTheme } from '../../src/utils/theme';
import { APPS } from '../support/sampleApps';

// This test runs on real timers, and the default of 1 s is too short for a loaded machine.
configure({ asyncUtilTimeout: 30_000 });

afterEach(() => jest.restoreAllMocks());

test('the list survives a package change that interrupts the render after a cleared search', async () => {
  const packages = createStore(() => ({ revision: 0 }));
  let onRenderRow = () => {};
  function AppChooser() {
    useStore(packages);
    const renderRow = (app) => {
      onRenderRow(app);
      return <AppRow app={app} />;
    };
    return <Chooser kind="apps" loadState="ready" items={APPS} renderRow={renderRow} onBack={() => {}} />;
  }
  render(
    <ThemeProvider theme={createTheme({ isDark: false })}>
      <AppChooser />
    </ThemeProvider>,
  );
  fireEvent.changeText(screen.getByRole('searchbox'), 'maps');
  await waitFor(() => expect(screen.queryByText('Music')).toBeNull());
  // React yields in an interruptible render once this clock has advanced, but never inside act.
  let nowMs = performance.now();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  onRenderRow = (app) => {
    if (app.label !== 'Music') return;
    nowMs += 10;
    Promise.resolve().then(() => packages.getState().revision === 0 && packages.setState({ revision: 1 }));
  };

  // Unlike fireEvent, waitFor runs its callback outside act.
  await waitFor(() => {
    const { value, onChangeText } = screen.getByRole('searchbox').props;
    if (value !== '') onChangeText('');
    expect(packages.getState().revision).toBe(1);
  });

  expect(await screen.findByText('Café Finder')).toBeOnTheScreen();
});

import { fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { BottomBar } from '../../src/components/layout/BottomBar';
import { Dialog } from '../../src/components/base/Dialog';
import { renderApp } from '../support/renderApp';
import { getButton, getSwitch, openTab, pressElement, pressButtons } from '../support/userActions';

const TAB_BAR_HEIGHT = 90;
const getToastOffset = () => StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).bottom;

async function causeSaveError() {
  const services = await renderApp();
  const tabBar = screen.UNSAFE_getByType(BottomBar).findByType('View');
  fireEvent(tabBar, 'layout', { nativeEvent: { layout: { height: TAB_BAR_HEIGHT } } });
  services.configStore.failingMethods.add('save');
  await pressElement(getSwitch('Remapping'));
  return services;
}

describe('a toast', () => {
  test('stands above the measured bottom bar', async () => {
    await causeSaveError();

    expect(getToastOffset()).toBe(TAB_BAR_HEIGHT);
  });

  test('moves down on a page without a bottom bar', async () => {
    await causeSaveError();

    await pressButtons('Volume Up');

    expect(getToastOffset()).toBe(0);
  });
});

test('an error toast dismisses the keyboard, which would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await causeSaveError();

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('an error toast disappears after a successful retry', () => {
  test('of a save', async () => {
    const { configStore } = await causeSaveError();
    configStore.failingMethods.clear();

    await pressElement(getSwitch('Remapping'));

    expect(screen.queryByText(/Couldn’t save/)).toBeNull();
  });

  test('of a system screen', async () => {
    const { permissionService } = await renderApp({ status: { accessibility: 'off' } });
    permissionService.hasSettingsScreens = false;
    await pressButtons('Agree and open settings');
    permissionService.hasSettingsScreens = true;

    await pressButtons('Agree and open settings');

    expect(screen.queryByText(/no such settings page/)).toBeNull();
  });
});

test('the buttons of a dialog stay outside its scrolling content', async () => {
  await renderApp();
  await openTab('About');

  await pressButtons('Deactivate device admin');

  expect(getButton('Cancel')).toBeOnTheScreen();
  expect(within(screen.UNSAFE_getByType(Dialog).findByType(ScrollView)).queryByRole('button')).toBeNull();
});

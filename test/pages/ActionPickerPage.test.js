import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';

import { createConfig } from '../support/createConfig';
import { advanceTime, openRoute, pressSystemBack, renderApp, runAndSettle, setWindow } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getRadio,
  pressElement,
  pressButtons,
  pressTwice,
  queryHeading,
  typeQuery,
} from '../support/userActions';

const LAST_BACK_CONFIG = createConfig({ back: { single: 'none', long: 'none' }, volume_down: { long: 'back' } });

async function openPicker(options) {
  const services = await renderApp(options);
  await openRoute('ActionPicker', { target: { buttonId: 'volume_down', gesture: 'long' } });
  return services;
}

async function openPickerFromButtonPage(options) {
  const services = await renderApp(options);
  await pressButtons('Volume Down', 'Long press');
  return services;
}

const getStoredBinding = ({ configStore }) => configStore.getStoredConfig().buttons.volume_down.long;

test('the actions are grouped', async () => {
  await openPicker();

  expect(screen.getAllByRole('heading', { name: /^(Basic|Navigation|System|Media|Launch)$/ })).toHaveLength(5);
});

test('the current action is checked', async () => {
  await openPicker({ config: createConfig({ volume_down: { long: 'flashlight' } }) });

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Flashlight/);
});

test('choosing an action saves it', async () => {
  const services = await openPicker();

  await pressElement(getRadio('Flashlight'));

  expect(getStoredBinding(services).actionType).toBe('flashlight');
});

test('a toast confirms the choice', async () => {
  await openPicker();

  await pressElement(getRadio('Flashlight'));

  expect(screen.getByText('Long press saved: Flashlight')).toBeOnTheScreen();
});

test('a failed save keeps the sheet open on the stored choice', async () => {
  const { configStore } = await openPicker();
  configStore.failingMethods.add('save');

  await pressElement(getRadio('Flashlight'));

  expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  expect(getRadio('Default')).toBeChecked();
});

test('search finds an action by a keyword', async () => {
  await openPicker();

  await typeQuery(' TORCH ');

  expect(screen.getByRole('radio')).toHaveTextContent(/Flashlight/);
});

test('a search with no match can be cleared', async () => {
  await openPicker();
  await typeQuery('zzz');
  expect(getHeading('No actions match')).toBeOnTheScreen();

  await pressButtons('Clear search');

  expect(getRadio('Flashlight')).toBeOnTheScreen();
});

test('actions that the phone cannot perform are disabled with their reasons', async () => {
  await openPicker({ status: { hasFlash: false, apiLevel: 34 } });

  expect(getRadio('No flashlight')).toBeDisabled();
  expect(getRadio('Not possible on Android 14 and later')).toBeDisabled();
});

describe('a locked action', () => {
  test('opens the settings from its prompt', async () => {
    const { permissionService } = await openPicker({ status: { deviceAdmin: false } });
    await pressElement(getRadio('Needs device admin'));

    await pressButtons('Open settings');

    expect(permissionService.openedScreenIds).toEqual(['deviceAdmin']);
  });

  test('is saved although the prompt is declined', async () => {
    await openPickerFromButtonPage({ status: { deviceAdmin: false } });
    await pressElement(getRadio('Turn screen off'));

    await pressButtons('Not now');

    expect(getButton('Long press')).toHaveTextContent(/Turn screen off.*Needs device admin/);
  });
});

test('Change volume asks for a direction', async () => {
  const services = await openPicker();

  await pressElement(getRadio('Change volume'));
  await pressElement(getRadio('Up'));

  expect(getStoredBinding(services)).toMatchObject({ actionType: 'volume', param: 'up' });
});

test.each([
  ['Cancel', 'back'],
  ['Remove anyway', 'flashlight'],
])('replacing the last Back asks first, and after %s the binding is %s', async (answer, actionType) => {
  const services = await openPicker({ config: LAST_BACK_CONFIG });
  await pressElement(getRadio('Flashlight'));
  expect(getHeading('Remove your last Back button?')).toBeOnTheScreen();

  await pressButtons(answer);

  expect(getStoredBinding(services).actionType).toBe(actionType);
});

describe('system Back', () => {
  test('closes only the sheet', async () => {
    await openPickerFromButtonPage();

    await pressSystemBack();

    expect(queryHeading('Long press')).toBeNull();
    expect(getHeading('Volume Down')).toBeOnTheScreen();
  });

  test('returns from the directions to the actions', async () => {
    await openPicker();
    await pressElement(getRadio('Change volume'));

    await pressSystemBack();

    expect(getRadio('Flashlight')).toBeOnTheScreen();
  });
});

describe('a double press', () => {
  test('on an action closes only the sheet', async () => {
    await openPickerFromButtonPage();

    await pressTwice(getRadio('Flashlight'));

    expect(getHeading('Volume Down')).toBeOnTheScreen();
  });

  test('on Launch app opens one chooser', async () => {
    await openPickerFromButtonPage();
    await pressTwice(getRadio('Launch app'));

    await pressSystemBack();

    expect(getHeading('Volume Down')).toBeOnTheScreen();
  });
});

test('the permission prompt shows directly after the last-Back confirmation', async () => {
  await openPicker({ config: LAST_BACK_CONFIG, status: { deviceAdmin: false } });
  await pressElement(getRadio('Turn screen off'));

  await pressButtons('Remove anyway');

  expect(getHeading('Allow device admin?')).toBeOnTheScreen();
});

test('the list opens with the current action centered', async () => {
  View.prototype.measureLayout.mockImplementationOnce((_content, onMeasured) => onMeasured(0, 1000, 360, 60));
  await openPicker({ config: createConfig({ volume_down: { long: 'flashlight' } }) });

  fireEvent(screen.UNSAFE_getByType(BottomSheetScrollView), 'layout', { nativeEvent: { layout: { height: 660 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 700, animated: false });
});

test('the sheet of the directions grows with the font scale', async () => {
  setWindow({ fontScale: 2 });
  await openPicker();

  await pressElement(getRadio('Change volume'));

  expect(screen.UNSAFE_getByType(BottomSheet).props.snapPoints).toEqual([640]);
});

describe('the picker closes', () => {
  test('after a tap on the dimmed area', async () => {
    await openPicker();

    await pressElement(screen.getByLabelText('Close'));

    expect(queryHeading('Long press')).toBeNull();
  });

  test('on system Back although the sheet never appeared', async () => {
    await renderApp();
    await pressButtons('Volume Down');
    // Without runAndSettle, the sheet gets no layout.
    fireEvent.press(getButton('Long press'));
    await advanceTime(1000);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTime(1000);

    expect(getHeading('Volume Down')).toBeOnTheScreen();
  });

  test('beneath the permissions page if accessibility is lost during the save', async () => {
    const { configStore, permissionService } = await openPickerFromButtonPage();
    configStore.saveGate.close();
    await pressElement(getRadio('Flashlight'));
    await runAndSettle(() => permissionService.emitStatus({ accessibility: 'off' }));
    await runAndSettle(configStore.saveGate.open);
    expect(getHeading('Permissions')).toBeOnTheScreen();

    await pressSystemBack();

    expect(getHeading('Volume Down')).toBeOnTheScreen();
  });
});

test('a save re-renders only the rows whose selection changes', async () => {
  const services = await openPicker();
  services.configStore.failingMethods.add('save');
  // Every render of a row creates new elements.
  const previousProps = screen.getByText('Screenshot').props;

  await pressElement(getRadio('Flashlight'));

  expect(screen.getByText('Screenshot').props).toBe(previousProps);
});

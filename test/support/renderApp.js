import '@shopify/flash-list/jestSetup';

import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Modal } from 'react-native';
import Dialog from 'react-native-dialog';

import App from '../../src/App';
import { createFakeServices } from './createFakeServices';
import { installFakeAppState } from './fakes/installFakeAppState';

// Two steps outlast every transition, and are shorter than a toast.
const TRANSITION_STEP_MS = 400;
const SCREEN_LAYOUT = { x: 0, y: 0, width: 400, height: 900 };
const HANDLE_LAYOUT = { ...SCREEN_LAYOUT, height: 28 };

jest.useFakeTimers();
const emitAppState = installFakeAppState();
const INITIAL_WINDOW = Dimensions.get('window');
let services;
let navigationRef;
let initialRoute;

beforeEach(() => Dimensions.set({ window: INITIAL_WINDOW }));

function ObservedNavigationContainer(props) {
  navigationRef = props.ref;
  return (
    <NavigationContainer {...props} initialState={initialRoute ? { routes: [initialRoute] } : props.initialState} />
  );
}

/** Sets `width`, `height` or `fontScale` for the current test. Call it before renderApp. */
export function setWindow(fields) {
  Dimensions.set({ window: { ...INITIAL_WINDOW, ...fields } });
}

// The test renderer has no layout pass, and the bottom sheet neither opens nor closes until it has been measured.
function measureSheet() {
  if (navigationRef?.current?.getCurrentRoute()?.name !== 'ActionPicker') return;
  const [container] = screen.UNSAFE_root.findAll((node) => node.props?.shouldCalculateHeight !== undefined);
  if (!container) return;
  const [host, ...descendants] = container.findAll((node) => node.type === 'View' && node.props.onLayout);
  fireEvent(host, 'layout', { nativeEvent: { layout: SCREEN_LAYOUT } });
  descendants.forEach((node) => fireEvent(node, 'layout', { nativeEvent: { layout: HANDLE_LAYOUT } }));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the promises, renders and animations that it starts. */
export async function runAndSettle(action) {
  act(() => {
    action();
  });
  measureSheet();
  await advanceTime(TRANSITION_STEP_MS);
  await advanceTime(TRANSITION_STEP_MS);
}

/** Renders the real app on `fakeServices`, and returns them. With `route`, that is the only one on the stack. */
export async function renderAppWith(fakeServices, route) {
  services = fakeServices;
  initialRoute = route;
  render(
    <App services={services} DialogContainer={Dialog.Container} NavigationContainer={ObservedNavigationContainer} />,
  );
  await runAndSettle(() => {});
  return services;
}

/** `options` are those of createFakeServices. */
export function renderApp(options) {
  return renderAppWith(createFakeServices(options));
}

/** Starts the app on a route with none beneath it, for a test that does not close the page. */
export function renderRoute(name, params, options) {
  return renderAppWith(createFakeServices(options), { name, params });
}

export function renderTab(name, options) {
  return renderRoute('Tabs', { screen: name }, options);
}

/** Opens a route above the current one, for a test whose subject is not the way there. */
export function openRoute(name, params) {
  return runAndSettle(() => navigationRef.navigate(name, params));
}

/** Android gives Back to an open dialog's own window, and otherwise to the activity. */
export function pressSystemBack() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
  if (dialog) return runAndSettle(() => fireEvent(dialog, 'requestClose'));
  return runAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function pauseApp() {
  services.remapService.pauseActivity();
  return runAndSettle(() => emitAppState('background'));
}

export function resumeApp() {
  return runAndSettle(() => emitAppState('active'));
}

/** Leaves the app, changes `status` in the system settings, and returns. */
export async function changeStatusInBackground(status) {
  await pauseApp();
  services.permissionService.setStatus(status);
  await resumeApp();
}

import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, runAndSettle } from './renderApp';

export const getButton = (name) => screen.getByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const getSwitch = (name) => screen.getByRole('switch', { name });
export const getRadio = (name) => screen.getByRole('radio', { name });
export const getHeading = (name) => screen.getByRole('heading', { name });
export const queryHeading = (name) => screen.queryByRole('heading', { name });

export function pressElement(element) {
  return runAndSettle(() => fireEvent.press(element));
}

/** Presses `element` with a finger at the height `pageY`, and lets `durationMs` pass. */
export function tapAt(element, pageY, durationMs) {
  fireEvent.press(element, { nativeEvent: { pageX: 200, pageY, timestamp: Date.now() } });
  return advanceTime(durationMs);
}

/** Presses twice as TalkBack does, with a render in between but no response from a service. */
export function pressTwice(element) {
  fireEvent.press(element);
  return pressElement(element);
}

/** Presses the buttons with the given names, one after the other. */
export async function pressButtons(...names) {
  for (const name of names) await pressElement(getButton(name));
}

export function openTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function typeQuery(query) {
  return runAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

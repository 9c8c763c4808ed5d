import { AppState } from 'react-native';

import { createEmitter } from './createEmitter';

/** The preset's AppState never calls its listeners. Returns a function that emits a state to them. */
export function installFakeAppState() {
  const { subscribe, emit } = createEmitter();
  AppState.addEventListener = (eventName, listener) => ({
    remove: eventName === 'change' ? subscribe(listener) : () => {},
  });
  return emit;
}

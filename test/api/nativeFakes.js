import { NativeModules } from 'react-native';

/** Registers `methods` as the native module `moduleName`, and returns them. */
export function installNativeModule(moduleName, methods) {
  NativeModules[moduleName] = methods;
  return methods;
}

/** Returns a native method that rejects as `Promise.rejectWithCode` does in Kotlin. */
export function createRejectingMethod(code) {
  return () => Promise.reject(Object.assign(new Error(`Native method failed with code "${code}"`), { code }));
}

export function waitForPendingPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

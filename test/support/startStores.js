import { createStores } from '../../src/stores/createStores';
import { startStoreSync } from '../../src/stores/startStoreSync';
import { createFakeServices } from './createFakeServices';
import { installFakeAppState } from './fakes/installFakeAppState';

export const emitAppState = installFakeAppState();
let stopSync = () => {};

afterEach(() => stopSync());

export function waitForPendingPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the real stores on `fakeServices`, with no UI. */
export async function startStoresWith(fakeServices) {
  const stores = createStores(fakeServices);
  stopSync = startStoreSync(stores);
  await waitForPendingPromises();
  return stores;
}

/** `options` are those of createFakeServices. */
export function startStores(options) {
  return startStoresWith(createFakeServices(options));
}

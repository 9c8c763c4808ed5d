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

/** Starts the real stores on fake services, with no UI. `options` are those of createFakeServices. */
export async function startStores(options) {
  const stores = createStores(createFakeServices(options));
  stopSync = startStoreSync(stores);
  await waitForPendingPromises();
  return stores;
}

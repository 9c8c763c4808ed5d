import { createConfigStore } from '../../src/stores/createConfigStore';
import { FakeConfigStore } from './fakes/FakeConfigStore';

/** Returns the real config store on a fake that holds `text`, and the list of the callbacks that it has called. */
export function createConfigStoreOnFake(text) {
  const storage = new FakeConfigStore(text);
  const reports = [];
  const { getState } = createConfigStore(storage, {
    onReset: (damage) => reports.push(`reset ${damage}`),
    onSaveSucceeded: () => {},
    onSaveFailed: () => reports.push('saveFailed'),
  });
  return { storage, reports, getState };
}

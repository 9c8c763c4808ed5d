import { createDefaultConfig } from '../../src/utils/configuration/configDefaults';
import { createConfig } from '../support/createConfig';
import { createConfigStoreOnFake } from '../support/createConfigStoreOnFake';
import { readFixture } from '../support/fixtures';
import { waitForPendingPromises } from '../support/startStores';

const STORED_CONFIG = createConfig({ back: { long: 'search' } });
const STORED_TEXT = JSON.stringify(STORED_CONFIG);

async function loadStore(text = STORED_TEXT) {
  const store = createConfigStoreOnFake(text);
  await store.getState().loadConfig();
  return store;
}

describe('loading', () => {
  test('a first launch has the defaults, and is no reset', async () => {
    const { getState, reports } = await loadStore(null);

    expect(getState().config).toEqual(createDefaultConfig());
    expect(reports).toEqual([]);
  });

  test('a failed read is not mistaken for an invalid configuration', async () => {
    const { getState, storage, reports } = createConfigStoreOnFake(STORED_TEXT);
    storage.failingMethods.add('load');

    await getState().loadConfig();

    expect(getState()).toMatchObject({ config: null, hasLoadFailed: true });
    expect(storage).toMatchObject({ text: STORED_TEXT, rejectedText: null });
    expect(reports).toEqual([]);
  });

  test('a failed reload keeps the loaded configuration', async () => {
    const { getState, storage } = await loadStore();
    storage.failingMethods.add('load');

    await getState().loadConfig();

    expect(getState()).toMatchObject({ config: STORED_CONFIG, hasLoadFailed: false });
  });

  test('a reload of the same text keeps the identity of the configuration', async () => {
    const { getState } = await loadStore();
    const { config } = getState();

    await getState().loadConfig();

    expect(getState().config).toBe(config);
  });
});

describe('a damaged text', () => {
  const DAMAGED_TEXT = STORED_TEXT.replace('"longPressMs":500', '"longPressMs":525');

  async function loadWithFailingSave() {
    const store = createConfigStoreOnFake(DAMAGED_TEXT);
    store.storage.failingMethods.add('save');
    await store.getState().loadConfig();
    return store;
  }

  test.each([
    ['part', DAMAGED_TEXT, STORED_CONFIG],
    ['whole', '{"settings":', createDefaultConfig()],
  ])('is reset in %s, and kept', async (damage, text, expectedConfig) => {
    const { storage, reports } = await loadStore(text);

    expect({ reports, config: storage.getStoredConfig(), rejectedText: storage.rejectedText }).toEqual({
      reports: [`reset ${damage}`],
      config: expectedConfig,
      rejectedText: text,
    });
  });

  test('is not reported again at the next start', async () => {
    const { storage } = await loadStore(DAMAGED_TEXT);

    expect((await loadStore(storage.text)).reports).toEqual([]);
  });

  test('opens even if its repair cannot be written', async () => {
    const { getState } = await loadWithFailingSave();

    expect(getState()).toMatchObject({ config: STORED_CONFIG, rejectedText: DAMAGED_TEXT, hasLoadFailed: false });
  });

  test('is reported once while its repair cannot be written', async () => {
    const { getState, reports } = await loadWithFailingSave();

    await getState().loadConfig();

    expect(reports).toEqual(['reset part']);
  });

  test('is kept by the first save that succeeds', async () => {
    const { getState, storage } = await loadWithFailingSave();
    storage.failingMethods.clear();

    await getState().updateSettings({ doubleTapMs: 200 });

    expect(storage.rejectedText).toBe(DAMAGED_TEXT);
  });

  test('stays on offer if it cannot be discarded', async () => {
    const { getState, storage } = await loadStore(DAMAGED_TEXT);
    storage.failingMethods.add('save');

    await getState().discardRejectedText();

    expect(getState().rejectedText).toBe(DAMAGED_TEXT);
  });
});

describe('the master switch of format 1', () => {
  const TEXT = readFixture('config/v1-complete.json').replace('"mappingEnabled": true', '"mappingEnabled": false');

  test('moves to its own key with the first save', async () => {
    const { getState, storage } = await loadStore(TEXT);

    await getState().updateSettings({ doubleTapMs: 200 });

    expect(storage.mappingEnabled).toBe(false);
  });

  test('gives way to its own key', async () => {
    const { getState, storage } = createConfigStoreOnFake(TEXT);
    storage.writeFromTile(true);

    await getState().loadConfig();

    expect(getState().config.settings.mappingEnabled).toBe(true);
  });
});

describe('saving', () => {
  test('an update shows before it is stored', async () => {
    const { getState, storage } = await loadStore();
    storage.saveGate.close();

    getState().updateSettings({ longPressMs: 800 });

    expect(getState().config.settings.longPressMs).toBe(800);
  });

  test('a failed save is reported and rolled back', async () => {
    const { getState, storage, reports } = await loadStore();
    storage.failingMethods.add('save');

    const isSaved = await getState().updateSettings({ longPressMs: 800 });

    expect({ isSaved, reports, text: storage.text }).toEqual({
      isSaved: false,
      reports: ['saveFailed'],
      text: STORED_TEXT,
    });
    expect(getState().config).toEqual(STORED_CONFIG);
  });

  test('an update that violates the schema is not stored, and does not block the next', async () => {
    const { getState, storage } = await loadStore();

    await Promise.all([getState().updateSettings({ longPressMs: 1 }), getState().updateSettings({ doubleTapMs: 200 })]);

    expect(storage.getStoredConfig().settings).toMatchObject({ longPressMs: 500, doubleTapMs: 200 });
  });

  test('rapid updates are stored in order behind a slow save', async () => {
    const { getState, storage } = await loadStore();
    storage.saveGate.close();
    const saves = [600, 700, 800].map((longPressMs) => getState().updateSettings({ longPressMs }));
    await waitForPendingPromises();

    storage.saveGate.open();
    await Promise.all(saves);

    expect(storage.savedTexts.map((text) => JSON.parse(text).settings.longPressMs)).toEqual([600, 700, 800]);
  });

  test('a completed save does not hide a later update', async () => {
    const { getState } = await loadStore();
    const firstSave = getState().updateSettings({ longPressMs: 600 });
    getState().updateSettings({ longPressMs: 700 });

    await firstSave;

    expect(getState().config.settings.longPressMs).toBe(700);
  });

  test('a tile change that the store has not seen is not overwritten', async () => {
    const { getState, storage } = await loadStore();
    storage.writeFromTile(false);

    await getState().updateSettings({ longPressMs: 800 });

    expect(storage.getStoredConfig().settings).toMatchObject({ mappingEnabled: false, longPressMs: 800 });
  });

  test('a tile change during a save is not overwritten', async () => {
    const { getState, storage } = await loadStore();
    storage.saveGate.close();
    const saveResult = getState().updateSettings({ longPressMs: 800 });
    await new Promise(setImmediate);

    storage.writeFromTile(false);
    storage.saveGate.open();
    await saveResult;

    expect(storage.getStoredConfig().settings).toMatchObject({ mappingEnabled: false, longPressMs: 800 });
  });
});

test('a save keeps the identity of the configuration that is already shown', async () => {
  const { getState } = await loadStore();
  const saving = getState().updateSettings({ longPressMs: 800 });
  const { config } = getState();

  await saving;

  expect(getState().config).toBe(config);
});

import { createStore } from 'zustand';

import { createDefaultConfig } from '../utils/configuration/configSchema';
import { parseConfig, serializeConfig } from '../utils/configuration/configText';
import { setSettings } from '../utils/configuration/configUpdates';

/**
 * `config` is the stored configuration with the unsaved updates applied, so the UI responds at once and returns to
 * the stored values when a save fails. It is null until the first successful load.
 */
export function createConfigStore(storage, { onReset, onSaveFailed }) {
  let stored = { text: null, config: createDefaultConfig() };
  const pendingUpdates = [];
  let lastTask = Promise.resolve();

  function enqueueTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  /** Brings `stored` up to date. Returns false if the storage failed, which says nothing about the stored text. */
  async function readStorage() {
    const { ok, text } = await storage.load();
    if (!ok) return false;
    if (text === stored.text) return true;

    const config = text === null ? createDefaultConfig() : parseConfig(text);
    if (config) {
      stored = { text, config };
      return true;
    }
    if (!(await storage.reset(text)).ok) return false;
    stored = { text: null, config: createDefaultConfig() };
    onReset();
    return true;
  }

  // The Quick Settings tile writes the same text. So an update is applied to a fresh read, and the storage refuses
  // the save if the tile changed mappingEnabled after that read.
  async function writeStorage(update) {
    if (!(await readStorage())) return false;
    const { mappingEnabled } = stored.config.settings;
    const config = update(stored.config);
    const text = serializeConfig(config);
    if (text === null) return false;
    if ((await storage.save(text, mappingEnabled)).ok) {
      stored = { text, config };
      return true;
    }
    const hasTileWritten = (await readStorage()) && stored.config.settings.mappingEnabled !== mappingEnabled;
    return hasTileWritten && writeStorage(update);
  }

  return createStore((set, get) => {
    function publishConfig() {
      set({ config: pendingUpdates.reduce((config, update) => update(config), stored.config), hasLoadFailed: false });
    }

    return {
      config: null,
      hasLoadFailed: false,

      loadConfig: () =>
        enqueueTask(async () => {
          if (await readStorage()) publishConfig();
          else set({ hasLoadFailed: get().config === null });
        }),

      /** Stores `update(config)` after all earlier updates. Resolves to whether it was saved. */
      updateConfig(update) {
        pendingUpdates.push(update);
        set({ config: update(get().config) });
        return enqueueTask(async () => {
          const isSaved = await writeStorage(update);
          pendingUpdates.shift();
          publishConfig();
          if (!isSaved) onSaveFailed();
          return isSaved;
        });
      },

      updateSettings: (settings) => get().updateConfig((config) => setSettings(config, settings)),
    };
  });
}

import { createStore } from 'zustand';

import { createDefaultConfig } from '../utils/configuration/configDefaults';
import { parseConfig, serializeConfig } from '../utils/configuration/configText';
import { setSettings } from '../utils/configuration/configUpdates';

/**
 * `config` is the stored configuration with the unsaved updates applied, so the UI responds at once and returns to
 * the stored values when a save fails. It is null until the first successful load.
 */
export function createConfigStore(storage, { onReset, onSaveFailed }) {
  let stored = { text: null, mappingEnabled: null, rejectedText: null, config: createDefaultConfig() };
  const pendingUpdates = [];
  let lastTask = Promise.resolve();

  function enqueueTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  // The Quick Settings tile writes mappingEnabled too, so that key is written only if it is absent or changes.
  async function writeStorage(config, otherValues) {
    const text = serializeConfig(config);
    if (text === null) return false;
    const { mappingEnabled } = config.settings;
    const values = { text, ...(mappingEnabled !== stored.mappingEnabled && { mappingEnabled }), ...otherValues };
    if (!(await storage.save(values)).ok) return false;
    stored = { ...stored, ...values, config };
    return true;
  }

  /** Brings `stored` up to date. Returns false if the storage failed, which says nothing about the stored text. */
  async function readStorage() {
    const { ok, ...values } = await storage.load();
    if (!ok) return false;
    const { text, mappingEnabled } = values;
    const parsed =
      text === stored.text || text === null ? { config: stored.config, invalidPaths: [] } : parseConfig(text);

    let config = parsed?.config ?? createDefaultConfig();
    if (mappingEnabled !== null && mappingEnabled !== config.settings.mappingEnabled) {
      config = setSettings(config, { mappingEnabled });
    }
    if (parsed?.invalidPaths.length === 0) {
      stored = { ...values, config };
      return true;
    }
    stored = { ...stored, mappingEnabled };
    if (!(await writeStorage(config, { rejectedText: text }))) return false;
    onReset();
    return true;
  }

  return createStore((set, get) => {
    function publishConfig() {
      const config = pendingUpdates.reduce((pendingConfig, update) => update(pendingConfig), stored.config);
      set({ config, rejectedText: stored.rejectedText, hasLoadFailed: false });
    }

    return {
      config: null,
      /** The latest stored text that had an invalid part, or null. */
      rejectedText: null,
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
          const isSaved = await writeStorage(update(stored.config));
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

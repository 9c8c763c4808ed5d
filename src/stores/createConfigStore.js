import memoizeOne from 'memoize-one';
import { createStore } from 'zustand';

import { createDefaultConfig } from '../utils/configuration/configDefaults';
import { parseConfig, serializeConfig } from '../utils/configuration/configText';
import { setSettings } from '../utils/configuration/configUpdates';

function readStoredText(text) {
  const result = parseConfig(text);
  if (!result) return { config: createDefaultConfig(), damage: 'whole' };
  return { config: result.config, damage: result.invalidPaths.length > 0 ? 'part' : null };
}

// An unchanged configuration keeps its identity, so that a reload renders nothing.
function applyMappingEnabled(config, mappingEnabled) {
  const isUnchanged = mappingEnabled === null || mappingEnabled === config.settings.mappingEnabled;
  return isUnchanged ? config : setSettings(config, { mappingEnabled });
}

/**
 * `config` is the stored configuration with the unsaved updates applied, so the UI responds at once and returns to
 * the stored values when a save fails. It is null until the first successful load.
 * `onReset` receives "part" if invalid values were reset, and "whole" if the text was no configuration.
 */
export function createConfigStore(storage, { onReset, onSaveFailed, onSaveSucceeded }) {
  // `isTextDamaged` holds while the repair of `text` has not been written. `config` is the repaired one even then.
  let stored = {
    text: null,
    mappingEnabled: null,
    rejectedText: null,
    isTextDamaged: false,
    config: createDefaultConfig(),
  };
  const pendingUpdates = [];
  let lastTask = Promise.resolve();

  function enqueueTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  async function writeStorage(config, otherValues) {
    const text = serializeConfig(config);
    if (text === null) return false;
    const { mappingEnabled } = config.settings;
    const values = {
      text,
      // The Quick Settings tile writes this key too, so it is written only when its value changes. Absent means true.
      ...(mappingEnabled !== (stored.mappingEnabled ?? true) && { mappingEnabled }),
      // The write that replaces a damaged text also keeps it.
      ...(stored.isTextDamaged && { rejectedText: stored.text }),
      ...otherValues,
    };
    if (!(await storage.save(values)).ok) return false;
    stored = { ...stored, ...values, config, isTextDamaged: false };
    return true;
  }

  /** Brings `stored` up to date. Returns { damage }, or null if the storage failed, which says nothing about the text. */
  async function readStorage() {
    const { ok, ...values } = await storage.load();
    if (!ok) return null;
    const { text, mappingEnabled } = values;
    const isNewText = text !== null && text !== stored.text;
    const { config, damage } = isNewText ? readStoredText(text) : { config: stored.config, damage: null };

    stored = {
      ...values,
      isTextDamaged: isNewText ? damage !== null : stored.isTextDamaged,
      config: applyMappingEnabled(config, mappingEnabled),
    };
    // If this write fails, the app and the engine still read the same valid parts, and the next write repairs the text.
    if (stored.isTextDamaged) await writeStorage(stored.config);
    return { damage };
  }

  return createStore((set, get) => {
    function publishConfig() {
      const config = pendingUpdates.reduce((pendingConfig, update) => update(pendingConfig), stored.config);
      set({ config, rejectedText: stored.isTextDamaged ? stored.text : stored.rejectedText, hasLoadFailed: false });
    }

    function finishSave(isSaved) {
      publishConfig();
      if (isSaved) onSaveSucceeded();
      else onSaveFailed();
      return isSaved;
    }

    return {
      config: null,
      /** The latest stored text that had an invalid part, or null. */
      rejectedText: null,
      hasLoadFailed: false,

      loadConfig: () =>
        enqueueTask(async () => {
          const result = await readStorage();
          if (!result) return set({ hasLoadFailed: get().config === null });
          publishConfig();
          // After publishConfig, which tells telemetry whether it may record the reset.
          if (result.damage) onReset(result.damage);
        }),

      /** Stores `update(config)` after all earlier updates. Resolves to whether it was saved. */
      updateConfig(update) {
        // The saved configuration is then the object that the UI already shows, so the save renders nothing.
        const memoizedUpdate = memoizeOne(update);
        pendingUpdates.push(memoizedUpdate);
        set({ config: memoizedUpdate(get().config) });
        return enqueueTask(async () => {
          const isSaved = await writeStorage(memoizedUpdate(stored.config));
          pendingUpdates.shift();
          return finishSave(isSaved);
        });
      },

      updateSettings: (settings) => get().updateConfig((config) => setSettings(config, settings)),

      discardRejectedText: () =>
        enqueueTask(async () => finishSave(await writeStorage(stored.config, { rejectedText: null }))),
    };
  });
}

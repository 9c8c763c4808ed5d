import { isPlainObject, parseJson } from './json';
import { readConfig } from './readConfig';

/** Returns { config, invalidPaths } for the stored `text`, or null if it is not a configuration. */
export function parseConfig(text) {
  const value = parseJson(text);
  return isPlainObject(value?.settings) || isPlainObject(value?.buttons) ? readConfig(value) : null;
}

/** Returns the text to store, or null if a part of `unvalidatedConfig` is invalid. mappingEnabled has its own key. */
export function serializeConfig(unvalidatedConfig) {
  const { config, invalidPaths } = readConfig(unvalidatedConfig);
  if (invalidPaths.length > 0) return null;
  return JSON.stringify({ ...config, settings: { ...config.settings, mappingEnabled: undefined } });
}

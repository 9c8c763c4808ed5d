import { configSchema } from './configSchema';

/** Returns the value of the JSON `text`, or undefined if it is malformed. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the configuration in `text`, or null if it violates the schema. */
export function parseConfig(text) {
  return configSchema.safeParse(parseJson(text)).data ?? null;
}

/** Returns the text to store for `config`, or null if it violates the schema. */
export function serializeConfig(config) {
  const result = configSchema.safeParse(config);
  return result.success ? JSON.stringify(result.data) : null;
}

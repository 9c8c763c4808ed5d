import { isPlainObject } from './json';

/** A position in unvalidated JSON. A failed read adds its path to `invalidPaths`, which all positions share. */
export class ValueReader {
  constructor(value, parent = null, key = null) {
    this.value = value;
    this.parent = parent;
    this.key = key;
    this.invalidPaths = parent?.invalidPaths ?? [];
  }

  get path() {
    return this.parent ? [...this.parent.path, this.key] : [];
  }

  get isAbsent() {
    return this.value === undefined;
  }

  getChild(key) {
    return new ValueReader(this.value?.[key], this, key);
  }

  /** Records this position as invalid, and returns `fallback`. */
  rejectValue(fallback) {
    this.invalidPaths.push(this.path);
    return fallback;
  }

  parseValue(schema, fallback) {
    const result = schema.safeParse(this.value);
    return result.success ? result.data : this.rejectValue(fallback);
  }

  parseOptional(schema, fallback) {
    return this.isAbsent ? fallback : this.parseValue(schema, fallback);
  }

  /** Returns false, and records this position as invalid, unless the value is an object. */
  checkObject() {
    return isPlainObject(this.value) || this.rejectValue(false);
  }

  /**
   * Returns the results of `readItem` for an optional array, without the undefined ones. Of the items that have the
   * same `getKey`, the first is kept and the others are invalid.
   */
  parseList(readItem, getKey) {
    if (this.isAbsent) return [];
    if (!Array.isArray(this.value)) return this.rejectValue([]);
    const itemsByKey = new Map();
    for (const index of this.value.keys()) {
      const itemReader = this.getChild(index);
      const item = readItem(itemReader);
      if (item === undefined) continue;
      const key = getKey(item, index);
      if (itemsByKey.has(key)) itemReader.rejectValue();
      else itemsByKey.set(key, item);
    }
    return [...itemsByKey.values()];
  }
}

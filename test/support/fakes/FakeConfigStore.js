import { parseConfig } from '../../../src/utils/configuration/configText';
import { setSettings } from '../../../src/utils/configuration/configUpdates';
import { createEmitter } from './createEmitter';
import { createGate } from './createGate';

/** `text` can be any string. `failingMethods` makes calls fail, and the gates delay them. */
export class FakeConfigStore {
  mappingEnabled = null;
  rejectedText = null;
  savedTexts = [];
  failingMethods = new Set();
  loadGate = createGate();
  saveGate = createGate();
  #changes = createEmitter();

  constructor(text = null) {
    this.text = text;
  }

  async load() {
    await this.loadGate.waitUntilOpen();
    const { text, mappingEnabled, rejectedText } = this;
    return this.failingMethods.has('load') ? { ok: false } : { ok: true, text, mappingEnabled, rejectedText };
  }

  async save(values) {
    await this.saveGate.waitUntilOpen();
    if (this.failingMethods.has('save')) return { ok: false };
    Object.assign(this, values);
    if ('text' in values) this.savedTexts.push(values.text);
    return { ok: true };
  }

  subscribe(listener) {
    return this.#changes.subscribe(listener);
  }

  /** Returns the configuration that the stored keys make together. */
  getStoredConfig() {
    const { config } = parseConfig(this.text);
    return setSettings(config, { mappingEnabled: this.mappingEnabled ?? config.settings.mappingEnabled });
  }

  /** Writes as the Quick Settings tile does. The change event is separate, because it can arrive late or never. */
  writeFromTile(mappingEnabled) {
    this.mappingEnabled = mappingEnabled;
  }

  emitChange() {
    this.#changes.emit();
  }
}

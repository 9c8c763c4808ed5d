import { parseJson } from '../../../src/utils/configuration/configText';
import { createEmitter } from './createEmitter';
import { createGate } from './createGate';

/** `text` can be any string. `failingMethods` makes calls fail, and the gates delay them. */
export class FakeConfigStore {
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
    return this.failingMethods.has('load') ? { ok: false } : { ok: true, text: this.text };
  }

  async save(text, expectedMappingEnabled) {
    await this.saveGate.waitUntilOpen();
    if (this.failingMethods.has('save')) return { ok: false };
    if (parseJson(this.text)?.settings.mappingEnabled === !expectedMappingEnabled) return { ok: false };
    this.text = text;
    this.savedTexts.push(text);
    return { ok: true };
  }

  async reset(rejectedText) {
    if (this.failingMethods.has('reset')) return { ok: false };
    this.rejectedText = rejectedText;
    this.text = null;
    return { ok: true };
  }

  subscribe(listener) {
    return this.#changes.subscribe(listener);
  }

  getStoredConfig() {
    return JSON.parse(this.text);
  }

  /** Writes as the Quick Settings tile does. The change event is separate, because it can arrive late or never. */
  writeFromTile(mappingEnabled) {
    const config = this.getStoredConfig();
    this.text = JSON.stringify({ ...config, settings: { ...config.settings, mappingEnabled } });
  }

  emitChange() {
    this.#changes.emit();
  }
}

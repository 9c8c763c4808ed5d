import fc from 'fast-check';

import { configArbitrary } from '../support/configArbitrary';
import { createConfigStoreOnFake } from '../support/createConfigStoreOnFake';
import { createDamagedTextArbitrary, validTextArbitrary } from '../support/damagedTextArbitrary';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const storedText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  validTextArbitrary.chain(createDamagedTextArbitrary),
);

async function loadStore(text, mappingEnabled = null) {
  const store = createConfigStoreOnFake(text);
  store.storage.mappingEnabled = mappingEnabled;
  await store.getState().loadConfig();
  return store;
}

test('any stored text stays as it is, or is kept while the user is told', () => {
  const property = fc.asyncProperty(storedText, async (text) => {
    const { storage, reports } = await loadStore(text);

    expect(reports.length > 0 ? storage.rejectedText : storage.text).toBe(text);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});

test('any stored text gives the same configuration at the next start, with no report', () => {
  const property = fc.asyncProperty(storedText, async (text) => {
    const { storage, getState } = await loadStore(text);

    const restarted = await loadStore(storage.text, storage.mappingEnabled);

    expect([restarted.getState().config, restarted.reports]).toEqual([getState().config, []]);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});

test('every valid configuration survives save and load', () => {
  const property = fc.asyncProperty(configArbitrary, async (config) => {
    const { storage, getState } = await loadStore(null);
    await getState().updateConfig(() => config);

    // The round trip through UTF-8 is that of the bridge and the preferences file.
    const reader = await loadStore(Buffer.from(storage.text).toString(), storage.mappingEnabled);

    expect(reader.getState().config).toEqual(config);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});

import fc from 'fast-check';

import { createDefaultConfig } from '../../src/utils/configuration/configDefaults';
import { configSchema } from '../../src/utils/configuration/configSchema';
import { configArbitrary } from '../support/configArbitrary';
import { createConfigStoreOnFake } from '../support/createConfigStoreOnFake';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const validText = configArbitrary.map((config) => JSON.stringify(config));

const splicedText = fc
  .tuple(validText, fc.nat(), fc.nat(20), fc.string({ maxLength: 3 }))
  .map(([text, offset, length, insertion]) => {
    const index = offset % text.length;
    return text.slice(0, index) + insertion + text.slice(index + length);
  });

const textWithReplacedValue = fc
  .tuple(configArbitrary, fc.nat(150), fc.jsonValue())
  .map(([config, valueIndex, replacement]) => {
    let index = 0;
    return JSON.stringify(config, (key, value) => (index++ === valueIndex ? replacement : value));
  });

test('any stored text gives a valid configuration, or a reset that keeps the text', () => {
  const storedText = fc.oneof(fc.string({ unit: 'binary' }), fc.json(), validText, splicedText, textWithReplacedValue);
  const property = fc.asyncProperty(storedText, async (text) => {
    const { storage, reports, getState } = createConfigStoreOnFake(text);

    await getState().loadConfig();

    const outcome = { config: getState().config, reports, text: storage.text, rejectedText: storage.rejectedText };
    expect(outcome).toEqual(
      reports.length > 0
        ? { config: createDefaultConfig(), reports: ['reset'], text: null, rejectedText: text }
        : { config: configSchema.parse(JSON.parse(text)), reports: [], text, rejectedText: null },
    );
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});

test('every valid configuration survives save and load', () => {
  const property = fc.asyncProperty(configArbitrary, async (config) => {
    const writer = createConfigStoreOnFake(null);
    await writer.getState().loadConfig();
    await writer.getState().updateConfig(() => config);
    // The round trip through UTF-8 is that of the bridge and the preferences file.
    const reader = createConfigStoreOnFake(Buffer.from(writer.storage.text).toString());

    await reader.getState().loadConfig();

    expect(reader.getState().config).toEqual(config);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
});

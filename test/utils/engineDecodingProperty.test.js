import fc from 'fast-check';

import { listRemappedButtonIds } from '../../src/utils/configuration/buttons';
import { parseConfig } from '../../src/utils/configuration/configText';
import { createConfig } from '../support/createConfig';
import { createDamagedTextArbitrary, validTextArbitrary } from '../support/damagedTextArbitrary';
import { decodeWithEngine } from '../support/decodeWithEngine';
import { listFixtureTexts } from '../support/fixtures';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { selectBehavior } from '../support/selectBehavior';

const DAMAGED_TEXTS_PER_VALID_TEXT = 10;
const VALID_TEXTS = fc.sample(validTextArbitrary, PROPERTY_OPTIONS);

function expectSameBehavior(texts) {
  const engineResults = decodeWithEngine(texts);
  texts.forEach((text, index) => {
    const config = parseConfig(text)?.config;
    // The text is part of the value, so that a failure shows it.
    expect({ text, ...engineResults[index]?.behavior }).toEqual({ text, ...(config && selectBehavior(config)) });
  });
}

describe('JavaScript and the engine read the same bindings', () => {
  test('from valid texts of both formats', () => {
    expectSameBehavior(VALID_TEXTS);
  });

  test('from the fixtures', () => {
    expectSameBehavior([...listFixtureTexts('config'), ...listFixtureTexts('damaged-config')]);
  });

  test('from damaged texts', () => {
    const sampleDamagedTexts = (text, index) =>
      fc.sample(createDamagedTextArbitrary(text), {
        numRuns: DAMAGED_TEXTS_PER_VALID_TEXT,
        seed: PROPERTY_OPTIONS.seed * VALID_TEXTS.length + index,
      });

    expectSameBehavior(VALID_TEXTS.flatMap(sampleDamagedTexts));
  });

  test('from texts at the limits', () => {
    const createKeysText = (keys) =>
      JSON.stringify(createConfig(Object.fromEntries(keys.map((key, index) => [`key_${index}`, { key }]))));
    const replaceSettings = (valueText) => `{"settings":{"pauseOnCall":false,"excludedPackages":[${valueText}]}}`;

    expectSameBehavior([
      createKeysText(Array.from({ length: 51 }, (_, index) => ({ keyCode: 1000 + index }))),
      ...Array.from({ length: 320 }, (_, keyCode) => createKeysText([{ keyCode }])),
      createKeysText([
        { keyCode: 1015, scanCode: 1 },
        { keyCode: 1015, scanCode: 2 },
      ]),
      replaceSettings('['.repeat(100_000) + ']'.repeat(100_000)),
      replaceSettings(`"a${'.a'.repeat(100_000)}"`),
      '{"settings":{"longPressMs":650,"longPressMs":700}}',
      '{"settings":{"longPressMs":word,"longPressMs":700}}',
      '\ufeff{"settings":{}}',
      '{"settings":{}} {}',
      '{"buttons":{"back":{"debounceMs":-0}}}',
    ]);
  });
});

test('JavaScript and the engine agree on which buttons are remapped', () => {
  // The engine does not know the result of the key check: an undetectable button sends it no event.
  const listInJavaScript = (text) => listRemappedButtonIds({ ...parseConfig(text).config, keyDetection: {} }).sort();

  const engineButtonIds = decodeWithEngine(VALID_TEXTS).map(({ remappedButtonIds }) => remappedButtonIds.sort());

  expect(VALID_TEXTS.map(listInJavaScript)).toEqual(engineButtonIds);
});

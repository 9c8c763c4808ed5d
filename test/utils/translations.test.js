import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../src/utils/text/languages';
import { listMessages } from '../support/listMessages';

const RESOURCE_DIRECTORY = path.join(__dirname, '../../android/app/src/main/res');
const ANDROID_DIRECTORIES = {
  es: 'values-es',
  'pt-BR': 'values-pt',
  de: 'values-de',
  fr: 'values-fr',
  ru: 'values-ru',
  id: 'values-in',
  'zh-Hans': 'values-b+zh+Hans',
  ja: 'values-ja',
};

const readResource = (fileName) => readFileSync(path.join(RESOURCE_DIRECTORY, fileName), 'utf8');
const listPlaceholders = (message) => [...new Set(message.match(/{{\w+}}|<\/?\w+>/g))].sort();

/** Returns the translatable Android strings as [name, text]. */
function listAndroidStrings(directory) {
  const matches = readResource(`${directory}/strings.xml`).matchAll(/<string name="(\w+)">(.*?)<\/string>/g);
  return [...matches].map(([, name, text]) => [name, text]);
}

/** Returns the English messages as [key, message], with one key for each plural category of `language`. */
function listExpectedMessages(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return listMessages(LANGUAGES.en.messages)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, message]) =>
      key.endsWith('_other')
        ? pluralCategories.map((category) => [key.replace(/other$/, category), message])
        : [[key, message]],
    );
}

const listKeys = (entries) => entries.map(([key]) => key).sort();
const mapPlaceholders = (entries) => Object.fromEntries(entries.map(([key, text]) => [key, listPlaceholders(text)]));

describe.each(Object.keys(LANGUAGES))('%s', (language) => {
  const messages = listMessages(LANGUAGES[language].messages);

  test('has the keys of English, with each of its own plural forms', () => {
    expect(listKeys(messages)).toEqual(listKeys(listExpectedMessages(language)));
  });

  test('has the placeholders of English in each message', () => {
    expect(mapPlaceholders(messages)).toEqual(mapPlaceholders(listExpectedMessages(language)));
  });

  test('has no empty message', () => {
    expect(messages.filter(([, message]) => message === '')).toEqual([]);
  });
});

describe.each(Object.keys(LANGUAGES).filter((language) => language !== 'en'))(
  'the Android strings in %s',
  (language) => {
    const strings = listAndroidStrings(ANDROID_DIRECTORIES[language]);

    test('have the names of English', () => {
      expect(listKeys(strings)).toEqual(listKeys(listAndroidStrings('values')));
    });

    test('have no unescaped quote, which the resource compiler rejects or drops', () => {
      expect(strings.filter(([, text]) => /(?<!\\)['"]/.test(text))).toEqual([]);
    });
  },
);

test('the per-app language setting offers exactly the translated languages', () => {
  const matches = readResource('xml/locale_config.xml').matchAll(/<locale android:name="(.+?)"/g);

  expect([...matches].map(([, tag]) => tag).sort()).toEqual(Object.keys(LANGUAGES).sort());
});

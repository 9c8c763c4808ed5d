import { selectLanguage } from '../../src/utils/text/languages';

test.each([
  [['de-AT'], 'de'],
  [['es-419'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['id-ID'], 'id'],
  [['in-ID'], 'id'],
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'en'],
  [['zh-Hant-CN'], 'en'],
  [['fry-NL'], 'en'],
  [['ko-KR', 'ja-JP', 'en-US'], 'ja'],
  [['en-GB', 'ru-RU'], 'en'],
  [[], 'en'],
])('the preferred tags %j select %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});

describe('without the platform’s Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  let i18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    jest.isolateModules(() => {
      ({ i18n } = require('../../src/utils/text/i18n'));
    });
  });

  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    [1, '1 приложение'],
    [3, '3 приложения'],
    [5, '5 приложений'],
    [11, '11 приложений'],
    [21, '21 приложение'],
  ])('a count of %i is "%s" in Russian', (count, expectedText) => {
    expect(i18n.t('common.appCount', { lng: 'ru', count })).toBe(expectedText);
  });
});

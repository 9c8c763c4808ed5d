import { screen } from '@testing-library/react-native';

import { LANGUAGES } from '../../src/utils/text/languages';
import { pauseApp, renderApp, resumeApp } from '../support/renderApp';

const getTitle = (language) => screen.getByRole('heading', { name: LANGUAGES[language].messages.tabs.Buttons });

test.each(['pt-BR', 'zh-Hans'])('the app starts in the preferred language %s', async (language) => {
  await renderApp({ languageTags: [language] });

  expect(getTitle(language)).toBeOnTheScreen();
});

test('a language that changed in the background applies on resume', async () => {
  const { localeService } = await renderApp();

  await pauseApp();
  localeService.languageTags = ['de-DE'];
  await resumeApp();

  expect(getTitle('de')).toBeOnTheScreen();
});

test('a language that changed between two mounts of one JavaScript runtime applies', async () => {
  await renderApp({ languageTags: ['ja-JP'] });
  screen.unmount();

  await renderApp({ languageTags: ['ko-KR'] });

  expect(getTitle('en')).toBeOnTheScreen();
});

test('Russian uses the system font at the weight of the Figtree title', async () => {
  await renderApp({ languageTags: ['ru-RU'] });

  expect(getTitle('ru')).toHaveStyle({ fontFamily: 'sans-serif', fontWeight: '800' });
});

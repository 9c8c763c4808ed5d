import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import id from './locales/id.json';
import ja from './locales/ja.json';
import ptBR from './locales/pt-BR.json';
import ru from './locales/ru.json';
import zhHans from './locales/zh-Hans.json';

export const FALLBACK_LANGUAGE = 'en';

/**
 * The languages by BCP 47 tag. `tagPattern` matches the system's tags that a language serves.
 * Figtree has no Cyrillic or CJK glyphs, so those languages use the system font.
 */
export const LANGUAGES = {
  en: { messages: en, tagPattern: /^en\b/, fontFamilyId: 'figtree' },
  es: { messages: es, tagPattern: /^es\b/, fontFamilyId: 'figtree' },
  'pt-BR': { messages: ptBR, tagPattern: /^pt\b/, fontFamilyId: 'figtree' },
  de: { messages: de, tagPattern: /^de\b/, fontFamilyId: 'figtree' },
  fr: { messages: fr, tagPattern: /^fr\b/, fontFamilyId: 'figtree' },
  ru: { messages: ru, tagPattern: /^ru\b/, fontFamilyId: 'system' },
  // Before Android 15, the code of Indonesian is "in".
  id: { messages: id, tagPattern: /^(id|in)\b/, fontFamilyId: 'figtree' },
  // Without a script, the regions TW, HK and MO imply Traditional Chinese.
  'zh-Hans': { messages: zhHans, tagPattern: /^zh\b(?!-(Hant|TW|HK|MO)\b)/, fontFamilyId: 'system' },
  ja: { messages: ja, tagPattern: /^ja\b/, fontFamilyId: 'system' },
};

/** Returns the language that serves the earliest of `languageTags`, which are in the user's order of preference. */
export function selectLanguage(languageTags) {
  for (const tag of languageTags) {
    const language = Object.keys(LANGUAGES).find((candidate) => LANGUAGES[candidate].tagPattern.test(tag));
    if (language) return language;
  }
  return FALLBACK_LANGUAGE;
}

import en from './locales/en';

export const FALLBACK_LANGUAGE = 'en';

/**
 * The languages by BCP 47 tag. `tagPattern` matches the system's tags that a language serves.
 * Figtree has no Cyrillic or CJK glyphs, so those languages use the system font.
 */
export const LANGUAGES = {
  en: { messages: en, tagPattern: /^en\b/, fontFamilyId: 'figtree' },
};

/** Returns the language that serves the earliest of `languageTags`, which are in the user's order of preference. */
export function selectLanguage(languageTags) {
  for (const tag of languageTags) {
    const language = Object.keys(LANGUAGES).find((candidate) => LANGUAGES[candidate].tagPattern.test(tag));
    if (language) return language;
  }
  return FALLBACK_LANGUAGE;
}

// Hermes has no Intl.PluralRules, and without it i18next silently uses the English plural rule for every language.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { FALLBACK_LANGUAGE, LANGUAGES, selectLanguage } from './languages';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  resources: Object.fromEntries(
    Object.entries(LANGUAGES).map(([language, { messages }]) => [language, { translation: messages }]),
  ),
  initAsync: false,
  // React Native renders strings as plain text, so HTML escaping would corrupt app labels.
  interpolation: { escapeValue: false },
});

/** Switches to the user's current language. The service keeps JavaScript alive across a change of language. */
export function applyPreferredLanguage(localeService) {
  const language = selectLanguage(localeService.getLanguageTags());
  if (language !== i18n.language) i18n.changeLanguage(language);
}

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as plain text, so HTML escaping would corrupt app labels.
  interpolation: { escapeValue: false },
});

import { getLocales } from 'react-native-localize';

export function createLocaleService() {
  return {
    /** Returns the preferred BCP 47 tags, the per-app language first. They can change while JavaScript runs. */
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  };
}

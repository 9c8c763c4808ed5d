export const localeService = {
  getLanguageTags: () => [...navigator.languages],
};

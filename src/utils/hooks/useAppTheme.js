import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { i18n } from '../text/i18n';
import { LANGUAGES } from '../text/languages';
import { createTheme } from '../theme';

/** Returns the theme for the system's color scheme, with the fonts of the current language. */
export function useAppTheme() {
  const isDark = useColorScheme() === 'dark';
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const { fontFamilyId } = LANGUAGES[language];
  return useMemo(() => createTheme({ isDark, fontFamilyId }), [isDark, fontFamilyId]);
}

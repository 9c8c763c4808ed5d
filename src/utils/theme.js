import { configureFonts } from 'react-native-paper';

export const SPACING = { page: 16, group: 12, row: 2 };
export const RADII = { hero: 28, group: 24, row: 4, pill: 999 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const TRANSITION_MS = 160;

const FONT_FAMILIES = {
  // Each weight is its own font file, so a fontWeight other than 400 would make Android synthesize bold.
  figtree: {
    regular: { fontFamily: 'Figtree-Regular', fontWeight: '400' },
    semiBold: { fontFamily: 'Figtree-SemiBold', fontWeight: '400' },
    extraBold: { fontFamily: 'Figtree-ExtraBold', fontWeight: '400' },
  },
  system: {
    regular: { fontFamily: 'sans-serif', fontWeight: '400' },
    semiBold: { fontFamily: 'sans-serif', fontWeight: '600' },
    extraBold: { fontFamily: 'sans-serif', fontWeight: '800' },
  },
};

function createFont(face, fontSize, lineHeight, letterSpacing = 0) {
  return { ...face, fontSize, lineHeight, letterSpacing };
}

function createFonts({ regular, semiBold, extraBold }) {
  return {
    ...configureFonts({ config: { ...regular, letterSpacing: 0 } }),
    display: createFont(extraBold, 68, 76, -2),
    pageTitle: createFont(extraBold, 32, 40, -0.5),
    heroTitle: createFont(extraBold, 28, 34, -0.4),
    heading: createFont(extraBold, 22, 28, -0.2),
    narrowHeading: createFont(extraBold, 19, 25, -0.2),
    rowTitle: createFont(semiBold, 16, 22),
    body: createFont(regular, 15, 22),
    label: createFont(semiBold, 14, 20),
    supporting: createFont(regular, 13.5, 18),
    supportingStrong: createFont(semiBold, 13.5, 18),
    badge: createFont(semiBold, 12, 16),
    caption: createFont(regular, 12, 16),
  };
}

// The hero card is dark in both themes.
const HERO_COLORS = {
  onHero: '#FFFFFF',
  onHeroVariant: '#B9C4E8',
  highlight: '#FFC640',
  heroInset: '#0A1230',
  heroOutline: '#5A6AA8',
  heroScreen: '#24378A',
  heroScreenContent: '#3B54B8',
};

const LIGHT_COLORS = {
  background: '#EEF1F8',
  surface: '#FFFFFF',
  surfaceVariant: '#E3E8F3',
  onSurface: '#141B2D',
  onSurfaceVariant: '#535D73',
  outline: '#737D94',
  disabled: '#B4BBCB',
  dialog: '#FFFFFF',
  sheet: '#EEF1F8',
  primary: '#2149D1',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDE5FF',
  onPrimaryContainer: '#12309B',
  hero: '#121D42',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FFE2DE',
  success: '#12683C',
  successContainer: '#D4F3E0',
  inverseSurface: '#252D42',
  inverseOnSurface: '#E8ECF8',
};

const DARK_COLORS = {
  background: '#0C101B',
  surface: '#181E2E',
  surfaceVariant: '#252D42',
  onSurface: '#E8ECF8',
  onSurfaceVariant: '#A3ADC4',
  outline: '#7E88A0',
  disabled: '#4B5570',
  dialog: '#2A334B',
  sheet: '#101523',
  primary: '#AFC2FF',
  onPrimary: '#0B2277',
  primaryContainer: '#22357A',
  onPrimaryContainer: '#DDE5FF',
  hero: '#1A2A63',
  error: '#FFB4AB',
  onError: '#5C1512',
  errorContainer: '#5C1512',
  success: '#86DBA9',
  successContainer: '#12402A',
  inverseSurface: '#E3E8F3',
  inverseOnSurface: '#141B2D',
};

/** Returns the values that PaperProvider lays over its own theme. `fontFamilyId` is "figtree" or "system". */
export function createTheme({ isDark, fontFamilyId = 'figtree' }) {
  return {
    dark: isDark,
    fonts: createFonts(FONT_FAMILIES[fontFamilyId]),
    colors: { ...HERO_COLORS, ...(isDark ? DARK_COLORS : LIGHT_COLORS) },
  };
}

/** The background and foreground color names of tiles, badges, buttons and banners. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  success: { background: 'successContainer', foreground: 'success' },
  error: { background: 'errorContainer', foreground: 'error' },
  destructive: { background: 'error', foreground: 'onError' },
  highlight: { background: 'highlight', foreground: 'hero' },
  text: { foreground: 'primary' },
  errorText: { foreground: 'error' },
};

import { createTheme, TONES } from '../../src/utils/theme';
import { getContrastRatio, MIN_CONTRAST_RATIO } from '../support/getContrastRatio';

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  surface: ['onSurface', 'onSurfaceVariant', 'primary', 'error'],
  surfaceVariant: ['onSurface'],
  hero: ['onHero', 'onHeroVariant', 'highlight'],
  inverseSurface: ['inverseOnSurface'],
};

const COLOR_PAIRS = [
  ...Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, foregrounds]) =>
    foregrounds.map((foreground) => ({ foreground, background })),
  ),
  ...Object.values(TONES).filter(({ background }) => background),
];

describe.each([
  ['light', createTheme({ isDark: false })],
  ['dark', createTheme({ isDark: true })],
])('%s theme', (_, { colors }) => {
  test.each(COLOR_PAIRS)('$foreground on $background has enough contrast', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

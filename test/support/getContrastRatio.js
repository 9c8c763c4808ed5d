export const MIN_CONTRAST_RATIO = 4.5;

function getLuminance(hexColor) {
  if (!/^#[0-9a-f]{6}$/i.test(hexColor)) throw new Error(`hexColor "${hexColor}" is not of the form #RRGGBB`);
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of two #RRGGBB colors. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

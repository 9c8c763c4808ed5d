import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;
const MIN_WIDE_ROW_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 480;
const MAX_FEW_LINES_HEIGHT = 660;
const MIN_ASPECT_RATIO = 1.5;

/** Returns true when the font is so large for the window that side-by-side content must stack. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Returns true when a button or badge beside a text would leave it about one word a line, as at 320 dp. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_ROW_WIDTH;
}

/** Returns true when the window is low for its font size: on a small phone, with large text, or in landscape. */
export function useIsHeightConstrained() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale <= MAX_FEW_LINES_HEIGHT;
}

/** Returns true when height is scarce and width is not, as on a phone in landscape. */
export function useIsShortWindow() {
  const { width, height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT && width > MIN_ASPECT_RATIO * height;
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** Returns true when the font is so large for the window that side-by-side content must stack. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** Returns true when height is scarce, as on a phone in landscape or in split screen. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

import { useWindowDimensions } from 'react-native';

const REGULAR_WINDOW_MIN_WIDTH = 375;

export function useIsNarrowWindow() {
  return useWindowDimensions().width < REGULAR_WINDOW_MIN_WIDTH;
}

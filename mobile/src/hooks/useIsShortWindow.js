import { useWindowDimensions } from 'react-native';

const REGULAR_WINDOW_MIN_HEIGHT = 700;

export function useIsShortWindow() {
  return useWindowDimensions().height < REGULAR_WINDOW_MIN_HEIGHT;
}

import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';

/** How much of the next card shows, so that the row reads as scrollable. */
const NEXT_CARD_VISIBLE_WIDTH = 44;
const MAX_CARD_WIDTH = 398;

export function useFeaturedCardWidth({ hasNextCard }) {
  const fullWidth = Math.min(useSafeAreaFrame().width - 2 * spacing.lg, MAX_CARD_WIDTH);
  return hasNextCard ? fullWidth - NEXT_CARD_VISIBLE_WIDTH : fullWidth;
}

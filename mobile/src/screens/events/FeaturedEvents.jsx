import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import FeaturedEventCard from './FeaturedEventCard';

/** How much of the next card shows, so that the row reads as scrollable. */
const NEXT_CARD_VISIBLE_WIDTH = 44;
const MAX_CARD_WIDTH = 398;

export default function FeaturedEvents({ events, nowMs }) {
  const fullWidth = Math.min(useSafeAreaFrame().width - 2 * spacing.lg, MAX_CARD_WIDTH);
  const cardWidth = events.length > 1 ? fullWidth - NEXT_CARD_VISIBLE_WIDTH : fullWidth;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      contentContainerStyle={styles.row}
    >
      {events.map((event) => (
        <FeaturedEventCard key={event.id} event={event} nowMs={nowMs} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});

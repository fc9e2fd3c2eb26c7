import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import FeaturedEventCard from './FeaturedEventCard';
import { useFeaturedCardWidth } from './useFeaturedCardWidth';

export default function FeaturedEvents({ events, nowMs }) {
  const cardWidth = useFeaturedCardWidth({ hasNextCard: events.length > 1 });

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

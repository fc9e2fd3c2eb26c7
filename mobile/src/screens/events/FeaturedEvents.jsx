import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import FeaturedEventCard from './FeaturedEventCard';
import { useFeaturedCardWidth } from './useFeaturedCardWidth';

const NEIGHBOR_SCALE = 0.92;
/** In cards. The last card stops short of its snap point, and must have its full size there. */
const FULL_SIZE_DISTANCE = 0.25;

export default function FeaturedEvents({ events, nowMs }) {
  const cardWidth = useFeaturedCardWidth({ hasNextCard: events.length > 1 });
  const snapInterval = cardWidth + spacing.md;
  const scrollIndex = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((scroll) =>
    scrollIndex.set(scroll.contentOffset.x / snapInterval),
  );

  return (
    <Animated.ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={snapInterval}
      decelerationRate="fast"
      contentContainerStyle={styles.row}
      onScroll={handleScroll}
    >
      {events.map((event, index) => (
        <CarouselItem key={event.id} index={index} scrollIndex={scrollIndex}>
          <FeaturedEventCard event={event} nowMs={nowMs} width={cardWidth} />
        </CarouselItem>
      ))}
    </Animated.ScrollView>
  );
}

/** Shrinks with the distance of `index` from `scrollIndex`, which is fractional during a swipe. */
function CarouselItem({ index, scrollIndex, children }) {
  const minScale = useReducedMotion() ? 1 : NEIGHBOR_SCALE;
  const scaleStyle = useAnimatedStyle(() => {
    const distance = Math.abs(index - scrollIndex.get());
    return { transform: [{ scale: interpolate(distance, [FULL_SIZE_DISTANCE, 1], [1, minScale], 'clamp') }] };
  });
  return <Animated.View style={[styles.item, scaleStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  item: { flexDirection: 'row' },
});

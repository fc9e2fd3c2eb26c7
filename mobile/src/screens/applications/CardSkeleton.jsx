import { StyleSheet } from 'react-native';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

/** The placeholder of a column of cards, one for each of `heights`. */
export default function CardSkeleton({ heights }) {
  return (
    <Skeleton style={styles.cards}>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} width="100%" height={height} radius={radii.card} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { flexShrink: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm, overflow: 'hidden' },
});

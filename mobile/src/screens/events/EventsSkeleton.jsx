import { StyleSheet } from 'react-native';
import ListSkeleton from '../../components/ListSkeleton';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { useFeaturedCardWidth } from './useFeaturedCardWidth';

export default function EventsSkeleton() {
  const cardWidth = useFeaturedCardWidth({ hasNextCard: true });

  return (
    <>
      <Skeleton style={styles.featured}>
        <SkeletonBlock width={120} height={24} />
        <SkeletonBlock width={cardWidth} height={cardWidth} radius={radii.card} />
      </Skeleton>
      <ListSkeleton rowCount={2} imageWidth={88} imageHeight={88} />
    </>
  );
}

const styles = StyleSheet.create({
  featured: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});

import { StyleSheet } from 'react-native';
import ListSkeleton from '../../components/ListSkeleton';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

export default function EventsSkeleton() {
  return (
    <>
      <Skeleton style={styles.featured}>
        <SkeletonBlock width={120} height={22} />
        <SkeletonBlock width="88%" height={320} radius={radii.card} />
      </Skeleton>
      <ListSkeleton rowCount={2} imageWidth={88} imageHeight={88} />
    </>
  );
}

const styles = StyleSheet.create({ featured: { gap: spacing.md, padding: spacing.lg } });

import { StyleSheet, View } from 'react-native';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../constants/theme';
import { ICON_SIZE } from './CircleIdentity';

export default function CircleSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <View style={styles.identity}>
        <SkeletonBlock width={ICON_SIZE} height={ICON_SIZE} radius={radii.full} />
        <View style={styles.lines}>
          <SkeletonBlock width="35%" height={16} />
          <SkeletonBlock width="75%" height={22} />
          <SkeletonBlock width="45%" height={12} />
        </View>
      </View>
      <SkeletonBlock width="100%" height={sizes.touchTarget} radius={radii.control} />
      <SkeletonBlock width="100%" height={176} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});

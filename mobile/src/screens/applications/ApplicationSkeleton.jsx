import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

const MILESTONE_COUNT = 3;

/** The placeholder of an application's ticket and timeline. */
export default function ApplicationSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <Card style={styles.ticket}>
        <SkeletonBlock width="25%" height={24} />
        <SkeletonBlock width="70%" height={24} />
        <SkeletonBlock width="45%" height={12} />
        <View style={styles.row}>
          <SkeletonBlock width={70} height={100} />
          <TextSkeleton />
        </View>
        <SkeletonBlock width="100%" height={16} />
        <SkeletonBlock width="100%" height={16} />
      </Card>
      {Array.from({ length: MILESTONE_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={28} height={28} radius={radii.full} />
          <TextSkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

function TextSkeleton() {
  return (
    <View style={styles.lines}>
      <SkeletonBlock width="55%" height={16} />
      <SkeletonBlock width="35%" height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexShrink: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm, overflow: 'hidden' },
  ticket: { gap: spacing.lg, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});

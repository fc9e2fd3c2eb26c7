import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import Skeleton, { SkeletonBlock } from './Skeleton';

/** The placeholder of a list whose rows have an image and three lines. */
export default function ListSkeleton({ rowCount = 6, imageWidth = 52, imageHeight = 74 }) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={imageWidth} height={imageHeight} />
          <View style={styles.lines}>
            <SkeletonBlock width="60%" height={16} />
            <SkeletonBlock width="80%" height={12} />
            <SkeletonBlock width="30%" height={16} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: spacing.lg, padding: spacing.lg, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});

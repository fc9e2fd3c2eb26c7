import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import Skeleton, { SkeletonBlock } from './Skeleton';

const FIELD_COUNT = 4;

/** The placeholder of a form whose record is loading. */
export default function FormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <SkeletonBlock width="35%" height={14} />
          <SkeletonBlock width="100%" height={sizes.input} radius={radii.control} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xl, padding: spacing.lg },
  field: { gap: spacing.sm },
});

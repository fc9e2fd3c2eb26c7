import { StyleSheet, View } from 'react-native';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';

export default function MessageSkeleton({ cardCount }) {
  const styles = useStyles(createStyles);
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={styles.card}>
          <View style={styles.header}>
            <SkeletonBlock width={40} height={40} radius={radii.full} />
            <SkeletonBlock width="35%" height={14} />
          </View>
          <SkeletonBlock width="90%" height={12} />
          <SkeletonBlock width="55%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    cards: { gap: spacing.md },
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  });

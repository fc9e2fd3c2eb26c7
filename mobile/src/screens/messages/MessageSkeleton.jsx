import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { radii, spacing } from '../../constants/theme';

export default function MessageSkeleton({ cardCount }) {
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.header}>
            <SkeletonBlock width={36} height={36} radius={radii.full} />
            <SkeletonBlock width="35%" height={14} />
          </View>
          <SkeletonBlock width="90%" height={12} />
          <SkeletonBlock width="55%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

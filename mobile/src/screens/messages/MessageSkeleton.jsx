import { StyleSheet } from 'react-native';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';

export default function MessageSkeleton({ cardCount }) {
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <SkeletonBlock key={index} width="100%" height={112} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });

import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Panel from './Panel';

/** Lists what an action will do. Each of `consequences` is `{icon, text}`. */
export default function ConsequenceList({ consequences }) {
  return (
    <Panel role="list" style={styles.list}>
      {consequences.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.item}>
          <Icon name={icon} size={18} color="textSecondary" style={styles.icon} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.md },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});

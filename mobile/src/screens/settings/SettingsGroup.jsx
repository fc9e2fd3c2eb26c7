import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import { spacing } from '../../constants/theme';

export default function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      <Panel style={styles.rows}>{children}</Panel>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm }, rows: { paddingVertical: spacing.xs } });

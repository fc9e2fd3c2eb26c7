import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import ListPanel from '../../components/ListPanel';
import { spacing } from '../../constants/theme';

export default function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      <ListPanel>{children}</ListPanel>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });

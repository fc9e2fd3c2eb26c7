import AppText from '@meguri/mobile/src/components/AppText';
import { spacing } from '@meguri/mobile/src/constants/theme';
import { StyleSheet, View } from 'react-native';

export default function PanelSection({ title, description, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText selectable variant="caption" color="textSecondary">
        {description}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });

import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import ListRow from './ListRow';

/** A `ListRow` that toggles `value`. The whole row is the control. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        thumbColor={colors.onImage}
        trackColor={{ false: colors.mapSpaceEdge, true: colors.brand }}
      />
    </View>
  );

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={indicator}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });

import { StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import Panel from './Panel';

/** A `Panel` of `ListRow` elements, which have their own vertical padding. */
export default function ListPanel(panelProps) {
  return <Panel style={styles.panel} {...panelProps} />;
}

const styles = StyleSheet.create({ panel: { paddingVertical: spacing.xs } });

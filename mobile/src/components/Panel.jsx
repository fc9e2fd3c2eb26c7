import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';

/** A filled, rounded group of related content. */
export default function Panel({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.fill },
  });

import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';

/** An outlined, rounded container for one record. */
export default function Card({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });

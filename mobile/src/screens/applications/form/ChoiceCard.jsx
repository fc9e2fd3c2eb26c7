import { StyleSheet } from 'react-native';
import PressableScale from '../../../components/PressableScale';
import { radii, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';

/** An outlined card that acts as a `radio` or a `checkbox`, as given by `role`. */
export default function ChoiceCard({ isSelected, isInvalid, style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return (
    <PressableScale
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, isInvalid && styles.invalid, style]}
      {...pressableProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.action, backgroundColor: colors.tint },
    invalid: { borderColor: colors.danger },
  });

import { StyleSheet, View } from 'react-native';
import { FIXED_HEIGHT_MAX_FONT_SCALE, radii, shadows, sizes, spacing } from '../constants/theme';
import { useStyles } from '../context/ThemeContext';
import AppText from './AppText';
import PressableScale from './PressableScale';

/** Selects one of a few `options`, each `{value, label}`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={FIXED_HEIGHT_MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.fill },
    target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
    segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.image },
    label: { textAlign: 'center' },
    selected: {
      backgroundColor: colors.selectedSegment,
      borderWidth: 1,
      borderColor: colors.border,
      ...shadows.control,
    },
  });

import { COLOR_LABELS } from '@meguri/common/colors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import ColorDot from '../ColorDot';

/** Selects any of the colors that `stops` use. With a single color there is nothing to put first. */
export default function PriorityColorPicker({ stops, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const usedColors = COLOR_LABELS.filter((color) => stops.some((stop) => stop.check.colorLabel === color));
  if (usedColors.length < 2) return null;

  function renderOption(colorLabel) {
    const isSelected = value.includes(colorLabel);
    const toggledValue = isSelected ? value.filter((color) => color !== colorLabel) : [...value, colorLabel];
    return (
      <PressableScale
        key={colorLabel}
        role="checkbox"
        aria-checked={isSelected}
        style={[styles.option, isSelected && styles.selected]}
        onPress={() => onChange(toggledValue)}
      >
        <ColorDot colorLabel={colorLabel} />
        <AppText variant="label" style={styles.label}>
          {t(`colors.${colorLabel}`)}
        </AppText>
        <Icon
          name={isSelected ? 'check' : 'plus'}
          size={14}
          color={isSelected ? 'action' : 'textSecondary'}
        />
      </PressableScale>
    );
  }

  return (
    <View style={styles.picker}>
      <AppText role="heading" variant="subheading">
        {t('shortening.priority')}
      </AppText>
      <View style={styles.options}>{usedColors.map(renderOption)}</View>
      <AppText variant="footnote" color="textSecondary">
        {t('shortening.priorityHint')}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    picker: { gap: spacing.sm },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    option: {
      flexGrow: 1,
      flexBasis: '40%',
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.fill,
    },
    label: { flexGrow: 1 },
    selected: { borderColor: colors.action, backgroundColor: colors.tint },
  });

import { COLOR_LABELS, LABEL_COLORS } from '@meguri/common/colors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../constants/theme';
import Icon from './Icon';
import PressableScale from './PressableScale';

/** Selects one of the six label colors. `value` is undefined for a circle that is not checked. */
export default function ColorPicker({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('circles.colorLabel')} style={styles.row}>
      {COLOR_LABELS.map((colorLabel) => {
        const isSelected = colorLabel === value;
        const color = LABEL_COLORS[colorLabel];
        return (
          <PressableScale
            key={colorLabel}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`colors.${colorLabel}`)}
            style={[styles.ring, isSelected && { borderColor: color }]}
            onPress={() => onChange(colorLabel)}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {isSelected && <Icon name="check" size={18} color="onLabelColor" />}
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});

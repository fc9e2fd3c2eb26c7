import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MAX_ITEM_QUANTITY } from '../../constants/limits';
import { radii, sizes } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from '../AppText';
import IconButton from '../IconButton';

export default function QuantityStepper({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  function changeValue(newValue) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        {t('shopping.quantity')}
      </AppText>
      <View style={styles.stepper}>
        <IconButton
          variant="plain"
          icon="minus"
          label={t('shopping.decrease')}
          disabled={value <= 1}
          onPress={() => changeValue(value - 1)}
        />
        <AppText variant="heading" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          variant="plain"
          icon="plus"
          label={t('shopping.increase')}
          disabled={value >= MAX_ITEM_QUANTITY}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    stepper: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.fill,
    },
    value: { minWidth: 36, textAlign: 'center' },
  });

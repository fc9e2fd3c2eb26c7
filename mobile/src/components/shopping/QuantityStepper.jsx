import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { MAX_ITEM_QUANTITY } from '../../constants/limits';
import AppText from '../AppText';
import FieldBox from '../FieldBox';
import FieldGroup from '../FieldGroup';
import IconButton from '../IconButton';

export default function QuantityStepper({ value, onChange }) {
  const { t } = useTranslation();

  function changeValue(newValue) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  return (
    <FieldGroup label={t('shopping.quantity')}>
      <FieldBox>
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
      </FieldBox>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36, textAlign: 'center' } });

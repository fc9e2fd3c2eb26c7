import { createIntegerRules, createTextRules } from '@meguri/common/validationRules';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ITEM_PRICE_YEN, MAX_ITEM_TITLE_LENGTH } from '../../constants/limits';
import { spacing } from '../../constants/theme';
import FormTextField from '../FormTextField';
import SegmentedControl from '../SegmentedControl';
import QuantityStepper from './QuantityStepper';

const STATUSES = ['planned', 'bought', 'missed'];

export default function ShoppingItemFields({ control, isNew }) {
  const { t } = useTranslation();
  const priceRules = createIntegerRules(t, { max: MAX_ITEM_PRICE_YEN });
  const statusOptions = STATUSES.map((value) => ({ value, label: t(`shopping.statuses.${value}`) }));

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('shopping.itemTitle')}
        placeholder={t('shopping.itemPlaceholder')}
        autoFocus={isNew}
        rules={createTextRules(t, { isRequired: true, maxLength: MAX_ITEM_TITLE_LENGTH })}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="priceText"
          label={t('shopping.price')}
          placeholder="0"
          inputMode="numeric"
          // A price is often unknown before the event.
          rules={{ validate: (text) => text === '' || priceRules.validate(text) }}
          style={styles.price}
        />
        <Controller
          control={control}
          name="quantity"
          render={({ field }) => <QuantityStepper value={field.value} onChange={field.onChange} />}
        />
      </View>
      {!isNew && (
        <Controller
          control={control}
          name="status"
          render={({ field }) => (
            <SegmentedControl
              label={t('shopping.status')}
              options={statusOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md }, price: { flex: 1 } });

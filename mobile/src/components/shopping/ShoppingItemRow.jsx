import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useShoppingActions } from '../../hooks/useShoppingItems';
import { sumPrices } from '../../utils/shoppingTotals';
import AppText from '../AppText';
import Badge from '../Badge';
import IconButton from '../IconButton';
import PressableScale from '../PressableScale';
import RoundCheckbox from '../RoundCheckbox';
import SyncErrorNotice from '../SyncErrorNotice';

export default function ShoppingItemRow({ eventId, item, isSoldOut, onEdit }) {
  const { t } = useTranslation();
  const { updateItem, retryItem } = useShoppingActions(eventId);
  const { title, priceYen, quantity, status } = item;
  const isMissed = status === 'missed';
  const color = status === 'planned' ? 'text' : 'textSecondary';

  function toggleStatus(newStatus) {
    updateItem(item.id, { status: status === newStatus ? 'planned' : newStatus });
  }

  return (
    <View>
      <View style={styles.row}>
        <RoundCheckbox
          label={t('shopping.markBought', { title })}
          isChecked={status === 'bought'}
          onChange={() => toggleStatus('bought')}
        />
        <PressableScale accessibilityHint={t('shopping.editItem')} style={styles.summary} onPress={onEdit}>
          <AppText variant="bodyStrong" color={color} numberOfLines={2} style={isMissed && styles.missed}>
            {title}
          </AppText>
          <View style={styles.priceLine}>
            <AppText variant="code" color={color}>
              {formatYen(sumPrices([item]))}
            </AppText>
            {quantity > 1 && (
              <AppText
                variant="footnote"
                color="textSecondary"
              >{`${formatYen(priceYen)} × ${quantity}`}</AppText>
            )}
            {isMissed && <Badge tone="danger" label={t('shopping.statuses.missed')} />}
            {isSoldOut && status === 'planned' && <Badge tone="warning" label={t('common.soldOut')} />}
          </View>
        </PressableScale>
        <IconButton
          role="checkbox"
          aria-checked={isMissed}
          variant="plain"
          icon="x-circle"
          color={isMissed ? 'danger' : 'textSecondary'}
          label={t('shopping.markMissed', { title })}
          onPress={() => toggleStatus('missed')}
        />
      </View>
      <SyncErrorNotice reason={item.syncError} onRetry={() => retryItem(item.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: { flex: 1, minHeight: sizes.input, justifyContent: 'center', paddingVertical: spacing.xs },
  missed: { textDecorationLine: 'line-through' },
  priceLine: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});

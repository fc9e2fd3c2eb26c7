import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import { spacing } from '../../constants/theme';
import { useCatalogProducts } from '../../hooks/useCatalog';
import { useCircleItems } from '../../hooks/useCircleItems';
import { sumPrices } from '../../utils/shoppingTotals';
import { isItemSoldOut } from '../../utils/soldOut';

/** What is still to buy at one circle, and its total. */
export default function PlannedPurchases({ eventId, participationId, lineCount = 2 }) {
  const { t } = useTranslation();
  const products = useCatalogProducts(eventId, participationId);
  const items = useCircleItems(eventId, participationId).filter((item) => item.status === 'planned');

  function describeItem(item) {
    const { title, quantity } = item;
    const description = quantity > 1 ? `${title} ×\u00A0${quantity}` : title;
    return isItemSoldOut(item, products) ? t('map.soldOutItem', { description }) : description;
  }

  if (items.length === 0) return null;
  return (
    <View style={styles.row}>
      <Icon name="shopping-bag" size={13} color="action" />
      <AppText variant="caption" numberOfLines={lineCount} style={styles.titles}>
        {items.map(describeItem).join(t('map.itemSeparator'))}
      </AppText>
      <AppText variant="code" color="action">
        {formatYen(sumPrices(items))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flexShrink: 1 },
});

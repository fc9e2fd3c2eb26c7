import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useCatalogProducts } from '../../hooks/useCatalog';
import { useCircleItems } from '../../hooks/useCircleItems';
import { isItemSoldOut } from '../../utils/soldOut';
import AppText from '../AppText';
import Icon from '../Icon';
import Panel from '../Panel';
import PressableScale from '../PressableScale';
import ShoppingItemRow from './ShoppingItemRow';

/** What the user plans to buy at one circle. `children` head the panel. */
export default function ShoppingPanel({ eventId, participationId, onEditItem, children }) {
  const { t } = useTranslation();
  const items = useCircleItems(eventId, participationId);
  const products = useCatalogProducts(eventId, participationId);

  return (
    <Panel style={styles.panel}>
      {children}
      {items.map((item) => (
        <ShoppingItemRow
          key={item.id}
          eventId={eventId}
          item={item}
          isSoldOut={isItemSoldOut(item, products)}
          onEdit={() => onEditItem(item)}
        />
      ))}
      <PressableScale
        style={styles.addButton}
        onPress={() => onEditItem({ participationId, title: '', priceYen: 0, quantity: 1 })}
      >
        <Icon name="plus" color="action" />
        <AppText variant="label" color="action">
          {t('shopping.addItem')}
        </AppText>
      </PressableScale>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xs },
  addButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
  },
});

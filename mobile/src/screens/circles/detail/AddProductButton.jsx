import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { MAX_ITEM_QUANTITY } from '../../../constants/limits';
import { FIXED_HEIGHT_MAX_FONT_SCALE, radii, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useCircleItems } from '../../../hooks/useCircleItems';
import { useShoppingActions } from '../../../hooks/useShoppingItems';

/** Puts one more of `product` on the shopping list, and shows how many are still to buy. */
export default function AddProductButton({ eventId, participationId, product }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { addItem } = useShoppingActions(eventId);
  const { id: productId, title, priceYen } = product;
  const plannedItem = useCircleItems(eventId, participationId).find(
    (item) => item.productId === productId && item.status === 'planned',
  );
  const quantity = plannedItem?.quantity ?? 0;

  const addition = useMutation({
    mutationFn: () => addItem({ participationId, productId, title, priceYen }),
  });

  function handlePress() {
    if (addition.isPending) return;
    Haptics.selectionAsync();
    addition.mutate();
  }

  return (
    <View>
      <IconButton
        icon="plus"
        label={t(plannedItem ? 'shopping.addAnother' : 'shopping.addProduct', { title, quantity })}
        variant={plannedItem ? 'tinted' : 'filled'}
        color={plannedItem ? 'action' : 'text'}
        disabled={quantity >= MAX_ITEM_QUANTITY}
        onPress={handlePress}
      />
      {plannedItem && (
        <View aria-hidden style={styles.quantity}>
          <AppText variant="badge" color="onAction" maxFontSizeMultiplier={FIXED_HEIGHT_MAX_FONT_SCALE}>
            {quantity}
          </AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    quantity: {
      position: 'absolute',
      top: -spacing.xs,
      right: -spacing.xs,
      minWidth: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.action,
      pointerEvents: 'none',
    },
  });

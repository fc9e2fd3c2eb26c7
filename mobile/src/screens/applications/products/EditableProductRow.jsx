import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import ActionSheet from '../../../components/ActionSheet';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import MediaImage from '../../../components/MediaImage';
import PressableScale from '../../../components/PressableScale';
import ProductPriceLine from '../../../components/ProductPriceLine';
import { spacing } from '../../../constants/theme';
import { ROW_DRAG_DELAY_MS } from '../../../constants/timeouts';
import { useStyles } from '../../../context/ThemeContext';
import SoldOutToggle from './SoldOutToggle';

/**
 * A press opens the editor and a long press drags the row. The handle's menu moves it without dragging.
 * @param {{product: import('@meguri/common/schema').Product}} props
 */
export default function EditableProductRow({ product, index, productCount, onMove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const startDrag = useReorderableDrag();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, participationId, title, priceYen, imageUrl, artworkId, adult, soldOut } = product;
  const dragProps = { delayLongPress: ROW_DRAG_DELAY_MS, onLongPress: startDrag };
  const moveActions = [
    {
      icon: 'chevrons-up',
      label: t('productList.moveToTop'),
      disabled: index === 0,
      onPress: () => onMove(0),
    },
    {
      icon: 'arrow-up',
      label: t('productList.moveUp'),
      disabled: index === 0,
      onPress: () => onMove(index - 1),
    },
    {
      icon: 'arrow-down',
      label: t('productList.moveDown'),
      disabled: index === productCount - 1,
      onPress: () => onMove(index + 1),
    },
  ];

  return (
    <View style={styles.row}>
      <IconButton
        icon="menu"
        variant="plain"
        color="textSecondary"
        label={t('productList.move', { title })}
        onPress={() => setIsMenuOpen(true)}
        {...dragProps}
      />
      <PressableScale
        style={styles.product}
        onPress={() => navigation.navigate('ProductEditor', { participationId, productId: id })}
        {...dragProps}
      >
        <MediaImage url={imageUrl} isDimmed={soldOut} style={styles.image} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <ProductPriceLine priceYen={priceYen} hasSample={artworkId !== null} isAdult={adult} />
        </View>
      </PressableScale>
      <SoldOutToggle product={product} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={title}
        actions={moveActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.sm,
      paddingLeft: spacing.xs,
      paddingRight: spacing.lg,
      backgroundColor: colors.background,
    },
    product: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginRight: spacing.sm,
    },
    image: { width: 52, height: 74 },
    text: { flex: 1, gap: 2 },
  });

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';
import { DIMMED_OPACITY, FIXED_HEIGHT_MAX_FONT_SCALE, radii, sizes, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useSetSoldOut } from '../../../hooks/useProducts';

/** The label is below the icon, which leaves the row's width to the product's title. */
export default function SoldOutToggle({ product }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { mutate: setSoldOut, isPending, variables: pendingSoldOut } = useSetSoldOut(product);
  const soldOut = isPending ? pendingSoldOut : product.soldOut;
  const color = soldOut ? 'onAction' : 'textSecondary';

  return (
    <PressableScale
      role="switch"
      aria-label={t('productList.soldOutLabel', { title: product.title })}
      aria-checked={soldOut}
      aria-busy={isPending}
      disabled={isPending}
      style={[styles.toggle, soldOut && styles.selected, isPending && styles.pending]}
      onPress={() => setSoldOut(!soldOut)}
    >
      <Icon name={soldOut ? 'check-circle' : 'circle'} size={18} color={color} />
      <AppText variant="badge" color={color} maxFontSizeMultiplier={FIXED_HEIGHT_MAX_FONT_SCALE}>
        {t('common.soldOut')}
      </AppText>
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toggle: {
      minWidth: sizes.input,
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.fill,
    },
    selected: { backgroundColor: colors.action },
    pending: { opacity: DIMMED_OPACITY },
  });

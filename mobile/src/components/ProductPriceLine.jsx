import { formatYen } from '@meguri/common/yen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import AppText from './AppText';
import Badge from './Badge';

/** A product's price and badges. `children` are further badges. */
export default function ProductPriceLine({ priceYen, hasSample, isAdult, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <AppText variant="subheading">{priceYen === 0 ? t('circleDetail.free') : formatYen(priceYen)}</AppText>
      {hasSample && <Badge label={t('circleDetail.sample')} />}
      {isAdult && <Badge tone="danger" label={t('circleDetail.adult')} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

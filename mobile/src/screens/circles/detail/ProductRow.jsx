import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import MediaImage from '../../../components/MediaImage';
import PressableScale from '../../../components/PressableScale';
import ProductPriceLine from '../../../components/ProductPriceLine';
import { spacing } from '../../../constants/theme';

/**
 * A press opens the product's image, followed by its sample `artwork`. `children` are trailing controls.
 * `viewerParams` are the route parameters that locate the product list for `SampleViewerScreen`.
 * @param {{product: import('@meguri/common/schema').CatalogProduct, imageUrl?: string | null,
 *   artwork?: import('@meguri/common/schema').Artwork, viewerParams: object}} props
 */
export default function ProductRow({ product, imageUrl, artwork, viewerParams, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <PressableScale
        disabled={!imageUrl && !artwork}
        style={[styles.row, styles.fill]}
        onPress={() => navigation.navigate('SampleViewer', { ...viewerParams, productId: product.id })}
      >
        <MediaImage url={imageUrl} style={styles.image} />
        <View style={[styles.fill, styles.text]}>
          <AppText variant="bodyStrong">{product.title}</AppText>
          <ProductPriceLine priceYen={product.priceYen} hasSample={product.hasSample} isAdult={product.adult}>
            {product.soldOut && <Badge tone="neutral" label={t('common.soldOut')} />}
          </ProductPriceLine>
        </View>
      </PressableScale>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  image: { width: 52, height: 74 },
  text: { gap: 2 },
});

import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Section from '../../../components/Section';
import ShoppingList from '../../../components/shopping/ShoppingList';
import { useCatalogProducts } from '../../../hooks/useCatalog';
import AddProductButton from './AddProductButton';
import ProductRow from './ProductRow';

/** @param {{eventId: number, participationId: number, detail?: import('@meguri/common/schema').CircleDetail}} props */
export default function ProductSection({ eventId, participationId, detail }) {
  const { t } = useTranslation();
  const products = useCatalogProducts(eventId, participationId);

  function renderProduct(product) {
    const { imageUrl, artworkId } = detail?.products.find(({ id }) => id === product.id) ?? {};
    const artwork = detail?.artworks.find(({ id }) => id === artworkId);
    return (
      <ProductRow
        key={product.id}
        product={product}
        imageUrl={imageUrl}
        artwork={artwork}
        viewerParams={{ eventId, participationId }}
      >
        <AddProductButton eventId={eventId} participationId={participationId} product={product} />
      </ProductRow>
    );
  }

  return (
    <>
      <Section title={t('circleDetail.products')}>
        {products?.length === 0 && <AppText color="textSecondary">{t('circleDetail.noProducts')}</AppText>}
        {products?.map(renderProduct)}
      </Section>
      <Section title={t('shopping.title')}>
        <ShoppingList eventId={eventId} participationId={participationId} />
      </Section>
    </>
  );
}

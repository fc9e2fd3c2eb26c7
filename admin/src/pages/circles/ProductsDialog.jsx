import { parseInteger } from '@meguri/common/validationRules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormDialog from '../../components/dialogs/FormDialog';
import QueryDialog from '../../components/dialogs/QueryDialog';
import { useProducts } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { updateProductList } from '../../services/circles';
import { createProductMerger } from '../../utils/productEdits';
import { joinCaption } from '../../utils/text';
import ProductFields from './ProductFields';

export default function ProductsDialog({ participation, onClose }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const query = useProducts(participation.id);
  const [mergeProducts] = useState(createProductMerger);
  const dialogProps = {
    title: participation.name,
    description: joinCaption(t('products.title'), formatDay(participation.day)),
    onClose,
  };

  function saveProducts(api, { products }) {
    const editedProducts = products.map((product) => ({
      ...product,
      priceYen: parseInteger(product.priceYen),
    }));
    return updateProductList(api, participation.id, (currentProducts) =>
      mergeProducts({ loadedProducts: query.data, editedProducts, currentProducts }),
    );
  }

  return (
    <QueryDialog query={query} {...dialogProps}>
      {(products) => (
        <FormDialog
          {...dialogProps}
          defaultValues={{
            products: products.map((product) => ({ ...product, priceYen: String(product.priceYen) })),
          }}
          sendRequest={saveProducts}
        >
          <ProductFields />
        </FormDialog>
      )}
    </QueryDialog>
  );
}

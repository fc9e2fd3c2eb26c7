import { createIntegerRules, createTextRules, parseInteger } from '@meguri/common/validationRules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EditedRecord from '../../../components/EditedRecord';
import EditorForm from '../../../components/EditorForm';
import FormSkeleton from '../../../components/FormSkeleton';
import FormTextField from '../../../components/FormTextField';
import ImageField from '../../../components/ImageField';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { MAX_PRODUCT_PRICE_YEN, MAX_PRODUCT_TITLE_LENGTH } from '../../../constants/limits';
import { setFormValue, useBlurValidatedForm } from '../../../hooks/useFormField';
import { useDeleteProduct, useProducts, useSaveProduct } from '../../../hooks/useProducts';
import { useRefreshedValues } from '../../../hooks/useRefreshedValues';
import { useUploads } from '../../../hooks/useUploads';
import SampleFields from './SampleFields';

const NEW_PRODUCT = { title: '', priceYen: '', imageUrl: null, artworkId: null, adult: false };

/** Without the route parameter `productId`, it adds a product. */
export default function ProductEditorScreen({ route }) {
  const { t } = useTranslation();
  const { participationId, productId } = route.params;
  const productsQuery = useProducts(participationId);

  return (
    <Screen>
      <ScreenHeader title={t(productId ? 'productList.editTitle' : 'productList.newTitle')} />
      <QueryView query={productsQuery} skeleton={<FormSkeleton />}>
        {(products) => (
          <EditedRecord key={productId} records={products} recordId={productId} newRecord={NEW_PRODUCT}>
            {(product) => <ProductForm participationId={participationId} product={product} />}
          </EditedRecord>
        )}
      </QueryView>
    </Screen>
  );
}

function ProductForm({ participationId, product }) {
  const { id, title, priceYen, imageUrl, artworkId, adult } = product;
  const { t } = useTranslation();
  const saveMutation = useSaveProduct(participationId, id);
  const deleteMutation = useDeleteProduct(participationId, id);
  const savedValues = { title, priceYen: String(priceYen), imageUrl, artworkId, adult };
  const form = useBlurValidatedForm(savedValues);
  useRefreshedValues(form, savedValues);
  const uploader = useUploads({
    purpose: 'product',
    onUploaded: (url) => setFormValue(form, 'imageUrl', url),
  });
  const deletion = {
    label: t('productList.delete'),
    title: t('forms.deleteTitle', { title }),
    message: t('productList.deleteMessage'),
    mutation: deleteMutation,
  };

  return (
    <EditorForm
      form={form}
      saveMutation={saveMutation}
      convertValues={(values) => ({
        fields: { ...values, priceYen: parseInteger(values.priceYen) },
        savedFields: product,
      })}
      savedMessage={t('productList.saved')}
      uploaders={[uploader]}
      deletion={id ? deletion : undefined}
    >
      <ImageField
        name="imageUrl"
        label={t('productList.image')}
        uploader={uploader}
        imageStyle={styles.image}
      />
      <FormTextField
        name="title"
        label={t('forms.title')}
        rules={createTextRules(t, { isRequired: true, maxLength: MAX_PRODUCT_TITLE_LENGTH })}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('priceYen')}
      />
      <FormTextField
        name="priceYen"
        label={t('productList.price')}
        hint={t('productList.priceHint')}
        rules={createIntegerRules(t, { max: MAX_PRODUCT_PRICE_YEN })}
        inputMode="numeric"
      />
      <SampleFields />
    </EditorForm>
  );
}

const styles = StyleSheet.create({ image: { width: 72, height: 102 } });

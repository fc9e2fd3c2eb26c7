import { parseInteger } from '@meguri/common/validationRules';
import { ArrowDownIcon, ArrowUpIcon, PlusIcon, Trash2Icon } from 'lucide-react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormDialog from '../../components/dialogs/FormDialog';
import QueryDialog from '../../components/dialogs/QueryDialog';
import CheckboxField from '../../components/forms/CheckboxField';
import ImageField from '../../components/forms/ImageField';
import IntegerField from '../../components/forms/IntegerField';
import RequiredField from '../../components/forms/RequiredField';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import { MAX_PRODUCT_COUNT, PRICE_RANGE } from '../../constants/limits';
import { useProducts } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { replaceProducts } from '../../services/circles';
import { joinCaption } from '../../utils/text';

const NEW_PRODUCT = { title: '', priceYen: '', imageUrl: null, adult: false, soldOut: false };

function ProductFields() {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ name: 'products' });
  return (
    <>
      {fields.length === 0 && <Notice>{t('products.empty')}</Notice>}
      {fields.map(({ id }, index) => (
        <div
          key={id}
          role="group"
          aria-label={t('products.numbered', { number: index + 1 })}
          className="grid gap-3 rounded-2xl border p-4 sm:grid-cols-[minmax(0,1fr)_9rem]"
        >
          <RequiredField name={`products.${index}.title`} label={t('products.name')} />
          <IntegerField name={`products.${index}.priceYen`} range={PRICE_RANGE} label={t('products.price')} />
          <ImageField
            name={`products.${index}.imageUrl`}
            purpose="product"
            label={t('products.image')}
            previewClassName="w-16"
          />
          <div>
            <CheckboxField name={`products.${index}.soldOut`} label={t('products.soldOut')} />
            <CheckboxField name={`products.${index}.adult`} label={t('products.adult')} />
            <IconButton
              icon={ArrowUpIcon}
              label={t('products.moveUp')}
              disabled={index === 0}
              onClick={() => swap(index, index - 1)}
            />
            <IconButton
              icon={ArrowDownIcon}
              label={t('products.moveDown')}
              disabled={index === fields.length - 1}
              onClick={() => swap(index, index + 1)}
            />
            <IconButton icon={Trash2Icon} label={t('products.remove')} onClick={() => remove(index)} />
          </div>
        </div>
      ))}
      <Button
        isSmall
        icon={PlusIcon}
        disabled={fields.length >= MAX_PRODUCT_COUNT}
        onClick={() => append(NEW_PRODUCT)}
      >
        {t('products.add')}
      </Button>
    </>
  );
}

export default function ProductsDialog({ participation, onClose }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const query = useProducts(participation.id);
  const dialogProps = {
    title: participation.name,
    description: joinCaption(t('products.title'), formatDay(participation.day)),
    onClose,
  };

  function saveProducts(api, { products }) {
    return replaceProducts(
      api,
      participation.id,
      products.map((product) => ({ ...product, priceYen: parseInteger(product.priceYen) })),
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

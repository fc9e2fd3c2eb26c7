import { ArrowDownIcon, ArrowUpIcon, PlusIcon, Trash2Icon } from 'lucide-react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CheckboxField from '../../components/forms/CheckboxField';
import ImageField from '../../components/forms/ImageField';
import IntegerField from '../../components/forms/IntegerField';
import RequiredField from '../../components/forms/RequiredField';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import { MAX_PRODUCT_COUNT, MAX_PRODUCT_PRICE_YEN } from '../../constants/limits';

const PRICE_RANGE = { min: 0, max: MAX_PRODUCT_PRICE_YEN };
const NEW_PRODUCT = { title: '', priceYen: '', imageUrl: null, adult: false, soldOut: false };

function ProductCard({ index, actions }) {
  const { t } = useTranslation();
  const title = t('products.numbered', { number: index + 1 });
  return (
    <div role="group" aria-label={title} className="overflow-hidden rounded-2xl border">
      <div className="flex items-center border-b bg-fill py-0.5 pr-1.5 pl-4">
        <h3 className="flex-1 text-base">{title}</h3>
        {actions}
      </div>
      <div className="grid gap-3 p-4 sm:grid-cols-[minmax(0,1fr)_9rem]">
        <RequiredField name={`products.${index}.title`} label={t('products.name')} />
        <IntegerField name={`products.${index}.priceYen`} range={PRICE_RANGE} label={t('products.price')} />
        <ImageField
          name={`products.${index}.imageUrl`}
          purpose="product"
          label={t('products.image')}
          previewClassName="w-16"
        />
        <div className="flex flex-wrap gap-x-6 sm:flex-col sm:justify-end">
          <CheckboxField name={`products.${index}.soldOut`} label={t('products.soldOut')} />
          <CheckboxField name={`products.${index}.adult`} label={t('products.adult')} />
        </div>
      </div>
    </div>
  );
}

export default function ProductFields() {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ name: 'products' });

  function renderActions(index) {
    return (
      <>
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
      </>
    );
  }

  return (
    <>
      {fields.length === 0 && <Notice>{t('products.empty')}</Notice>}
      {fields.map(({ id }, index) => (
        <ProductCard key={id} index={index} actions={renderActions(index)} />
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

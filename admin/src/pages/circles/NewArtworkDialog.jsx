import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormDialog from '../../components/dialogs/FormDialog';
import CheckboxField from '../../components/forms/CheckboxField';
import Field from '../../components/forms/Field';
import ImageField from '../../components/forms/ImageField';
import RequiredField from '../../components/forms/RequiredField';
import { MAX_ARTWORK_IMAGE_COUNT } from '../../constants/limits';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { createArtwork } from '../../services/circles';

const DEFAULT_VALUES = {
  title: '',
  description: '',
  imageUrls: Array(MAX_ARTWORK_IMAGE_COUNT).fill(null),
  adult: false,
};

/** Adds an empty field after the last chosen image. No field is removed, because it can be uploading. */
function ImageFields() {
  const { t } = useTranslation();
  const imageUrls = useWatch({ name: 'imageUrls' });
  const nextIndex = imageUrls.findLastIndex(Boolean) + 1;
  const [fieldCount, setFieldCount] = useState(1);
  if (nextIndex >= fieldCount) setFieldCount(nextIndex + 1);
  const firstFieldRules = {
    validate: (_, values) => values.imageUrls.some(Boolean) || t('artworks.imageRequired'),
  };
  return (
    <div className="grid gap-4 sm:grid-cols-2">
      {imageUrls.slice(0, fieldCount).map((_, index) => (
        <ImageField
          key={index}
          name={`imageUrls.${index}`}
          rules={index === 0 ? firstFieldRules : { deps: 'imageUrls.0' }}
          purpose="artwork"
          label={t('artworks.image', { number: index + 1 })}
          previewClassName="w-16"
        />
      ))}
    </div>
  );
}

export default function NewArtworkDialog({ circleId, onClose }) {
  const { t } = useTranslation();
  const idempotencyKey = useIdempotencyKey();
  return (
    <FormDialog
      title={t('artworks.add')}
      description={t('artworks.imagesHint', { maxCount: MAX_ARTWORK_IMAGE_COUNT })}
      defaultValues={DEFAULT_VALUES}
      sendRequest={(api, values) =>
        createArtwork(
          api,
          circleId,
          { ...values, imageUrls: values.imageUrls.filter(Boolean) },
          idempotencyKey,
        )
      }
      onClose={onClose}
    >
      <RequiredField name="title" label={t('artworks.name')} />
      <Field name="description" rows={3} label={t('artworks.description')} />
      <ImageFields />
      <CheckboxField name="adult" label={t('products.adult')} />
    </FormDialog>
  );
}

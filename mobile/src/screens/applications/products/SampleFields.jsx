import { useTranslation } from 'react-i18next';
import AdultField from '../../../components/AdultField';
import ErrorNotice from '../../../components/ErrorNotice';
import SelectField from '../../../components/SelectField';
import { useArtworks } from '../../../hooks/useArtworks';
import { useFormField } from '../../../hooks/useFormField';

/** A product's sample artwork and its adult flag, which the server sets while the sample is an adult artwork. */
export default function SampleFields() {
  const { t } = useTranslation();
  const { data: artworks = [], error: loadError, refetch } = useArtworks();
  const { value: artworkId, error, setValue } = useFormField('artworkId');
  const options = [
    { value: null, label: t('productList.noSample') },
    ...artworks.map(({ id, title }) => ({ value: id, label: title })),
  ];

  return (
    <>
      <SelectField
        label={t('productList.sample')}
        placeholder={t('circleDetail.sample')}
        hint={t('productList.sampleHint')}
        options={options}
        value={artworkId}
        error={error}
        onChange={setValue}
      />
      {artworks.length === 0 && <ErrorNotice error={loadError} onRetry={refetch} />}
      <AdultField isForced={artworks.some(({ id, adult }) => id === artworkId && adult)} />
    </>
  );
}

import { createTextRules } from '@meguri/common/validationRules';
import { useTranslation } from 'react-i18next';
import AdultField from '../../../components/AdultField';
import EditedRecord from '../../../components/EditedRecord';
import EditorForm from '../../../components/EditorForm';
import FormSkeleton from '../../../components/FormSkeleton';
import FormTextField from '../../../components/FormTextField';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { MAX_ARTWORK_DESCRIPTION_LENGTH, MAX_ARTWORK_TITLE_LENGTH } from '../../../constants/limits';
import { useArtworks, useDeleteArtwork, useSaveArtwork } from '../../../hooks/useArtworks';
import { setFormValue, useBlurValidatedForm } from '../../../hooks/useFormField';
import { useRefreshedValues } from '../../../hooks/useRefreshedValues';
import { useUploads } from '../../../hooks/useUploads';
import ArtworkImagesField from './ArtworkImagesField';
import ArtworkVideoField from './ArtworkVideoField';

const NEW_ARTWORK = { title: '', description: '', imageUrls: [], videoUrl: null, adult: false };

/** Without the route parameter `artworkId`, it adds an artwork. */
export default function ArtworkEditorScreen({ route }) {
  const { t } = useTranslation();
  const artworkId = route.params?.artworkId;
  const artworksQuery = useArtworks();

  return (
    <Screen>
      <ScreenHeader title={t(artworkId ? 'artworks.editTitle' : 'artworks.newTitle')} />
      <QueryView query={artworksQuery} skeleton={<FormSkeleton />}>
        {(artworks) => (
          <EditedRecord key={artworkId} records={artworks} recordId={artworkId} newRecord={NEW_ARTWORK}>
            {(artwork) => <ArtworkForm artwork={artwork} />}
          </EditedRecord>
        )}
      </QueryView>
    </Screen>
  );
}

function ArtworkForm({ artwork }) {
  const { id, title, description, imageUrls, videoUrl, adult } = artwork;
  const { t } = useTranslation();
  const saveMutation = useSaveArtwork(artwork);
  const deleteMutation = useDeleteArtwork(id);
  const savedValues = { title, description, imageUrls, videoUrl, adult };
  const form = useBlurValidatedForm(savedValues);
  useRefreshedValues(form, savedValues);
  const imageUploader = useUploads({
    purpose: 'artwork',
    isSingle: false,
    onUploaded: (url) => setFormValue(form, 'imageUrls', [...form.getValues('imageUrls'), url]),
  });
  const videoUploader = useUploads({
    purpose: 'video',
    onUploaded: (url) => setFormValue(form, 'videoUrl', url),
  });
  const deletion = {
    label: t('artworks.delete'),
    title: t('forms.deleteTitle', { title }),
    message: t('artworks.deleteMessage'),
    mutation: deleteMutation,
  };

  return (
    <EditorForm
      form={form}
      saveMutation={saveMutation}
      savedMessage={t('artworks.saved')}
      uploaders={[imageUploader, videoUploader]}
      deletion={id ? deletion : undefined}
    >
      <ArtworkImagesField uploader={imageUploader} />
      <FormTextField
        name="title"
        label={t('forms.title')}
        rules={createTextRules(t, { isRequired: true, maxLength: MAX_ARTWORK_TITLE_LENGTH })}
      />
      <FormTextField
        name="description"
        label={t('artworks.description')}
        rules={createTextRules(t, { maxLength: MAX_ARTWORK_DESCRIPTION_LENGTH })}
        counterLimit={MAX_ARTWORK_DESCRIPTION_LENGTH}
        multiline
      />
      <ArtworkVideoField uploader={videoUploader} />
      <AdultField />
    </EditorForm>
  );
}

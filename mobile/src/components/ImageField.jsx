import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useFormField } from '../hooks/useFormField';
import { pickPhotos } from '../services/media/pickers';
import Button from './Button';
import FieldGroup from './FieldGroup';
import IconButton from './IconButton';
import MediaImage from './MediaImage';
import UploadStatus from './UploadStatus';

/** The field `name` of the enclosing form, which holds the URL of one optional image. `imageStyle` sets its shape. */
export default function ImageField({ name, label, uploader, imageStyle }) {
  const { t } = useTranslation();
  const { value: url, error, setValue } = useFormField(name);

  return (
    <FieldGroup label={label} error={error}>
      <View style={styles.row}>
        <MediaImage url={url} style={imageStyle} />
        <Button
          variant="secondary"
          isCompact
          label={t(url ? 'uploads.changeImage' : 'uploads.chooseImage')}
          isLoading={uploader.isPicking}
          style={styles.button}
          onPress={() => uploader.pickAndUpload(pickPhotos)}
        />
        {url && <IconButton icon="trash-2" label={t('uploads.removeImage')} onPress={() => setValue(null)} />}
      </View>
      <UploadStatus uploader={uploader} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flexShrink: 1, marginLeft: spacing.xs, paddingHorizontal: spacing.md },
});

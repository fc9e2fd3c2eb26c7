import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import CutImage from '../../../components/CutImage';
import FieldGroup from '../../../components/FieldGroup';
import Panel from '../../../components/Panel';
import ScrollIntoView from '../../../components/ScrollIntoView';
import UploadStatus from '../../../components/UploadStatus';
import { MAX_MEGABYTES_BY_PURPOSE } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { useFormField } from '../../../hooks/useFormField';
import { pickImageDocument, pickPhotos } from '../../../services/media/pickers';
import CropSheet from './CropSheet';

const CUT_PREVIEW_WIDTH = 108;
/** The refusals that cropping, resizing and encoding again can resolve. */
const CROPPABLE_ERROR_CODES = ['wrong_cut_size', 'file_too_large', 'unsupported_format', 'cmyk_image'];

/** @param {{event: import('@meguri/common/schema').Event}} props */
export default function CutStep({ event, uploader, badgeLabel }) {
  const { t } = useTranslation();
  const { value: cutUrl, error } = useFormField('cutUrl', { required: t('apply.cutRequired') });
  const circleName = useWatch({ name: 'snapshot.name' });
  const [isCropping, setIsCropping] = useState(false);
  const cutSize = { width: event.cutWidth, height: event.cutHeight };
  const refusedUpload = uploader.uploads.find((upload) => CROPPABLE_ERROR_CODES.includes(upload.error?.code));
  const sources = [
    { icon: 'image', label: t('apply.fromPhotos'), pickFiles: pickPhotos },
    { icon: 'folder', label: t('apply.fromFiles'), pickFiles: pickImageDocument },
  ];

  function uploadCroppedFile(file) {
    setIsCropping(false);
    uploader.addFile(file);
  }

  return (
    <>
      <FieldGroup error={error}>
        <Panel style={styles.requirement}>
          <CutImage url={cutUrl} name={circleName} width={CUT_PREVIEW_WIDTH} event={event} />
          <View style={styles.requirementText}>
            {cutUrl && <Badge icon="check" label={badgeLabel ?? t('apply.cutAdded')} style={styles.badge} />}
            <AppText variant="footnote" color="textSecondary">
              {t('apply.requiredSize')}
            </AppText>
            <AppText variant="heading">{t('apply.pixelSize', cutSize)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('apply.cutFormat', { maxMegabytes: MAX_MEGABYTES_BY_PURPOSE.cut })}
            </AppText>
          </View>
        </Panel>
      </FieldGroup>
      {(uploader.hasUploads || uploader.pickerError) && (
        <ScrollIntoView style={styles.status}>
          <UploadStatus uploader={uploader} />
          {refusedUpload && (
            <Button icon="crop" label={t('apply.offerCrop', cutSize)} onPress={() => setIsCropping(true)} />
          )}
        </ScrollIntoView>
      )}
      <View style={styles.sources}>
        {sources.map(({ icon, label, pickFiles }) => (
          <Button
            key={icon}
            variant="secondary"
            icon={icon}
            label={label}
            disabled={uploader.isPicking}
            style={styles.source}
            onPress={() => uploader.pickAndUpload(pickFiles)}
          />
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('apply.cutHint')}
      </AppText>
      <CropSheet
        file={isCropping ? refusedUpload?.file : undefined}
        cutSize={cutSize}
        onConfirm={uploadCroppedFile}
        onClose={() => setIsCropping(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  requirement: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  requirementText: { flex: 1, gap: 2 },
  badge: { marginBottom: spacing.sm },
  status: { gap: spacing.lg },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1 },
});

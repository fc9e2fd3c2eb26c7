import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import FieldGroup from '../../../components/FieldGroup';
import SegmentedControl from '../../../components/SegmentedControl';
import { radii } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useUserQueryKey } from '../../../hooks/useUserQuery';
import { cropImage } from '../../../services/media/imageEditing';
import { getCropAxis } from '../../../utils/cropRectangle';

const ALIGNMENTS = ['start', 'center', 'end'];
const PREVIEW_MAX_SIDE = 240;

/** Previews `file` cropped and resized to `cutSize`. The sheet is open while `file` is defined. */
export default function CropSheet({ file, cutSize, onConfirm, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [alignment, setAlignment] = useState('center');
  const {
    data: croppedFile,
    error,
    isFetching,
  } = useQuery({
    queryKey: useUserQueryKey('croppedImage', file?.uri, cutSize, alignment),
    queryFn: () => cropImage(file, cutSize, alignment),
    enabled: Boolean(file),
    // The preview stays while `alignment` changes, but not when `file` does.
    placeholderData: (previousFile, previousQuery) =>
      previousQuery?.queryKey.includes(file?.uri) ? previousFile : undefined,
    staleTime: Infinity,
  });
  const scale = PREVIEW_MAX_SIDE / Math.max(cutSize.width, cutSize.height);
  const previewSize = { width: cutSize.width * scale, height: cutSize.height * scale };
  const axis = croppedFile ? getCropAxis(croppedFile.sourceSize, cutSize) : 'horizontal';

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('apply.useCrop')}
        isLoading={isFetching}
        disabled={!croppedFile}
        onPress={() => onConfirm(croppedFile)}
      />
    </>
  );

  return (
    <BottomSheet isVisible={Boolean(file)} title={t('apply.cropTitle')} footer={footer} onClose={onClose}>
      <View accessible role="img" aria-label={t('apply.cropPreview')} style={[styles.preview, previewSize]}>
        {croppedFile && <Image aria-hidden source={{ uri: croppedFile.uri }} style={styles.image} />}
      </View>
      <FieldGroup label={t('apply.cropAlignment')} hint={t('apply.cropHint', cutSize)}>
        <SegmentedControl
          label={t('apply.cropAlignment')}
          options={ALIGNMENTS.map((value) => ({ value, label: t(`apply.alignments.${axis}.${value}`) }))}
          value={alignment}
          onChange={setAlignment}
        />
      </FieldGroup>
    </BottomSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    preview: {
      alignSelf: 'center',
      borderRadius: radii.image,
      backgroundColor: colors.border,
      overflow: 'hidden',
    },
    image: { flex: 1, backgroundColor: colors.onImage },
  });

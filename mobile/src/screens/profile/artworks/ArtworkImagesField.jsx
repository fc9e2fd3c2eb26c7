import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import AppText from '../../../components/AppText';
import FieldGroup from '../../../components/FieldGroup';
import Icon from '../../../components/Icon';
import PressableScale from '../../../components/PressableScale';
import UploadStatus from '../../../components/UploadStatus';
import { MAX_ARTWORK_IMAGE_COUNT, MAX_MEGABYTES_BY_PURPOSE } from '../../../constants/limits';
import { ARTWORK_ASPECT_RATIO, FIXED_WIDTH_MAX_FONT_SCALE, radii, spacing } from '../../../constants/theme';
import { useStyles, useTheme } from '../../../context/ThemeContext';
import { useFormField } from '../../../hooks/useFormField';
import { pickPhotos } from '../../../services/media/pickers';
import ArtworkImageTile from './ArtworkImageTile';

/** The ordered images of an artwork. A press on one offers to move or remove it. */
export default function ArtworkImagesField({ uploader }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const validateImages = (urls) => urls.length > 0 || t('artworks.imageRequired');
  const { value: imageUrls, error, setValue } = useFormField('imageUrls', { validate: validateImages });
  const { getValues } = useFormContext();
  // On iOS a menu action runs after its sheet has closed, and an upload may have appended an image since the press.
  const updateUrls = (transformUrls) => setValue(transformUrls(getValues('imageUrls')));
  const remainingCount = MAX_ARTWORK_IMAGE_COUNT - imageUrls.length - uploader.uploads.length;
  const hint = t('artworks.imagesHint', {
    maxCount: MAX_ARTWORK_IMAGE_COUNT,
    maxMegabytes: MAX_MEGABYTES_BY_PURPOSE.artwork,
  });

  return (
    <FieldGroup label={t('artworks.images')} hint={hint} error={error}>
      <View style={styles.grid}>
        {imageUrls.map((url, index) => (
          <View key={index} style={styles.cell}>
            <ArtworkImageTile
              url={url}
              index={index}
              imageCount={imageUrls.length}
              onMove={(toIndex) => updateUrls((urls) => reorderItems(urls, index, toIndex))}
              onRemove={() => updateUrls((urls) => urls.filter((_, otherIndex) => otherIndex !== index))}
            />
          </View>
        ))}
        {remainingCount > 0 && (
          <View style={imageUrls.length === 0 ? styles.onlyCell : styles.cell}>
            <PressableScale
              aria-busy={uploader.isPicking}
              disabled={uploader.isPicking}
              style={styles.add}
              onPress={() => uploader.pickAndUpload(() => pickPhotos(remainingCount))}
            >
              {uploader.isPicking ? (
                <ActivityIndicator aria-hidden color={colors.action} />
              ) : (
                <Icon name="plus" size={24} color="action" />
              )}
              <AppText
                variant="badge"
                color="action"
                maxFontSizeMultiplier={FIXED_WIDTH_MAX_FONT_SCALE}
                style={styles.addLabel}
              >
                {t('artworks.addImages')}
              </AppText>
            </PressableScale>
          </View>
        )}
      </View>
      <UploadStatus uploader={uploader} />
    </FieldGroup>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '25%', aspectRatio: ARTWORK_ASPECT_RATIO, padding: spacing.xs },
    onlyCell: { width: '100%', height: 116, padding: spacing.xs },
    add: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radii.image,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.action,
      backgroundColor: colors.fill,
    },
    addLabel: { paddingHorizontal: spacing.xs, textAlign: 'center' },
  });

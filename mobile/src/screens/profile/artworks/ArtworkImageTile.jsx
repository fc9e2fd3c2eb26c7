import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionSheet from '../../../components/ActionSheet';
import Badge from '../../../components/Badge';
import MediaImage from '../../../components/MediaImage';
import PressableScale from '../../../components/PressableScale';
import { spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';

export default function ArtworkImageTile({ url, index, imageCount, onMove, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isCover = index === 0;
  const label = t('artworks.imageNumber', { number: index + 1, total: imageCount });
  const actions = [
    { icon: 'book', label: t('artworks.makeCover'), disabled: isCover, onPress: () => onMove(0) },
    {
      icon: 'arrow-left',
      label: t('artworks.moveEarlier'),
      disabled: isCover,
      onPress: () => onMove(index - 1),
    },
    {
      icon: 'arrow-right',
      label: t('artworks.moveLater'),
      disabled: index === imageCount - 1,
      onPress: () => onMove(index + 1),
    },
    { icon: 'trash-2', label: t('uploads.removeImage'), isDestructive: true, onPress: onRemove },
  ];

  return (
    <>
      <PressableScale
        aria-label={isCover ? `${t('artworks.cover')}, ${label}` : label}
        style={styles.fill}
        onPress={() => setIsMenuOpen(true)}
      >
        <MediaImage url={url} style={[styles.fill, styles.outline]} />
        <Badge
          tone={isCover ? 'success' : 'neutral'}
          label={isCover ? t('artworks.cover') : index + 1}
          style={styles.badge}
        />
      </PressableScale>
      <ActionSheet
        isVisible={isMenuOpen}
        title={label}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    outline: { borderWidth: 1, borderColor: colors.border },
    badge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  });

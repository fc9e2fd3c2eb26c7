import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';

const ZOOM_FACTOR = 2;
/** The area that the vertical toolbar covers in each bottom corner of the map, with a margin. */
export const VERTICAL_TOOLBAR_CORNER_SIZE = {
  width: spacing.md + sizes.touchTarget + spacing.xs,
  height: sizes.touchTarget * 2 + spacing.md,
};

/** The buttons within reach of a thumb, above the card. */
export default function MapToolbar({ isVertical, onZoom, onOpenList, onShowNextStop }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.toolbar}>
      <View style={[styles.actions, isVertical && styles.verticalActions]}>
        <IconButton
          variant="floating"
          icon="list"
          label={t('map.openList')}
          style={styles.outline}
          onPress={onOpenList}
        />
        {onShowNextStop && (
          <IconButton
            variant="floating"
            icon="crosshair"
            color="action"
            label={t('map.showNextStop')}
            style={styles.outline}
            onPress={onShowNextStop}
          />
        )}
      </View>
      <View style={[styles.outline, styles.zoom, isVertical && styles.verticalZoom]}>
        <IconButton
          variant="plain"
          icon="minus"
          label={t('map.zoomOut')}
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
        <View style={[styles.divider, isVertical && styles.horizontalDivider]} />
        <IconButton variant="plain" icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(ZOOM_FACTOR)} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.sm,
      marginTop: 'auto',
      paddingHorizontal: spacing.md,
      pointerEvents: 'box-none',
    },
    outline: { borderWidth: 1, borderColor: colors.border },
    actions: { flex: 1, flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
    verticalActions: { flexDirection: 'column-reverse', gap: spacing.sm },
    zoom: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      ...shadows.control,
    },
    verticalZoom: { flexDirection: 'column-reverse' },
    divider: { width: 1, height: 20, backgroundColor: colors.border },
    horizontalDivider: { width: 20, height: 1 },
  });

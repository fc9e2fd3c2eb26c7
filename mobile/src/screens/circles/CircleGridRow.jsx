import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { spacing } from '../../constants/theme';
import CircleTile from './CircleTile';
import { GRID_COLUMN_COUNT } from './gridRows';

const COLUMN_GAP = 10;

export default function CircleGridRow({ catalog, row, width, showsDay }) {
  const { t } = useTranslation();
  const { section, participationIds } = row;
  const contentWidth = width - 2 * spacing.lg - (GRID_COLUMN_COUNT - 1) * COLUMN_GAP;
  const tileWidth = contentWidth / GRID_COLUMN_COUNT;

  return (
    <View style={styles.row}>
      {section && (
        <AppText role="heading" variant="subheading">
          {section.hall === null
            ? t('common.unplaced')
            : t('circles.blockHeading', { hall: section.hall, block: section.block })}
        </AppText>
      )}
      <View style={styles.tiles}>
        {participationIds.map((participationId, columnIndex) => (
          // Keyed by column so that FlashList can recycle the row's tiles.
          <CircleTile
            key={columnIndex}
            event={catalog.event}
            entry={catalog.getEntry(participationId)}
            width={tileWidth}
            showsDay={showsDay}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 6 },
  tiles: { flexDirection: 'row', gap: COLUMN_GAP },
});

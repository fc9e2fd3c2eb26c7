import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import DayChip from '../../components/DayChip';
import IconButton from '../../components/IconButton';
import SearchBox from '../../components/SearchBox';
import SelectChip from '../../components/SelectChip';
import { sizes, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';

export const SEARCH_CONTROLS_HEIGHT = 2 * sizes.touchTarget + spacing.md + 2 * spacing.xs;

export default function SearchControls({ catalog, filters, viewMode, onChangeFilters, onChangeViewMode }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const otherViewMode = viewMode === 'grid' ? 'list' : 'grid';

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchBox
          value={filters.query}
          placeholder={t('circles.searchPlaceholder')}
          style={styles.searchBox}
          onChangeText={(query) => onChangeFilters({ query })}
        />
        <IconButton
          icon={otherViewMode}
          label={t(`circles.viewModes.${otherViewMode}`)}
          onPress={() => onChangeViewMode(otherViewMode)}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <DayChip
          event={catalog.event}
          allowsAllDays
          value={filters.day}
          onChange={(day) => onChangeFilters({ day })}
        />
        <NameFilterChip
          title={t('common.hall')}
          allLabel={t('circles.allHalls')}
          names={catalog.halls}
          value={filters.hall}
          onChange={(hall) => onChangeFilters({ hall })}
        />
        <NameFilterChip
          title={t('circles.genre')}
          allLabel={t('circles.allGenres')}
          names={catalog.genres}
          value={filters.genre}
          onChange={(genre) => onChangeFilters({ genre })}
        />
        <Chip
          role="switch"
          aria-checked={filters.isCheckedOnly}
          icon="star"
          label={t('circles.checkedOnly')}
          isSelected={filters.isCheckedOnly}
          onPress={() => onChangeFilters({ isCheckedOnly: !filters.isCheckedOnly })}
        />
      </ScrollView>
    </View>
  );
}

/** Filters by one of `names`. It is absent when there is nothing to choose between. */
function NameFilterChip({ names, allLabel, ...selectProps }) {
  if (names.length < 2) return null;
  const options = [{ value: null, label: allLabel }, ...names.map((name) => ({ value: name, label: name }))];
  return <SelectChip options={options} {...selectProps} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    controls: { height: SEARCH_CONTROLS_HEIGHT, paddingTop: spacing.md, backgroundColor: colors.background },
    searchRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
    searchBox: { flex: 1 },
    chips: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Chip from '../../components/Chip';
import DayChip from '../../components/DayChip';
import OfflineBanner from '../../components/OfflineBanner';
import SelectChip from '../../components/SelectChip';
import { shadows, sizes, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { useCatalog } from '../../hooks/useCatalog';
import { listRouteStops } from '../../utils/routeStops';

/** The day, hall and Route chips and the offline banner, below the search bar. */
export default function MapFilters({ catalog, checks, state, actions, isRouteOn, onToggleRoute }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { event } = catalog;
  const { savedAt } = useCatalog(event.id);
  const { day, hall } = state;
  const unvisitedStops = listRouteStops(checks, catalog, day);
  const hallOptions = catalog.halls.map((value) => {
    const count = unvisitedStops.filter((stop) => stop.entry.hall === value).length;
    return { value, label: value, description: count > 0 ? t('map.toVisit', { count }) : undefined };
  });

  return (
    <View style={[styles.container, { paddingTop: insets.top + sizes.header - spacing.xs }]}>
      <View style={styles.chips}>
        <DayChip isFloating event={event} value={day} onChange={(value) => actions.showHall(value, hall)} />
        <SelectChip
          isFloating
          title={t('common.hall')}
          options={hallOptions}
          value={hall}
          style={styles.hall}
          onChange={(value) => actions.showHall(day, value)}
        />
        <Chip
          isFloating
          role="switch"
          aria-checked={isRouteOn}
          icon="navigation"
          label={t('map.route')}
          isSelected={isRouteOn}
          style={styles.route}
          onPress={onToggleRoute}
        />
      </View>
      <OfflineBanner eventId={event.id} savedAt={savedAt} style={styles.banner} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
      pointerEvents: 'box-none',
    },
    chips: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
    hall: { flexShrink: 1 },
    route: { marginLeft: 'auto' },
    banner: { backgroundColor: colors.surface, ...shadows.control },
  });

import { StyleSheet, View } from 'react-native';
import SlideIn from '../../../components/SlideIn';
import { radii, shadows, spacing } from '../../../constants/theme';
import { useStyles } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import CircleCard from './CircleCard';
import NextStopCard from './NextStopCard';
import RouteEndCard from './RouteEndCard';
import VacantSpaceCard from './VacantSpaceCard';

/** The card at the bottom of the map: the selection, else the state of the route. */
export default function MapCard({ catalog, checks, stops, state, actions, isRouteOn }) {
  const styles = useStyles(createStyles);
  const { day, selection } = state;
  const selectedEntry = catalog.getEntry(selection?.participationId);
  const clearSelection = () => actions.setSelection(null);
  useAnnouncement(selectedEntry?.name ?? selection?.vacantSpace?.code);

  function renderContent() {
    if (selectedEntry)
      return <CircleCard event={catalog.event} entry={selectedEntry} onClose={clearSelection} />;
    if (selection?.vacantSpace)
      return <VacantSpaceCard space={selection.vacantSpace} onClose={clearSelection} />;
    if (!isRouteOn) return null;
    if (stops.length === 0) return <RouteEndCard catalog={catalog} checks={checks} day={day} />;
    return <NextStopCard event={catalog.event} checks={checks} stops={stops} onShowStop={actions.showStop} />;
  }

  const content = renderContent();
  return (
    <View style={styles.container}>
      {content && (
        <SlideIn testID="map-card" initialOffset={spacing.xxl} style={styles.card}>
          {content}
        </SlideIn>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { paddingHorizontal: spacing.md, paddingTop: spacing.md, pointerEvents: 'box-none' },
    card: {
      gap: spacing.md,
      marginBottom: spacing.md,
      padding: spacing.md,
      borderRadius: radii.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
  });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import PlannedPurchases from '../../../components/shopping/PlannedPurchases';
import { spacing } from '../../../constants/theme';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import CircleSummary from './CircleSummary';
import { useNextStopActions } from './useNextStopActions';

/** In a short window, the buttons are beside the text, so that the card covers less of the map. */
export default function NextStopCard({ event, checks, stops, onShowStop }) {
  const { t } = useTranslation();
  const { markVisited, postponeStop } = useNextStopActions({ eventId: event.id, checks, stops, onShowStop });
  const isCompact = useIsShortWindow();
  const styles = isCompact ? compactStyles : fullStyles;
  const [{ entry, check }, followingStop] = stops;
  const isLastInHall = followingStop && followingStop.entry.hall !== entry.hall;
  const captions = [
    t('map.nextStop', { count: stops.length }),
    isLastInHall && t('map.thenHall', { hall: followingStop.entry.hall }),
  ];

  return (
    <View style={styles.card}>
      <CircleSummary
        event={event}
        entry={entry}
        caption={captions.filter(Boolean).join(' · ')}
        memo={check.memo}
        isCompact={isCompact}
        style={styles.summary}
        trailing={!isCompact && <Icon name="chevron-right" color="textSecondary" />}
      >
        <PlannedPurchases
          eventId={event.id}
          participationId={entry.participationId}
          lineCount={isCompact ? 1 : 2}
        />
      </CircleSummary>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          isCompact={isCompact}
          label={t('map.later')}
          disabled={!followingStop}
          style={styles.later}
          onPress={postponeStop}
        />
        <Button
          icon={isCompact ? undefined : 'check'}
          isCompact={isCompact}
          label={t('map.visited')}
          style={styles.visited}
          onPress={markVisited}
        />
      </View>
    </View>
  );
}

const fullStyles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  later: { minWidth: 100, minHeight: 48 },
  visited: { flex: 1, minHeight: 48 },
});

const compactStyles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm },
  summary: { flex: 1 },
  buttons: { gap: spacing.sm },
  visited: { flexGrow: 1, paddingHorizontal: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import PlannedPurchases from '../../../components/shopping/PlannedPurchases';
import { spacing } from '../../../constants/theme';
import CircleSummary from './CircleSummary';
import { useNextStopActions } from './useNextStopActions';

export default function NextStopCard({ event, checks, stops, onShowStop }) {
  const { t } = useTranslation();
  const { markVisited, postponeStop } = useNextStopActions({ eventId: event.id, checks, stops, onShowStop });
  const [{ entry, check }, followingStop] = stops;
  const isLastInHall = followingStop && followingStop.entry.hall !== entry.hall;
  const captions = [
    t('map.nextStop', { count: stops.length }),
    isLastInHall && t('map.thenHall', { hall: followingStop.entry.hall }),
  ];

  return (
    <>
      <CircleSummary
        event={event}
        entry={entry}
        caption={captions.filter(Boolean).join(' · ')}
        memo={check.memo}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
      >
        <PlannedPurchases eventId={event.id} participationId={entry.participationId} />
      </CircleSummary>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('map.later')}
          disabled={!followingStop}
          style={styles.later}
          onPress={postponeStop}
        />
        <Button icon="check" label={t('map.visited')} style={styles.visited} onPress={markVisited} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  later: { minWidth: 100, minHeight: 48 },
  visited: { flex: 1, minHeight: 48 },
});

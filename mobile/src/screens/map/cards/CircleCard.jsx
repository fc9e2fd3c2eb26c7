import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckStar from '../../../components/CheckStar';
import IconButton from '../../../components/IconButton';
import { useCheck } from '../../../hooks/useChecks';
import CircleSummary from './CircleSummary';

export default function CircleCard({ event, entry, onClose }) {
  const { t } = useTranslation();
  const check = useCheck(event.id, entry.participationId);
  const caption = check?.visited ? t('map.visited') : entry.genre;

  return (
    <View style={styles.row}>
      <CircleSummary
        event={event}
        entry={entry}
        caption={caption}
        memo={check?.memo}
        style={styles.summary}
      />
      <View style={styles.buttons}>
        <IconButton
          variant="plain"
          icon="x"
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
        />
        <CheckStar key={entry.participationId} eventId={event.id} entry={entry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { flex: 1 },
  buttons: { justifyContent: 'space-between' },
});

import { formatEventDates, isApplicationWindowOpen } from '@meguri/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import MediaImage from '../../components/MediaImage';
import PressableScale from '../../components/PressableScale';
import SavedOfflineBadge from '../../components/SavedOfflineBadge';
import { radii, spacing } from '../../constants/theme';

/** @param {{event: import('@meguri/common/schema').Event, nowMs: number}} props */
export default function EventRow({ event, nowMs }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();

  return (
    <PressableScale style={styles.row} onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      <MediaImage
        url={event.bannerUrl}
        fallback={<Icon name="calendar" size={28} color="action" />}
        style={styles.image}
      />
      <View style={styles.details}>
        <AppText variant="subheading" numberOfLines={2}>
          {event.name}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {formatEventDates(event, i18n.language)}
        </AppText>
        <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
          {event.venueName}
        </AppText>
        <View style={styles.badges}>
          {isApplicationWindowOpen(event, nowMs) && <Badge label={t('events.applicationsOpen')} />}
          <SavedOfflineBadge eventId={event.id} />
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  image: { width: 88, height: 88, borderRadius: radii.control },
  details: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import MediaImage from '../../components/MediaImage';
import SavedOfflineBadge from '../../components/SavedOfflineBadge';
import { radii, spacing } from '../../constants/theme';
import { useEvent } from '../../hooks/useEvents';
import { formatByteCount } from '../../utils/byteCount';

export default function SavedEventRow({ savedEvent, onRemove }) {
  const { t } = useTranslation();
  const { eventId, eventName, byteCount, imageCount } = savedEvent;
  const event = useEvent(eventId);
  const contents =
    imageCount > 0 ? t('common.imageCount', { count: imageCount }) : t('savedEvents.catalogOnly');

  return (
    <View style={styles.row}>
      <MediaImage
        url={event?.bannerUrl}
        fallback={<Icon name="calendar" color="action" />}
        style={styles.image}
      />
      <View accessible style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {eventName}
        </AppText>
        <AppText
          variant="footnote"
          color="textSecondary"
        >{`${formatByteCount(byteCount)} · ${contents}`}</AppText>
        <SavedOfflineBadge eventId={eventId} />
      </View>
      <IconButton
        icon="trash-2"
        color="danger"
        label={t('savedEvents.removeEvent', { name: eventName })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 64, height: 64, borderRadius: radii.control },
  text: { flex: 1, gap: spacing.xs },
});

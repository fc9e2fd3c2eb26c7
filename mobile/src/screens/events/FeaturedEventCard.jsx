import { formatEventDates, formatWithPattern, isApplicationWindowOpen } from '@meguri/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import BannerBackground from '../../components/BannerBackground';
import BannerCaption from '../../components/BannerCaption';
import Icon from '../../components/Icon';
import PressableScale from '../../components/PressableScale';
import { radii, shadows, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';

const REGULAR_CARD_MIN_WIDTH = 300;

/** @param {{event: import('@meguri/common/schema').Event, nowMs: number, width: number}} props */
export default function FeaturedEventCard({ event, nowMs, width }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isNarrow = width < REGULAR_CARD_MIN_WIDTH;
  const circleCountText = event.circleCount > 0 && t('circles.count', { count: event.circleCount });
  const venueParts = [event.venueName, !isNarrow && circleCountText].filter(Boolean);

  return (
    <PressableScale
      style={[styles.card, { width, minHeight: width }]}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    >
      <BannerBackground url={event.bannerUrl} />
      <View style={styles.top}>
        <View aria-hidden style={styles.dateTile}>
          <AppText variant="badge" color="onImage" style={styles.month}>
            {formatWithPattern(event.startDate, i18n.language, 'month')}
          </AppText>
          <AppText variant="title" color="onImage">
            {formatWithPattern(event.startDate, i18n.language, 'day')}
          </AppText>
        </View>
        {isApplicationWindowOpen(event, nowMs) && <Badge label={t('events.applicationsOpen')} />}
      </View>
      <BannerCaption style={styles.details}>
        <AppText
          variant={isNarrow ? 'title' : 'display'}
          color="onImage"
          numberOfLines={3}
          maxFontSizeMultiplier={1.1}
        >
          {event.name}
        </AppText>
        <DetailLine icon="calendar" text={formatEventDates(event, i18n.language)} />
        <DetailLine icon="map-pin" text={venueParts.join(' · ')} />
        {isNarrow && circleCountText && <DetailLine icon="grid" text={circleCountText} />}
      </BannerCaption>
    </PressableScale>
  );
}

function DetailLine({ icon, text }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.line}>
      <Icon name={icon} size={14} color="onImage" />
      <AppText variant="caption" color="onImage" numberOfLines={2} style={styles.lineText}>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { justifyContent: 'space-between', borderRadius: radii.card, overflow: 'hidden', ...shadows.card },
    // Above the caption's gradient, which reaches this row when the text is long.
    top: { zIndex: 1, flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
    dateTile: {
      minWidth: 48,
      alignItems: 'center',
      padding: 6,
      borderRadius: radii.image,
      backgroundColor: colors.imageOverlay,
    },
    month: { textTransform: 'uppercase', letterSpacing: 0.8 },
    details: { gap: 6 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    lineText: { flex: 1 },
  });

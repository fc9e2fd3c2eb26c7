import { isPastEvent } from '@meguri/common/dates';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import EmptyView from '../../components/EmptyView';
import OfflineBanner from '../../components/OfflineBanner';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import EventRow from './EventRow';
import FeaturedEvents from './FeaturedEvents';

const FEATURED_EVENT_COUNT = 3;

/** @param {{events: import('@meguri/common/schema').Event[]}} props */
export default function EventList({ events, savedAt, refreshError, onRefresh }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const refreshControl = usePullToRefresh(onRefresh);
  const eventsByDate = [...events].sort((first, second) => first.startDate.localeCompare(second.startDate));
  const upcomingEvents = eventsByDate.filter((event) => !isPastEvent(event, nowMs));
  const pastEvents = eventsByDate.filter((event) => isPastEvent(event, nowMs)).reverse();
  const sections = [
    { title: t('events.upcoming'), data: upcomingEvents },
    { title: t('events.past'), data: pastEvents },
  ];

  const header = (
    <>
      <OfflineBanner savedAt={savedAt} style={styles.notice} />
      <RefreshErrorNotice error={refreshError} style={styles.notice} onRetry={onRefresh} />
      {upcomingEvents.length > 0 && (
        <>
          <SectionTitle title={t('events.featured')} />
          <FeaturedEvents events={upcomingEvents.slice(0, FEATURED_EVENT_COUNT)} nowMs={nowMs} />
        </>
      )}
    </>
  );

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      renderItem={({ item }) => <EventRow event={item} nowMs={nowMs} />}
      renderSectionHeader={({ section }) => <SectionTitle title={section.title} />}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyView
          icon="calendar"
          title={t('events.emptyTitle')}
          message={t('events.emptyMessage')}
          actionLabel={t('events.refresh')}
          onAction={onRefresh}
        />
      }
    />
  );
}

function SectionTitle({ title }) {
  return (
    <AppText role="heading" variant="heading" style={styles.sectionTitle}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  sectionTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  sectionFooter: { height: spacing.lg },
});

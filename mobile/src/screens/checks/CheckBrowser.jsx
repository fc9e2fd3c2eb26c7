import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DayChip from '../../components/DayChip';
import EmptyView from '../../components/EmptyView';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SegmentedControl from '../../components/SegmentedControl';
import { FIXED_WIDTH_MAX_FONT_SCALE, spacing } from '../../constants/theme';
import { useCurrentEventDay } from '../../hooks/useCurrentEventDay';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useValueChange } from '../../hooks/useValueChange';
import ChecksMenu from './ChecksMenu';
import ChecksSummary from './ChecksSummary';
import CheckList from './list/CheckList';
import ShoppingOverview from './shopping/ShoppingOverview';

/** The My checks tab of a user who has at least one check. */
export default function CheckBrowser({ catalog, checks, savedAt }) {
  const { t } = useTranslation();
  const { event } = catalog;
  const currentDay = useCurrentEventDay(event);
  const isNarrow = useIsNarrowWindow();
  const [selectedDay, setSelectedDay] = useState(currentDay);
  useValueChange(currentDay, setSelectedDay);
  // The organizer can remove the selected day.
  const day = catalog.days.includes(selectedDay) ? selectedDay : null;
  const [viewMode, setViewMode] = useState('color');
  const dayChecks = useMemo(() => checks.filter((check) => day === null || check.day === day), [checks, day]);
  const viewModes = [
    { value: 'color', label: t('checks.viewModes.color') },
    { value: 'route', label: t(isNarrow ? 'map.route' : 'checks.viewModes.route') },
    { value: 'shopping', label: t('checks.viewModes.shopping') },
  ];

  function renderList() {
    if (dayChecks.length === 0) {
      return (
        <EmptyView
          icon="calendar"
          title={t('checks.emptyDayTitle', { day })}
          message={t('checks.emptyDayMessage')}
          actionLabel={t('checks.showAllDays')}
          onAction={() => setSelectedDay(null)}
        />
      );
    }
    const header = (
      <View style={styles.listHeader}>
        <ChecksSummary eventId={event.id} checks={dayChecks} />
        <SegmentedControl
          label={t('checks.viewMode')}
          options={viewModes}
          value={viewMode}
          onChange={setViewMode}
        />
      </View>
    );
    const listProps = { catalog, dayChecks, header, showsDay: day === null && catalog.days.length > 1 };
    if (viewMode === 'shopping') return <ShoppingOverview {...listProps} />;
    return (
      <CheckList
        key={`${viewMode} ${day}`}
        checks={checks}
        isGroupedByColor={viewMode === 'color'}
        {...listProps}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('checks.title')} subtitle={event.name}>
        <DayChip
          event={event}
          allowsAllDays
          value={day}
          maxFontSizeMultiplier={FIXED_WIDTH_MAX_FONT_SCALE}
          onChange={setSelectedDay}
        />
        <ChecksMenu
          catalog={catalog}
          checks={checks}
          dayChecks={dayChecks}
          days={day === null ? catalog.days : [day]}
        />
      </ScreenHeader>
      <OfflineBanner eventId={event.id} savedAt={savedAt} style={styles.banner} />
      {renderList()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  listHeader: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});

import { useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import OfflineBanner from '../../components/OfflineBanner';
import RefreshErrorNotice from '../../components/RefreshErrorNotice';
import { sizes, spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStoredSetting } from '../../hooks/useStoredSetting';
import ChecklistErrorNotice from './ChecklistErrorNotice';
import CircleResults from './CircleResults';
import EventBanner from './EventBanner';
import SearchControls, { SEARCH_CONTROLS_HEIGHT } from './SearchControls';
import StickyHeader from './StickyHeader';
import { useCircleFilters } from './useCircleFilters';

/** How far the banner scrolls before the compact header replaces it. */
const BANNER_COLLAPSE_DISTANCE = 140;

/** The event's home: a banner that scrolls away, search controls that stay, and the matching circles. */
export default function CircleBrowser({ catalog, savedAt, refreshError, onRefresh }) {
  const { event } = catalog;
  const { filters, appliedFilters, updateFilters, clearFilters } = useCircleFilters(catalog);
  const [viewMode, setViewMode] = useStoredSetting('circleViewMode', 'list');
  const insets = useSafeAreaInsets();
  const [width, setWidth] = useState(useSafeAreaFrame().width);
  const listRef = useRef(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((scroll) => scrollOffset.set(scroll.contentOffset.y));

  // The banner is hidden during a search, because the keyboard reduces the height of the results.
  const hasBanner = filters.query === '';
  const collapseDistance = hasBanner ? BANNER_COLLAPSE_DISTANCE : 0;
  const bannerHeight = insets.top + sizes.header + collapseDistance;
  // The list starts at the top of the screen, where the status bar and the floating header would hide the spinner.
  const refreshControl = usePullToRefresh(onRefresh, {
    topOffset: hasBanner ? insets.top : bannerHeight + SEARCH_CONTROLS_HEIGHT,
  });

  function changeFilters(changes) {
    updateFilters(changes);
    const offset = 'query' in changes ? 0 : Math.min(scrollOffset.get(), collapseDistance);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  const listHeader = (
    <>
      <View style={[styles.banner, { height: bannerHeight }]}>
        {hasBanner && <EventBanner event={event} />}
      </View>
      <OfflineBanner eventId={event.id} savedAt={savedAt} style={styles.notice} />
      <RefreshErrorNotice error={refreshError} style={styles.notice} onRetry={onRefresh} />
      <ChecklistErrorNotice eventId={event.id} style={styles.notice} />
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={styles.screen}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <StickyHeader event={event} scrollOffset={scrollOffset} collapseDistance={collapseDistance}>
        <SearchControls
          catalog={catalog}
          filters={filters}
          viewMode={viewMode}
          onChangeFilters={changeFilters}
          onChangeViewMode={setViewMode}
        />
      </StickyHeader>
      <CircleResults
        ref={listRef}
        catalog={catalog}
        filters={appliedFilters}
        isGrid={viewMode === 'grid'}
        width={width}
        header={listHeader}
        refreshControl={refreshControl}
        onScroll={handleScroll}
        onClearFilters={clearFilters}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  banner: { marginBottom: SEARCH_CONTROLS_HEIGHT },
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});

import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyView from '../../components/EmptyView';
import { useStyles } from '../../context/ThemeContext';
import { useCurrentEventDay } from '../../hooks/useCurrentEventDay';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStoredSetting } from '../../hooks/useStoredSetting';
import { findFirstStop } from '../../utils/map/openingLocation';
import { listRouteStops } from '../../utils/routeStops';
import MapCard from './cards/MapCard';
import HallView from './HallView';
import MapEdge from './MapEdge';
import MapFilters from './MapFilters';
import MapToolbar, { VERTICAL_TOOLBAR_CORNER_SIZE } from './MapToolbar';
import MapSearch from './search/MapSearch';
import { useMapLayout } from './useMapLayout';
import { useMapState } from './useMapState';

const NO_STOPS = [];

/** The map of an event that has a layout, with its floating controls. */
export default function EventMap({ catalog, checks }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const mapRef = useRef(null);
  const layout = useMapLayout();
  const isShortWindow = useIsShortWindow();
  const currentDay = useCurrentEventDay(catalog.event);
  const [state, actions] = useMapState(catalog, checks, currentDay);
  const [routeSetting, setRouteSetting] = useStoredSetting(`mapRoute.${catalog.event.id}`, 'off');
  const { day, hall, isListOpen } = state;
  const isRouteOn = routeSetting === 'on';
  const stops = useMemo(() => listRouteStops(checks, catalog, day), [checks, catalog, day]);
  const routeStops = isRouteOn ? stops : NO_STOPS;
  const hasSpaces = catalog.getHallLayout(hall, day).spaces.length > 0;
  const mapProps = { catalog, checks, stops: routeStops, state, actions };

  function toggleRoute() {
    setRouteSetting(isRouteOn ? 'off' : 'on');
    if (isRouteOn) return;
    // During the event, the first stop of all days can belong to a day that has ended.
    const nextStop = currentDay === null ? (stops[0] ?? findFirstStop(checks, catalog)) : stops[0];
    const nextEntry = nextStop?.entry ?? state;
    if (nextEntry.day === day && nextEntry.hall === hall) actions.setSelection(null, state.focus);
    else actions.showHall(nextEntry.day, nextEntry.hall);
  }

  // In a short window, the toolbar overlaps the sides of the map instead of reducing its height.
  const toolbar = hasSpaces && (
    <MapToolbar
      isVertical={isShortWindow}
      onZoom={(factor) => mapRef.current?.zoomBy(factor)}
      onOpenList={() => actions.setListOpen(true)}
      onShowNextStop={routeStops.length > 0 ? () => actions.showStop(routeStops[0]) : undefined}
    />
  );

  return (
    <View testID="map-viewport" style={styles.screen} onLayout={layout.measureViewport}>
      <MapSearch {...mapProps} />
      <View aria-hidden={isListOpen} style={styles.body}>
        {hasSpaces && layout.isMeasured && (
          <HallView
            key={hall}
            ref={mapRef}
            {...mapProps}
            viewport={layout.viewport}
            insets={layout.insets}
            cornerSize={isShortWindow ? VERTICAL_TOOLBAR_CORNER_SIZE : null}
          />
        )}
        <MapEdge edge="top" onLayout={layout.measureTop}>
          <MapFilters {...mapProps} isRouteOn={isRouteOn} onToggleRoute={toggleRoute} />
        </MapEdge>
        {!hasSpaces && (
          <EmptyView
            icon="map"
            title={t('map.hallUnusedTitle', { day })}
            message={t('map.hallUnusedMessage')}
          />
        )}
        {isShortWindow && toolbar}
        <MapEdge edge="bottom" onLayout={layout.measureBottom}>
          {!isShortWindow && toolbar}
          <MapCard {...mapProps} isRouteOn={isRouteOn} />
        </MapEdge>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.mapFloor },
    body: { flex: 1, justifyContent: 'space-between' },
  });

import { listRouteStops } from '../routeStops';

/** Returns the first stop in list order, over all days. */
export function findFirstStop(checks, catalog) {
  return catalog.days
    .flatMap((day) => listRouteStops(checks, catalog, day).slice(0, 1))
    .sort((first, second) => checks.indexOf(first.check) - checks.indexOf(second.check))[0];
}

/** Returns the hall of the day's next stop, else the first hall that has spaces on `day`. */
function findDefaultHall(checks, catalog, day) {
  const [nextStop] = listRouteStops(checks, catalog, day);
  return (
    nextStop?.entry.hall ??
    catalog.halls.find((hall) => catalog.getHallLayout(hall, day).spaces.length > 0) ??
    catalog.halls[0]
  );
}

/**
 * Returns the day and hall that the map opens on.
 * @param {number | null} currentDay Today's day number during the event.
 */
export function getOpeningLocation(checks, catalog, currentDay) {
  const day = currentDay ?? findFirstStop(checks, catalog)?.entry.day ?? 1;
  return { day, hall: findDefaultHall(checks, catalog, day) };
}

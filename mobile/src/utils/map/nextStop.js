import { moveCheckNextTo } from '../checkOrder';

/** @typedef {ReturnType<typeof import('../routeStops').listRouteStops>[number]} RouteStop */

/**
 * Returns the spaces where the walk to `nextStop` starts: those of the last visited circle before it in the list.
 * Returns null, for the entrance, when there is none or that circle is in another hall.
 */
export function findStartSpaceIds(checks, catalog, nextStop) {
  const previousEntry = checks
    .slice(0, checks.indexOf(nextStop.check))
    .filter((check) => check.visited)
    .map((check) => catalog.getEntry(check.participationId))
    .findLast((entry) => entry?.hall && entry.day === nextStop.entry.day);
  return previousEntry?.hall === nextStop.entry.hall ? previousEntry.spaceIds : null;
}

/**
 * Returns the list order after "Later": the next stop moves to the end of the stay in its hall,
 * or to the end of the day if it is the last one there.
 * @param {RouteStop[]} stops At least two.
 * @returns {number[]} Every participation ID of `checks`.
 */
export function postponeNextStop(checks, stops) {
  const [nextStop] = stops;
  const otherHallIndex = stops.findIndex((stop) => stop.entry.hall !== nextStop.entry.hall);
  const precedingStop = otherHallIndex > 1 ? stops[otherHallIndex - 1] : stops.at(-1);
  return moveCheckNextTo(checks, nextStop.check, precedingStop.check, 'after');
}

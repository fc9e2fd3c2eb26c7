import { reorderSubset } from './checkOrder';
import { groupBy } from './groupBy';
import { listRouteStops } from './routeStops';
import { shortenRoute } from './routing';

/** Halls keep the order of their first stop. */
function listHalls(checks, catalog, day) {
  const stopsByHall = groupBy(listRouteStops(checks, catalog, day), (stop) => stop.entry.hall);
  return Array.from(stopsByHall, ([hall, stops]) => ({
    hallLayout: catalog.getHallLayout(hall, day),
    stops: stops.map((stop) => ({ ...stop, spaceIds: stop.entry.spaceIds })),
  }));
}

/**
 * Reorders the stops of each of `days` for a short walk. Checks that are not stops keep their indexes.
 * @returns {Promise<{participationIds: number[], lengthRatio: number}>} The order of all `checks`, and the new
 *   length divided by the previous one. `priorityColors` can make it greater than 1.
 */
export async function shortenDays({ checks, catalog, days, priorityColors = [], signal, onProgress }) {
  const orderedIds = [];
  let previousLength = 0;
  let length = 0;
  for (const [dayIndex, day] of days.entries()) {
    const route = await shortenRoute({
      halls: listHalls(checks, catalog, day),
      isPriorityStop: (stop) => priorityColors.includes(stop.check.colorLabel),
      signal,
      onProgress: (progress) => onProgress?.((dayIndex + progress) / days.length),
    });
    orderedIds.push(...route.participationIds);
    previousLength += route.previousLength;
    length += route.length;
  }
  return {
    participationIds: reorderSubset(checks, orderedIds),
    lengthRatio: previousLength > 0 ? length / previousLength : 1,
  };
}

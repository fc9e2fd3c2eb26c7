import { reorderSubset } from './checkOrder';
import { groupBy } from './groupBy';
import { listRouteStops } from './routeStops';
import { shortenRoute } from './routing';

/** The estimated walk between two halls, in table widths. Each hall has its own coordinates, so it cannot be measured. */
const HALL_CHANGE_LENGTH = 100;

/** Halls keep the order of their first stop. */
function listHalls(dayStops, catalog, day) {
  const stopsByHall = groupBy(dayStops, (stop) => stop.entry.hall);
  return Array.from(stopsByHall, ([hall, stops]) => ({
    hallLayout: catalog.getHallLayout(hall, day),
    stops: stops.map((stop) => ({ ...stop, spaceIds: stop.entry.spaceIds })),
  }));
}

function estimateHallChangeLength(participationIds, catalog) {
  const halls = participationIds.map((participationId) => catalog.getEntry(participationId).hall);
  const changeCount = halls.filter((hall, index) => index > 0 && hall !== halls[index - 1]).length;
  return changeCount * HALL_CHANGE_LENGTH;
}

function hasPriorityStopsFirst(stops, isPriorityStop) {
  return stops.slice(0, stops.filter(isPriorityStop).length).every(isPriorityStop);
}

/** The current order is kept if it has its priority stops first and the computed one is no shorter. */
async function shortenDay(stops, catalog, day, options) {
  const route = await shortenRoute({ halls: listHalls(stops, catalog, day), ...options });
  const previousIds = stops.map((stop) => stop.participationId);
  const previousLength = route.previousLength + estimateHallChangeLength(previousIds, catalog);
  const length = route.length + estimateHallChangeLength(route.participationIds, catalog);
  if (length >= previousLength && hasPriorityStopsFirst(stops, options.isPriorityStop)) {
    return { participationIds: previousIds, previousLength, length: previousLength, isReordered: false };
  }
  return { participationIds: route.participationIds, previousLength, length, isReordered: true };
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
  let isReordered = false;
  for (const [dayIndex, day] of days.entries()) {
    const route = await shortenDay(listRouteStops(checks, catalog, day), catalog, day, {
      isPriorityStop: (stop) => priorityColors.includes(stop.check.colorLabel),
      signal,
      onProgress: (progress) => onProgress?.((dayIndex + progress) / days.length),
    });
    orderedIds.push(...route.participationIds);
    previousLength += route.previousLength;
    length += route.length;
    isReordered ||= route.isReordered;
  }
  return {
    // `orderedIds` is grouped by day, which alone is no reason to change the user's order.
    participationIds: reorderSubset(checks, isReordered ? orderedIds : []),
    lengthRatio: previousLength > 0 ? length / previousLength : 1,
  };
}

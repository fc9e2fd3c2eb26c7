import { getHallRouter } from '../routing';
import { runInTimeSlices } from '../routing/timeSlicing';

/**
 * @typedef {object} RouteStep A stop in the displayed hall and the way to it, in layout units.
 * @property {number} stopNumber
 * @property {import('@meguri/common/schema').ColorLabel} colorLabel
 * @property {import('@meguri/common/geometry').Point} point In the aisle, at the open side of the space.
 * @property {import('../routing/hallRouter').Leg | null} leg Null after the first `MAX_LEG_COUNT` steps.
 * @property {string | null} nextHall Set when the following stop is in another hall.
 */

/** More legs than this overlap in every aisle and cannot be distinguished. */
const MAX_LEG_COUNT = 100;

function* generateSteps({ hallLayout, hall, stops, startSpaceIds }) {
  const steps = [];
  // Null is the entrance, where the route also starts again after a stay in another hall.
  let fromSpaceIds = startSpaceIds;
  for (const [index, { stopNumber, check, entry }] of stops.entries()) {
    if (entry.hall !== hall) {
      fromSpaceIds = null;
      continue;
    }
    const router = getHallRouter(hallLayout);
    const followingHall = stops[index + 1]?.entry.hall ?? hall;
    steps.push({
      stopNumber,
      colorLabel: check.colorLabel,
      point: router.getAccessPoint(entry.spaceIds),
      leg: steps.length < MAX_LEG_COUNT ? router.findLeg(fromSpaceIds, entry.spaceIds) : null,
      nextHall: followingHall === hall ? null : followingHall,
    });
    fromSpaceIds = entry.spaceIds;
    yield index / stops.length;
  }
  return steps.filter((step) => step.point !== null);
}

/**
 * Computes the part of the day's route that lies in `route.hall`, without blocking the screen.
 * @param {{hallLayout: object, hall: string, stops: object[], startSpaceIds: number[] | null}} route
 * @returns {Promise<RouteStep[]>} Rejects with an `AbortError` once `signal` is aborted.
 */
export function computeRouteSteps(route, signal) {
  return runInTimeSlices(generateSteps(route), { signal });
}

import { getHallRouter } from './hallRouter';
import { runInTimeSlices } from './timeSlicing';

/** @typedef {{participationId: number, spaceIds: number[]}} Stop */

function* computeLegs(hallLayout, stops, startSpaceIds) {
  const legs = [];
  let fromSpaceIds = startSpaceIds;
  for (const { spaceIds } of stops) {
    legs.push(getHallRouter(hallLayout).findLeg(fromSpaceIds, spaceIds));
    fromSpaceIds = spaceIds;
    yield legs.length / stops.length;
  }
  return legs;
}

/**
 * Finds the legs through `stops` in their order. Leg i ends at stop i, and the first leg starts at
 * `startSpaceIds`, or else at the entrance.
 * @param {import('./hallRouter').HallLayout} hallLayout
 * @param {Stop[]} stops
 * @returns {Promise<import('./hallRouter').Leg[]>}
 */
export function findRouteLegs(hallLayout, stops, { startSpaceIds = null, signal, onProgress } = {}) {
  return runInTimeSlices(computeLegs(hallLayout, stops, startSpaceIds), { signal, onProgress });
}

import { getCenter } from '@meguri/common/geometry';
import { getDistance } from '@meguri/common/map/distance';
import { createFloorPlan } from './floorPlan';
import { areWaypointsConnected, connectLanes, createWaypoint } from './junctions';
import { createLanes } from './lanes';
import { getPointAt, projectOntoAxis } from './lines';
import { findOpenSideLane } from './openSides';
import { createPathSearch } from './pathSearch';

/**
 * @typedef {import('@meguri/common/map/hallPlan').HallLayout} HallLayout
 * @typedef {object} Leg
 * @property {import('./lines').Point[]} points A straight line if the leg is not reachable.
 * @property {number} length In map units.
 * @property {boolean} isReachable
 */

const MAX_CACHE_SIZE = 5000;
const routerByLayout = new WeakMap();

function getCachedValue(cache, key, computeValue) {
  if (!cache.has(key)) {
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    cache.set(key, computeValue());
  }
  return cache.get(key);
}

/** Returns a function that finds a space, its row and its barrier by space ID. */
function createSpaceLocator(barriers) {
  const parentsBySpaceId = new Map();
  for (const barrier of barriers) {
    for (const row of barrier.rows) {
      const parents = { row, barrier };
      for (const space of row.spaces) parentsBySpaceId.set(space.id, parents);
    }
  }
  return function locateSpace(spaceId) {
    if (!parentsBySpaceId.has(spaceId)) return null;
    const { row, barrier } = parentsBySpaceId.get(spaceId);
    return { row, barrier, space: row.spaces.find((space) => space.id === spaceId) };
  };
}

/** A circle with several spaces is reached at the middle of those that share the first one's open side. */
function createStopWaypoint(hall, locations) {
  if (locations.length === 0) return null;

  const lanes = locations.map((location) => findOpenSideLane(hall, location));
  const firstIndex = lanes.findIndex((lane) => lane !== null);
  if (firstIndex === -1) return createWaypoint(hall.network, null, getCenter(locations[0].space));

  const lane = lanes[firstIndex];
  const positions = locations
    .filter(({ barrier }, index) => lanes[index] === lane && barrier === locations[firstIndex].barrier)
    .map(({ space }) => projectOntoAxis(getCenter(space), lane.direction));
  const middle = (Math.min(...positions) + Math.max(...positions)) / 2;
  return createWaypoint(hall.network, lane, getPointAt(lane, middle));
}

function createLeg(points, isReachable) {
  let length = 0;
  for (let index = 1; index < points.length; index += 1)
    length += getDistance(points[index - 1], points[index]);
  return { points, length, isReachable };
}

function createHallRouter(hallLayout) {
  const floorPlan = createFloorPlan(hallLayout);
  const { lanes, entranceLane, frontagesByBarrier, laneByFrontage } = createLanes(floorPlan);
  const network = connectLanes(lanes);
  const hall = { floorPlan, network, frontagesByBarrier, laneByFrontage };
  const findTurnPoints = createPathSearch(floorPlan, network);
  const locateSpace = createSpaceLocator(floorPlan.barriers);
  const entranceWaypoint = floorPlan.entrance && createWaypoint(network, entranceLane, floorPlan.entrance);
  const waypointCache = new Map();
  const legCache = new Map();

  /** Null `spaceIds` means the entrance. Returns null if the hall has no such entrance or space. */
  function getWaypoint(spaceIds) {
    if (!spaceIds) return entranceWaypoint;
    return getCachedValue(waypointCache, spaceIds.join(), () =>
      createStopWaypoint(hall, spaceIds.map(locateSpace).filter(Boolean)),
    );
  }

  function computeLeg(from, to) {
    if (!to) return createLeg([], false);
    if (!from) return createLeg([to.point], to.lane !== null);
    if (!areWaypointsConnected(from, to)) return createLeg([from.point, to.point], false);
    return createLeg([from.point, ...findTurnPoints(from, to), to.point], true);
  }

  return {
    entrance: floorPlan.entrance,
    tableWidth: floorPlan.tableWidth,
    network,
    getWaypoint,

    /** Returns the point in the aisle in front of the spaces, or null if none of them is in this hall. */
    getAccessPoint(spaceIds) {
      return getWaypoint(spaceIds)?.point ?? null;
    },

    /**
     * Null `fromSpaceIds` means the entrance. In a hall without one, that leg is a single point.
     * @returns {Leg}
     */
    findLeg(fromSpaceIds, toSpaceIds) {
      return getCachedValue(legCache, `${fromSpaceIds}>${toSpaceIds}`, () =>
        computeLeg(getWaypoint(fromSpaceIds), getWaypoint(toSpaceIds)),
      );
    },
  };
}

/**
 * Returns the router of a hall. Its aisle graph is built once per `hallLayout` object.
 * @param {HallLayout} hallLayout
 * @returns {ReturnType<typeof createHallRouter>}
 */
export function getHallRouter(hallLayout) {
  if (!routerByLayout.has(hallLayout)) routerByLayout.set(hallLayout, createHallRouter(hallLayout));
  return routerByLayout.get(hallLayout);
}

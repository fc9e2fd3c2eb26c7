import { groupBy } from '../groupBy';
import { createPlacementLookup } from './placement';

/**
 * @typedef {import('@meguri/common/schema').Space} Space
 * @typedef {import('@meguri/common/schema').Landmark} Landmark
 * @typedef {import('@meguri/common/map/hallPlan').HallLayout} HallLayout
 * @typedef {{hall: string, layoutJson: string}} SerializedHall
 */

const EMPTY_HALL_LAYOUT = { spaces: [], landmarks: [] };

/**
 * @param {Space[]} spaces In space order, which is also the order of the result.
 * @param {Landmark[]} landmarks
 * @returns {SerializedHall[]}
 */
export function serializeHalls(spaces, landmarks) {
  const spacesByHall = groupBy(spaces, (space) => space.hall);
  const landmarksByHall = groupBy(landmarks, (landmark) => landmark.hall);
  return Array.from(spacesByHall, ([hall, hallSpaces]) => ({
    hall,
    layoutJson: JSON.stringify({ spaces: hallSpaces, landmarks: landmarksByHall.get(hall) ?? [] }),
  }));
}

export function isSpaceOnDay(space, day) {
  return !space.day || space.day === day;
}

/**
 * An event's floor plan. A hall is parsed when it is first used.
 * @param {SerializedHall[]} serializedHalls
 */
export function createLayout(serializedHalls) {
  const halls = serializedHalls.map(({ hall }) => hall);
  const parsedHalls = new Map();
  const dayLayouts = new Map();
  let placementLookup;

  function parseHall(hall) {
    if (!parsedHalls.has(hall)) {
      parsedHalls.set(hall, JSON.parse(serializedHalls[halls.indexOf(hall)].layoutJson));
    }
    return parsedHalls.get(hall);
  }

  /** @returns {HallLayout} The same object for the same `hall` and `day`. */
  function getHallLayout(hall, day) {
    if (!halls.includes(hall)) return EMPTY_HALL_LAYOUT;

    const cacheKey = `${day}/${hall}`;
    if (!dayLayouts.has(cacheKey)) {
      const { spaces, landmarks } = parseHall(hall);
      dayLayouts.set(cacheKey, { spaces: spaces.filter((space) => isSpaceOnDay(space, day)), landmarks });
    }
    return dayLayouts.get(cacheKey);
  }

  /** @returns {Space[]} The spaces of every hall and day, in space order. */
  function listSpaces() {
    return halls.flatMap((hall) => parseHall(hall).spaces);
  }

  function getPlacement(spaceIds) {
    placementLookup ??= createPlacementLookup(listSpaces());
    return placementLookup(spaceIds);
  }

  return { halls, serializedHalls, getHallLayout, listSpaces, getPlacement };
}

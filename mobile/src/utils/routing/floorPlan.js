import { getCenter, getCorners } from '@meguri/common/geometry';
import { getBoundsCenter } from '@meguri/common/map/bounds';
import { createSpatialSearch } from '@meguri/common/spatialSearch';
import { convertToBoxPoint, createBox, extendBox, getBoxCorners, padBox } from './boxes';
import { findIslands } from './islands';
import { clipPolygonToStrip, getSegmentBounds } from './lines';

/**
 * @typedef {import('./lines').Point} Point
 * @typedef {import('./islands').Island & {corners: Point[]}} Barrier An island, or a landmark (no rows).
 * @typedef {ReturnType<typeof createFloorPlan>} FloorPlan
 */

const SIZE_SAMPLE_COUNT = 100;
/** A gap below this fraction of a space's shorter side is drawing inaccuracy, not an aisle. */
const MIN_AISLE_RATIO = 0.25;
/** The floor beyond the outermost tables and landmarks, in table widths. */
const OUTLINE_MARGIN = 1.3;

function estimateMedianSize(spaces, selectSize) {
  const step = Math.ceil(spaces.length / SIZE_SAMPLE_COUNT);
  const sizes = [];
  for (let index = 0; index < spaces.length; index += step) {
    sizes.push(selectSize(spaces[index].w, spaces[index].h));
  }
  return sizes.sort((left, right) => left - right)[Math.floor(sizes.length / 2)] ?? 1;
}

function getEnclosingBox(points, angle) {
  const box = { angle, minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const point of points) {
    const { x, y } = convertToBoxPoint(point, angle);
    extendBox(box, { minX: x, minY: y, maxX: x, maxY: y });
  }
  return box;
}

/** A landmark at the edge of the hall is part of the wall: no route passes behind it. */
function extendThroughWall(box, hallBox, tolerance, margin) {
  const outerBox = padBox(hallBox, 2 * margin);
  const extendedBox = { ...box };
  for (const edge of ['minX', 'minY', 'maxX', 'maxY']) {
    if (Math.abs(box[edge] - hallBox[edge]) < tolerance) extendedBox[edge] = outerBox[edge];
  }
  return extendedBox;
}

/** The floor is the intersection of one enclosing rectangle per table angle, so it follows rotated walls. */
function createOutlines(islands, points, margin) {
  const angles = new Set([0, ...islands.map((island) => Math.round(island.box.angle))]);
  return [...angles].map((angle) => getBoxCorners(padBox(getEnclosingBox(points, angle), margin)));
}

function createBarrier({ box, rows }) {
  return { box, rows, corners: getBoxCorners(box) };
}

/** Derives the scale, the barriers and the outline of a hall from its spaces and landmarks. */
export function createFloorPlan({ spaces, landmarks }) {
  const tableWidth = estimateMedianSize(spaces, Math.max);
  const minAisleWidth = estimateMedianSize(spaces, Math.min) * MIN_AISLE_RATIO;
  const margin = tableWidth * OUTLINE_MARGIN;

  const islands = findIslands(spaces, minAisleWidth).map(createBarrier);
  const points = [...islands.flatMap((island) => island.corners), ...landmarks.flatMap(getCorners)];
  const hallBox = getEnclosingBox(points, 0);
  const obstacles = landmarks
    .filter((landmark) => landmark.kind !== 'entrance')
    .map((landmark) => extendThroughWall(createBox(landmark), hallBox, minAisleWidth, margin))
    .map((box) => createBarrier({ box, rows: [] }));
  const barriers = [...islands, ...obstacles];
  const entrance = landmarks.find((landmark) => landmark.kind === 'entrance');

  return {
    tableWidth,
    minAisleWidth,
    barriers,
    searchBarriers: createSpatialSearch(barriers, (barrier) => getEnclosingBox(barrier.corners, 0)),
    outlines: createOutlines(islands, points, margin),
    center: getBoundsCenter(hallBox),
    entrance: entrance ? getCenter(entrance) : null,
  };
}

/**
 * Lists the barriers within `halfWidth` of `segment`, each with its extent along the segment.
 * @returns {{barrier: Barrier, start: number, end: number}[]}
 */
export function listCollisions(floorPlan, segment, halfWidth) {
  const collisions = [];
  for (const barrier of floorPlan.searchBarriers(getSegmentBounds(segment, halfWidth))) {
    const extent = clipPolygonToStrip(barrier.corners, segment, halfWidth);
    if (extent && extent.end > segment.start && extent.start < segment.end) {
      collisions.push({ barrier, start: extent.start, end: extent.end });
    }
  }
  return collisions;
}

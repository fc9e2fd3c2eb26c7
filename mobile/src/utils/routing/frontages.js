import { convertToMapPoint } from './boxes';
import { listCollisions } from './floorPlan';
import { clipPolygonToStrip, getNormal, projectOntoAxis } from './lines';

/**
 * @typedef {object} Frontage A part of a barrier's side with walkable floor in front of it.
 * @property {import('./floorPlan').Barrier} barrier
 * @property {number} sideIndex Index into `SIDE_DIRECTIONS`.
 * @property {import('./lines').Segment} segment Its normal points away from the barrier.
 * @property {number} aisleWidth Distance to the nearest barrier in front, or Infinity.
 * @property {import('./floorPlan').Barrier | null} oppositeBarrier
 */

/** The clockwise directions of a box's top, right, bottom and left sides. */
export const SIDE_DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];
/** A barrier farther than this many table widths does not bound an aisle. */
const MAX_AISLE_WIDTH = 6;
/** Keeps barriers that only touch a segment's ends out of its aisle. Relative to `minAisleWidth`. */
const INSET_RATIO = 0.01;

function findNearestCollision(floorPlan, { direction, offset, start, end }) {
  const inset = floorPlan.minAisleWidth * INSET_RATIO;
  const ray = {
    direction: getNormal(direction),
    offset: -(start + end) / 2,
    start: offset + inset,
    end: offset + floorPlan.tableWidth * MAX_AISLE_WIDTH,
  };
  let nearest = null;
  for (const collision of listCollisions(floorPlan, ray, (end - start) / 2 - inset)) {
    if (!nearest || collision.start < nearest.start) nearest = collision;
  }
  return nearest;
}

/** Splits `segment` around the barriers that touch it, and measures the aisle in front of each part. */
function splitSide(floorPlan, barrier, sideIndex, segment) {
  const { minAisleWidth } = floorPlan;
  if (segment.end - segment.start <= minAisleWidth) return [];

  const collision = findNearestCollision(floorPlan, segment);
  const aisleWidth = collision ? collision.start - segment.offset : Infinity;
  if (aisleWidth >= minAisleWidth) {
    return [{ barrier, sideIndex, segment, aisleWidth, oppositeBarrier: collision?.barrier ?? null }];
  }

  const frontLine = { direction: segment.direction, offset: segment.offset + minAisleWidth };
  const blockedExtent = clipPolygonToStrip(collision.barrier.corners, frontLine, minAisleWidth);
  return [
    ...splitSide(floorPlan, barrier, sideIndex, { ...segment, end: blockedExtent.start }),
    ...splitSide(floorPlan, barrier, sideIndex, { ...segment, start: blockedExtent.end }),
  ];
}

/** @returns {Frontage[]} */
export function listFrontages(floorPlan, barrier) {
  const { box, corners } = barrier;
  return SIDE_DIRECTIONS.flatMap((sideDirection, sideIndex) => {
    const direction = convertToMapPoint(sideDirection, box.angle);
    return splitSide(floorPlan, barrier, sideIndex, {
      direction,
      offset: projectOntoAxis(corners[sideIndex], getNormal(direction)),
      start: projectOntoAxis(corners[sideIndex], direction),
      end: projectOntoAxis(corners[(sideIndex + 1) % corners.length], direction),
    });
  });
}

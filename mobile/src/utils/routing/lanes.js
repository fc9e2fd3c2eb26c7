import { listCollisions } from './floorPlan';
import { listFrontages, SIDE_DIRECTIONS } from './frontages';
import { clipPolygonToStrip, getNormal, intersectSegments, projectOntoAxis, reverseSegment } from './lines';

/** @typedef {import('./lines').Segment} Lane A straight line of free floor that routes can follow. */

/** An aisle up to this many table widths has one lane, in its middle. */
const MAX_SINGLE_LANE_WIDTH = 2.5;
/** In a wider aisle, a lane runs this many table widths from each side. */
const WIDE_AISLE_CLEARANCE = 0.75;
/** The fraction by which a lane's clearance may deviate, so that it stays straight past uneven islands. */
const CLEARANCE_TOLERANCE = 0.45;
/** A side shorter than this many table widths is the end of a single row. */
const MAX_ROW_END_LENGTH = 1.2;
/** A lane ends this fraction of `minAisleWidth` before a barrier, so that no junction lies on a table's edge. */
const END_GAP_RATIO = 0.1;
/** Junctions grow with the square of the lane count, so a hall that needs more lanes gets none. */
const MAX_LANE_COUNT = 1000;

function getLength({ start, end }) {
  return end - start;
}

function getClearance({ tableWidth }, { aisleWidth }) {
  return aisleWidth <= tableWidth * MAX_SINGLE_LANE_WIDTH
    ? aisleWidth / 2
    : tableWidth * WIDE_AISLE_CLEARANCE;
}

/**
 * Extends `segment` both ways from its middle, up to the outline or a barrier within `halfWidth` of it.
 * Returns null if there is no floor there.
 */
function extendSegment(floorPlan, segment, halfWidth) {
  const lane = { direction: segment.direction, offset: segment.offset, start: -Infinity, end: Infinity };
  for (const outline of floorPlan.outlines) {
    const extent = clipPolygonToStrip(outline, segment, 0);
    if (!extent) return null;
    lane.start = Math.max(lane.start, extent.start);
    lane.end = Math.min(lane.end, extent.end);
  }

  const middle = (segment.start + segment.end) / 2;
  const endGap = floorPlan.minAisleWidth * END_GAP_RATIO;
  for (const collision of listCollisions(floorPlan, lane, halfWidth)) {
    if (collision.start < middle) lane.start = Math.max(lane.start, collision.end + endGap);
    if (collision.end > middle) lane.end = Math.min(lane.end, collision.start - endGap);
  }
  return lane.start < lane.end ? lane : null;
}

/** Ends `lane` just past its first junction beyond each end of `segment`, before it enters an aisle off center. */
function trimToJunctions(floorPlan, lane, segment, lanes) {
  let { start, end } = lane;
  for (const other of lanes) {
    const position = intersectSegments(lane, other)?.firstPosition;
    if (position === undefined) continue;
    if (position < segment.start) start = Math.max(start, position - floorPlan.minAisleWidth);
    if (position > segment.end) end = Math.min(end, position + floorPlan.minAisleWidth);
  }
  return { direction: lane.direction, offset: lane.offset, start, end };
}

function isSpanning(lane, { direction, start, end }, tolerance) {
  const isSameDirection = lane.direction.x === direction.x && lane.direction.y === direction.y;
  return isSameDirection && lane.start <= start + tolerance && lane.end >= end - tolerance;
}

/** Finds a lane that runs along the whole of `segment`, at most `maxDeviation` from it. */
function findCoveringLane(lanes, segment, maxDeviation) {
  for (const candidate of [segment, reverseSegment(segment)]) {
    const minOffset = candidate.offset - maxDeviation;
    const maxOffset = candidate.offset + maxDeviation;
    const coveringLane = lanes.find(
      (lane) =>
        lane.offset >= minOffset && lane.offset <= maxOffset && isSpanning(lane, candidate, maxDeviation),
    );
    if (coveringLane) return coveringLane;
  }
  return null;
}

/** Orders frontages for lane creation: the longest define the aisles, and the ends of wall rows come last. */
function rankFrontages(floorPlan, frontagesByBarrier) {
  return [...frontagesByBarrier.values()]
    .flatMap((frontages) => {
      const isAtWall = frontages.some((frontage) => !frontage.oppositeBarrier);
      return frontages.map((frontage) => {
        const length = getLength(frontage.segment);
        return {
          frontage,
          length,
          isWallRowEnd: isAtWall && length < floorPlan.tableWidth * MAX_ROW_END_LENGTH,
        };
      });
    })
    .sort((left, right) => left.isWallRowEnd - right.isWallRowEnd || right.length - left.length);
}

function createEntranceLanes(floorPlan, lanes) {
  const { entrance, minAisleWidth } = floorPlan;
  if (!entrance) return [];

  return SIDE_DIRECTIONS.slice(0, 2).flatMap((direction) => {
    const position = projectOntoAxis(entrance, direction);
    const offset = projectOntoAxis(entrance, getNormal(direction));
    const segment = { direction, offset, start: position, end: position };
    const lane = extendSegment(floorPlan, segment, minAisleWidth / 2);
    return lane ? [trimToJunctions(floorPlan, lane, segment, lanes)] : [];
  });
}

/** Lays a lane along every frontage of every barrier, and connects the entrance to them. */
export function createLanes(floorPlan) {
  const frontagesByBarrier = new Map(
    floorPlan.barriers.map((barrier) => [barrier, listFrontages(floorPlan, barrier)]),
  );
  const lanes = [];
  const laneByFrontage = new Map();

  for (const { frontage, isWallRowEnd } of rankFrontages(floorPlan, frontagesByBarrier)) {
    const clearance = getClearance(floorPlan, frontage);
    const segment = { ...frontage.segment, offset: frontage.segment.offset + clearance };
    let lane = findCoveringLane(lanes, segment, clearance * CLEARANCE_TOLERANCE);
    if (!lane) {
      lane = extendSegment(floorPlan, segment, clearance * (1 - CLEARANCE_TOLERANCE));
      if (!lane) continue;
      if (isWallRowEnd) lane = trimToJunctions(floorPlan, lane, segment, lanes);
      lanes.push(lane);
    }
    if (lanes.length > MAX_LANE_COUNT) {
      return { lanes: [], entranceLane: null, frontagesByBarrier, laneByFrontage: new Map() };
    }
    laneByFrontage.set(frontage, lane);
  }

  const entranceLanes = createEntranceLanes(floorPlan, lanes);
  return {
    lanes: [...lanes, ...entranceLanes],
    entranceLane: entranceLanes[0] ?? null,
    frontagesByBarrier,
    laneByFrontage,
  };
}

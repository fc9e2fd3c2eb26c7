/**
 * @typedef {import('@meguri/common/geometry').Point} Point
 * @typedef {{direction: Point, offset: number, start: number, end: number}} Segment
 *   `direction` is a unit vector. `start` and `end` are positions along it, and `offset` is the position
 *   along its normal, so the same code handles every rotation.
 */

const PARALLEL_TOLERANCE = 1e-6;

/** Returns the unit vector to the left of `direction`: outward, on a clockwise outline. */
export function getNormal(direction) {
  return { x: direction.y, y: -direction.x };
}

/** Returns the position of `point` along the unit vector `axis`. */
export function projectOntoAxis(point, axis) {
  return point.x * axis.x + point.y * axis.y;
}

/** @param {Segment} segment */
export function getPointAt({ direction, offset }, position) {
  return {
    x: direction.x * position + direction.y * offset,
    y: direction.y * position - direction.x * offset,
  };
}

/** Returns the axis-aligned bounds of `segment`, widened by `halfWidth` on both sides. */
export function getSegmentBounds(segment, halfWidth) {
  const from = getPointAt(segment, segment.start);
  const to = getPointAt(segment, segment.end);
  const marginX = Math.abs(segment.direction.y) * halfWidth;
  const marginY = Math.abs(segment.direction.x) * halfWidth;
  return {
    minX: Math.min(from.x, to.x) - marginX,
    minY: Math.min(from.y, to.y) - marginY,
    maxX: Math.max(from.x, to.x) + marginX,
    maxY: Math.max(from.y, to.y) + marginY,
  };
}

/** Returns the position of the intersection along each segment, or null if there is none. */
export function intersectSegments(first, second) {
  const sine = first.direction.x * second.direction.y - first.direction.y * second.direction.x;
  if (Math.abs(sine) < PARALLEL_TOLERANCE) return null;

  const cosine = projectOntoAxis(first.direction, second.direction);
  const firstPosition = (second.offset - first.offset * cosine) / sine;
  const secondPosition = (second.offset * cosine - first.offset) / sine;
  if (firstPosition < first.start || firstPosition > first.end) return null;
  if (secondPosition < second.start || secondPosition > second.end) return null;
  return { firstPosition, secondPosition };
}

/** Returns the same segment, described from its other end. */
export function reverseSegment({ direction, offset, start, end }) {
  return { direction: { x: -direction.x, y: -direction.y }, offset: -offset, start: -end, end: -start };
}

/**
 * Clips the convex polygon `corners` to the strip within `halfWidth` of an infinite line.
 * @returns {{start: number, end: number} | null} The extent of the clipped part along the line.
 */
export function clipPolygonToStrip(corners, { direction, offset }, halfWidth) {
  const { x, y } = direction;
  let start = Infinity;
  let end = -Infinity;
  const lastCorner = corners[corners.length - 1];
  let previousAlong = lastCorner.x * x + lastCorner.y * y;
  let previousAcross = lastCorner.x * y - lastCorner.y * x - offset;

  for (const corner of corners) {
    const along = corner.x * x + corner.y * y;
    const across = corner.x * y - corner.y * x - offset;
    const minAcross = Math.max(Math.min(across, previousAcross), -halfWidth);
    const maxAcross = Math.min(Math.max(across, previousAcross), halfWidth);
    // An edge parallel to the line is skipped: its ends also belong to the adjacent edges.
    if (minAcross <= maxAcross && across !== previousAcross) {
      const slope = (along - previousAlong) / (across - previousAcross);
      const first = along + (minAcross - across) * slope;
      const second = along + (maxAcross - across) * slope;
      start = Math.min(start, first, second);
      end = Math.max(end, first, second);
    }
    previousAlong = along;
    previousAcross = across;
  }
  return start <= end ? { start, end } : null;
}

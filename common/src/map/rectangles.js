import { getBounds, getCenter, ORIGIN, rotatePoint } from '../geometry.js';
import { createSpatialSearch } from '../spatialSearch.js';
import { convertToRectangle } from './bounds.js';

/** @typedef {import('../geometry.js').Rectangle} Rectangle */

/** Below this fraction of their bounding rectangle, rectangles form an L, a ring or separate groups. */
const MIN_MERGE_COVERAGE = 0.85;

export function getArea({ w, h }) {
  return w * h;
}

/** Moves the center of `rectangle` about the origin, and drops its own rotation. */
function rotateCenter(rectangle, degrees) {
  const { w, h } = rectangle;
  const center = rotatePoint(getCenter(rectangle), ORIGIN, degrees);
  return { x: center.x - w / 2, y: center.y - h / 2, w, h };
}

function getBoundingRectangle(rectangles, rotation) {
  if (rotation) {
    const unrotated = rectangles.map((rectangle) => rotateCenter(rectangle, -rotation));
    return { ...rotateCenter(getBoundingRectangle(unrotated, 0), rotation), rotation };
  }
  return convertToRectangle(getBounds(rectangles));
}

/**
 * Returns the one rectangle that `rectangles` form together, or `rectangles` itself if they form none.
 * @param {Rectangle[]} rectangles At least one.
 * @returns {Rectangle[]}
 */
export function mergeRectangles(rectangles) {
  const rotation = rectangles[0].rotation ?? 0;
  if (rectangles.length === 1 || rectangles.some((rectangle) => (rectangle.rotation ?? 0) !== rotation)) {
    return rectangles;
  }
  const merged = getBoundingRectangle(rectangles, rotation);
  const coveredArea = rectangles.reduce((sum, rectangle) => sum + getArea(rectangle), 0);
  return coveredArea >= getArea(merged) * MIN_MERGE_COVERAGE ? [merged] : rectangles;
}

/**
 * Indexes `rectangles` and returns a function that finds those whose bounding box intersects given bounds.
 * @template {Rectangle} T
 * @param {T[]} rectangles
 * @returns {(bounds: import('../geometry.js').Bounds) => T[]}
 */
export function createRectangleSearch(rectangles) {
  return createSpatialSearch(rectangles, (rectangle) => getBounds([rectangle]));
}

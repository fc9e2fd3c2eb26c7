/**
 * @typedef {{x: number, y: number}} Point
 * @typedef {{minX: number, minY: number, maxX: number, maxY: number}} Bounds
 * @typedef {{x: number, y: number, w: number, h: number, rotation?: number}} Rectangle
 *   A space or landmark. `x, y` is the top left corner before `rotation` (degrees clockwise about the center).
 */

export const ORIGIN = { x: 0, y: 0 };

/** @param {Rectangle} rectangle */
export function getCenter({ x, y, w, h }) {
  return { x: x + w / 2, y: y + h / 2 };
}

/** Rotates `point` clockwise about `center`. The y axis points down. */
export function rotatePoint(point, center, degrees) {
  const radians = (degrees * Math.PI) / 180;
  const offsetX = point.x - center.x;
  const offsetY = point.y - center.y;
  return {
    x: center.x + offsetX * Math.cos(radians) - offsetY * Math.sin(radians),
    y: center.y + offsetX * Math.sin(radians) + offsetY * Math.cos(radians),
  };
}

/**
 * Returns the four corners after rotation, clockwise from the top left.
 * @param {Rectangle} rectangle
 */
export function getCorners(rectangle) {
  const { x, y, w, h, rotation } = rectangle;
  const corners = [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
  if (!rotation) return corners;
  const center = getCenter(rectangle);
  return corners.map((corner) => rotatePoint(corner, center, rotation));
}

/**
 * @param {Rectangle[]} rectangles
 * @returns {Bounds}
 */
export function getBounds(rectangles) {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const rectangle of rectangles) {
    for (const corner of getCorners(rectangle)) {
      bounds.minX = Math.min(bounds.minX, corner.x);
      bounds.minY = Math.min(bounds.minY, corner.y);
      bounds.maxX = Math.max(bounds.maxX, corner.x);
      bounds.maxY = Math.max(bounds.maxY, corner.y);
    }
  }
  return bounds;
}

/**
 * @param {Rectangle} rectangle
 * @param {Point} point
 */
export function containsPoint(rectangle, point) {
  const { x, y, w, h, rotation } = rectangle;
  const localPoint = rotation ? rotatePoint(point, getCenter(rectangle), -rotation) : point;
  return localPoint.x >= x && localPoint.x <= x + w && localPoint.y >= y && localPoint.y <= y + h;
}

import { getCenter, getCorners, ORIGIN, rotatePoint } from '@meguri/common/geometry';
import { expandBounds } from '@meguri/common/map/bounds';

/**
 * @typedef {import('@meguri/common/geometry').Bounds & {angle: number}} Box
 *   A rectangle as bounds in a coordinate system that is rotated by `angle` degrees (0 to 90) about the
 *   origin. Boxes with the same `angle` compare like axis-aligned ones.
 */

const RIGHT_ANGLE = 90;

/** Converts a map point to the coordinate system of the boxes with `angle`. */
export function convertToBoxPoint(point, angle) {
  return angle === 0 ? point : rotatePoint(point, ORIGIN, -angle);
}

export function convertToMapPoint(point, angle) {
  return convertToBoxPoint(point, -angle);
}

/** @returns {Box} */
export function createBox(rectangle) {
  const { x, y, w, h, rotation } = rectangle;
  if (!rotation) return { angle: 0, minX: x, minY: y, maxX: x + w, maxY: y + h };

  const quarterTurnCount = Math.floor(rotation / RIGHT_ANGLE);
  const angle = rotation - quarterTurnCount * RIGHT_ANGLE;
  const [width, height] = quarterTurnCount % 2 === 0 ? [w, h] : [h, w];
  const center = convertToBoxPoint(getCenter(rectangle), angle);
  const minX = center.x - width / 2;
  const minY = center.y - height / 2;
  return { angle, minX, minY, maxX: minX + width, maxY: minY + height };
}

export function getWidth(box) {
  return box.maxX - box.minX;
}

export function getHeight(box) {
  return box.maxY - box.minY;
}

/** Returns the corners in map coordinates, clockwise from the top left. */
export function getBoxCorners(box) {
  const corners = getCorners({ x: box.minX, y: box.minY, w: getWidth(box), h: getHeight(box) });
  return box.angle === 0 ? corners : corners.map((corner) => convertToMapPoint(corner, box.angle));
}

/** Grows `box` in place to contain `other`. */
export function extendBox(box, other) {
  if (other.minX < box.minX) box.minX = other.minX;
  if (other.minY < box.minY) box.minY = other.minY;
  if (other.maxX > box.maxX) box.maxX = other.maxX;
  if (other.maxY > box.maxY) box.maxY = other.maxY;
}

export function padBox(box, margin) {
  return { angle: box.angle, ...expandBounds(box, margin) };
}

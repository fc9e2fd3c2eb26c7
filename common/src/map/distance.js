import { getCenter, rotatePoint } from '../geometry.js';

export function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/**
 * Returns the distance from `point` to the nearest edge of `rectangle`, or 0 inside it.
 * @param {import('../geometry.js').Rectangle} rectangle
 */
export function getDistanceToRectangle(point, rectangle) {
  const center = getCenter(rectangle);
  const localPoint = rotatePoint(point, center, -(rectangle.rotation ?? 0));
  return Math.hypot(
    Math.max(0, Math.abs(localPoint.x - center.x) - rectangle.w / 2),
    Math.max(0, Math.abs(localPoint.y - center.y) - rectangle.h / 2),
  );
}

/** Returns `items` ordered by the distance of `getPoint(item)` from `origin`, nearest first. */
export function sortByDistance(items, origin, getPoint) {
  return items
    .map((item) => ({ item, distance: getDistance(getPoint(item), origin) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ item }) => item);
}

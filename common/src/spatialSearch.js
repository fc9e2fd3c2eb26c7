import Flatbush from 'flatbush';

/**
 * Indexes `items` and returns a function that lists those whose bounds intersect its argument.
 * @template T
 * @param {T[]} items
 * @param {(item: T) => import('./geometry.js').Bounds} getItemBounds
 * @returns {(bounds: import('./geometry.js').Bounds) => T[]}
 */
export function createSpatialSearch(items, getItemBounds) {
  if (items.length === 0) return () => [];

  const index = new Flatbush(items.length);
  for (const item of items) {
    const { minX, minY, maxX, maxY } = getItemBounds(item);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return ({ minX, minY, maxX, maxY }) =>
    index.search(minX, minY, maxX, maxY).map((itemIndex) => items[itemIndex]);
}

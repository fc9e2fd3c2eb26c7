/** @typedef {import('../geometry.js').Bounds} Bounds */

/** @returns {Bounds} */
export function createBounds(center, width, height = width) {
  return {
    minX: center.x - width / 2,
    minY: center.y - height / 2,
    maxX: center.x + width / 2,
    maxY: center.y + height / 2,
  };
}

/** @returns {Bounds} */
export function expandBounds({ minX, minY, maxX, maxY }, margin) {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}

export function convertToRectangle({ minX, minY, maxX, maxY }) {
  return { x: minX, y: minY, w: maxX - minX, h: maxY - minY, rotation: 0 };
}

export function getBoundsCenter({ minX, minY, maxX, maxY }) {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Bounds that only share an edge do not overlap. */
export function hasOverlap(first, second) {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function isInBounds({ x, y }, { minX, minY, maxX, maxY }) {
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}

/**
 * @typedef {{x: number, y: number, scale: number}} Camera
 *   Maps layout units to screen points: `screen = layout * scale + (x, y)`.
 */

export function projectPoint(point, camera) {
  return { x: point.x * camera.scale + camera.x, y: point.y * camera.scale + camera.y };
}

export function projectRectangle({ x, y, w, h, rotation }, camera) {
  const { scale } = camera;
  return { x: x * scale + camera.x, y: y * scale + camera.y, w: w * scale, h: h * scale, rotation };
}

export function unprojectPoint(point, camera) {
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

export function unprojectBounds({ minX, minY, maxX, maxY }, camera) {
  const topLeft = unprojectPoint({ x: minX, y: minY }, camera);
  const bottomRight = unprojectPoint({ x: maxX, y: maxY }, camera);
  return { minX: topLeft.x, minY: topLeft.y, maxX: bottomRight.x, maxY: bottomRight.y };
}

// SVG path data. Shapes of one style share one path, so the element count does not grow with the hall.
// Coordinates are rounded to a tenth: project layout units to screen points first.
import { getCorners } from '../geometry.js';
import { projectRectangle } from './projection.js';

function roundCoordinate(value) {
  return Math.round(value * 10) / 10;
}

export function formatPolylinePath(points) {
  return `M${points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`).join('L')}`;
}

function formatRectanglePath(rectangle) {
  if (rectangle.rotation) return `${formatPolylinePath(getCorners(rectangle))}Z`;
  const { x, y, w, h } = rectangle;
  const left = roundCoordinate(x);
  return `M${left} ${roundCoordinate(y)}H${roundCoordinate(x + w)}V${roundCoordinate(y + h)}H${left}Z`;
}

export function formatRectanglesPath(rectangles) {
  return rectangles.map(formatRectanglePath).join('');
}

/** Formats `rectangles`, which are in layout units, as `camera` shows them. */
export function formatProjectedPath(rectangles, camera) {
  return formatRectanglesPath(rectangles.map((rectangle) => projectRectangle(rectangle, camera)));
}

export function formatDiscsPath(centers, radius) {
  const arc = `a${radius} ${radius} 0 1 1`;
  const outline = `${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
  return centers
    .map(({ x, y }) => `M${roundCoordinate(x - radius)} ${roundCoordinate(y)}${outline}`)
    .join('');
}

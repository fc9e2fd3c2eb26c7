import { createBounds, hasOverlap, isInBounds } from '@meguri/common/map/bounds';
import { estimateTextWidth } from '@meguri/common/map/labels';
import { formatPolylinePath } from '@meguri/common/map/paths';
import { projectPoint } from '@meguri/common/map/projection';

/** @typedef {import('./routeSteps').RouteStep} RouteStep */

/** Legs fade with their index among the hall's remaining steps. */
const LEG_TIERS = [
  { tier: 'distant', minIndex: 12 },
  { tier: 'later', minIndex: 4 },
  { tier: 'next', minIndex: 0 },
];
const TIER_DRAW_ORDER = ['distant', 'later', 'next', 'current'];
const MAX_STOP_MARKER_COUNT = 30;
const MARKER_SIZES = {
  overview: { height: 18, fontSize: 11 },
  table: { height: 22, fontSize: 13 },
  space: { height: 22, fontSize: 13 },
};
const CURRENT_MARKER_SIZE = { height: 26, fontSize: 15 };
const MARKER_GAP = 3;

function getLegTier(step, index) {
  return step.stopNumber === 1 ? 'current' : LEG_TIERS.find(({ minIndex }) => index >= minIndex).tier;
}

function getSegmentBounds(start, end) {
  return {
    minX: Math.min(start.x, end.x),
    minY: Math.min(start.y, end.y),
    maxX: Math.max(start.x, end.x),
    maxY: Math.max(start.y, end.y),
  };
}

/** Splits the polyline `points` into its runs of consecutive segments near `bounds`. */
function cullPolyline(points, bounds) {
  const polylines = [];
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    if (!hasOverlap(getSegmentBounds(start, end), bounds)) continue;
    if (polylines.at(-1)?.at(-1) === start) polylines.at(-1).push(end);
    else polylines.push([start, end]);
  }
  return polylines;
}

/**
 * Merges the legs near the canvas into one path per tier and line style, in drawing order.
 * @param {RouteStep[]} steps
 */
export function buildLegLayers({ camera, layoutBounds }, steps) {
  const layers = new Map();
  steps.forEach((step, index) => {
    if (!step.leg) return;
    const tier = getLegTier(step, index);
    const isDashed = !step.leg.isReachable;
    const key = isDashed ? `${tier}-dashed` : tier;
    for (const polyline of cullPolyline(step.leg.points, layoutBounds)) {
      if (!layers.has(key)) layers.set(key, { key, tier, isDashed, path: '' });
      layers.get(key).path += formatPolylinePath(polyline.map((point) => projectPoint(point, camera)));
    }
  });
  return [...layers.values()].sort(
    (first, second) => TIER_DRAW_ORDER.indexOf(first.tier) - TIER_DRAW_ORDER.indexOf(second.tier),
  );
}

/**
 * Positions the numbered markers. Of two that would overlap, the earlier stop is kept.
 * @param {RouteStep[]} steps
 */
export function layOutStopMarkers({ camera, level, viewportBounds, canvasBounds, reserveBounds }, steps) {
  const candidates = steps
    .map((step, index) => ({ step, index, center: projectPoint(step.point, camera) }))
    .filter(({ center }) => isInBounds(center, canvasBounds));
  const isOnScreen = ({ center }) => isInBounds(center, viewportBounds);

  const markers = [];
  for (const { step, index, center } of [
    ...candidates.filter(isOnScreen),
    ...candidates.filter((candidate) => !isOnScreen(candidate)),
  ]) {
    if (markers.length === MAX_STOP_MARKER_COUNT) break;
    const tier = getLegTier(step, index);
    const { height, fontSize } = tier === 'current' ? CURRENT_MARKER_SIZE : MARKER_SIZES[level];
    const text = String(step.stopNumber);
    const width = Math.max(height, estimateTextWidth(text, fontSize) + fontSize / 2.5);
    const bounds = createBounds(center, width + MARKER_GAP, height + MARKER_GAP);
    if (!reserveBounds(bounds)) continue;
    markers.push({ text, ...center, fontSize, bounds, width, height, tier, step });
  }
  return markers;
}

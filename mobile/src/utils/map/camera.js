// Functions marked 'worklet' also run on the UI thread. A worklet is not hoisted: define it before its callers.
import { getBoundsCenter } from '@meguri/common/map/bounds';
import { clampNumber } from './clampNumber';

/**
 * @typedef {import('@meguri/common/map/projection').Camera} Camera
 * @typedef {import('@meguri/common/geometry').Bounds} Bounds
 * @typedef {{width: number, height: number}} Viewport
 * @typedef {{hallBounds: Bounds, viewport: Viewport, minScale: number, maxScale: number}} CameraLimits
 */

/** The canvas extends this many points beyond each edge of the viewport. Android rasterizes all of it. */
export const CANVAS_MARGIN = 120;
/** An edge of the hall can be dragged to this fraction of the viewport from the opposite screen edge. */
const PAN_LIMIT_RATIO = 0.3;
/** A canvas that is magnified beyond this factor looks blurred. */
const MAX_CANVAS_MAGNIFICATION = 1.8;

/** Returns the `[min, max]` of `camera.x` and of `camera.y` that keep the hall on screen at `scale`. */
export function getPanRanges(scale, { hallBounds, viewport }) {
  'worklet';
  const marginX = viewport.width * PAN_LIMIT_RATIO;
  const marginY = viewport.height * PAN_LIMIT_RATIO;
  return {
    x: [marginX - hallBounds.maxX * scale, viewport.width - marginX - hallBounds.minX * scale],
    y: [marginY - hallBounds.maxY * scale, viewport.height - marginY - hallBounds.minY * scale],
  };
}

/** @returns {Camera} */
export function panCamera(camera, offset, limits) {
  'worklet';
  const ranges = getPanRanges(camera.scale, limits);
  return {
    x: clampNumber(camera.x + offset.x, ranges.x[0], ranges.x[1]),
    y: clampNumber(camera.y + offset.y, ranges.y[0], ranges.y[1]),
    scale: camera.scale,
  };
}

/** Multiplies the scale by `factor`. The layout point under the screen point `focalPoint` stays under it. */
export function zoomCamera(camera, focalPoint, factor, limits) {
  'worklet';
  // `minScale` rises when a card closes, which must not make the next pinch jump.
  const scale = clampNumber(camera.scale * factor, Math.min(limits.minScale, camera.scale), limits.maxScale);
  const growth = scale / camera.scale - 1;
  const offset = { x: (camera.x - focalPoint.x) * growth, y: (camera.y - focalPoint.y) * growth };
  return panCamera({ x: camera.x, y: camera.y, scale }, offset, limits);
}

/** Returns whether a canvas drawn for `drawnCamera` is blurred or no longer covers the viewport of `camera`. */
export function isCanvasStale(drawnCamera, camera, viewport) {
  'worklet';
  const magnification = camera.scale / drawnCamera.scale;
  const left = camera.x - (drawnCamera.x + CANVAS_MARGIN) * magnification;
  const top = camera.y - (drawnCamera.y + CANVAS_MARGIN) * magnification;
  const right = left + (viewport.width + CANVAS_MARGIN * 2) * magnification;
  const bottom = top + (viewport.height + CANVAS_MARGIN * 2) * magnification;
  const coversViewport = left <= 0 && top <= 0 && right >= viewport.width && bottom >= viewport.height;
  return !coversViewport || magnification > MAX_CANVAS_MAGNIFICATION;
}

/** Returns the largest scale at which `layoutBounds` fit in the screen area `frame`. */
function getFitScale(layoutBounds, frame) {
  return Math.min(
    (frame.maxX - frame.minX) / (layoutBounds.maxX - layoutBounds.minX),
    (frame.maxY - frame.minY) / (layoutBounds.maxY - layoutBounds.minY),
  );
}

/** Returns the camera that centers `layoutBounds` in the screen area `frame`, as large as the scale range allows. */
export function fitCamera(layoutBounds, frame, { minScale = 0, maxScale = Infinity } = {}) {
  const scale = clampNumber(getFitScale(layoutBounds, frame), minScale, maxScale);
  const layoutCenter = getBoundsCenter(layoutBounds);
  const frameCenter = getBoundsCenter(frame);
  return { x: frameCenter.x - layoutCenter.x * scale, y: frameCenter.y - layoutCenter.y * scale, scale };
}

/** @returns {Bounds} */
export function getViewportBounds({ width, height }) {
  return { minX: 0, minY: 0, maxX: width, maxY: height };
}

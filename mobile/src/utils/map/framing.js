import { getCenter } from '@meguri/common/geometry';
import { createBounds, expandBounds, getBoundsCenter, isInBounds } from '@meguri/common/map/bounds';
import { sortByDistance } from '@meguri/common/map/distance';
import { getSpaces } from '@meguri/common/map/hallPlan';
import { projectPoint, unprojectBounds } from '@meguri/common/map/projection';
import { fitCamera } from './camera';
import { getFocusScale, getMaxScale } from './zoomLevels';

/** Leaves room for the labels of wall blocks. */
const FRAME_PADDING = 18;
const CORNER_PADDING = 4;
/** The controls can leave less than this, for example with large text on a small phone. */
const MIN_FRAME_HEIGHT = 90;
/** The smallest scale, relative to the fitted hall. */
const MIN_SCALE_RATIO = 0.8;
const FOCUS_MARGIN_IN_TABLES = 1.5;

/** Returns the part of the viewport between the floating controls, whose heights are `insets.top` and `.bottom`. */
export function getFrame(viewport, insets) {
  const freeHeight = viewport.height - insets.top - insets.bottom;
  const center = { x: viewport.width / 2, y: insets.top + freeHeight / 2 };
  const height = Math.max(freeHeight - FRAME_PADDING * 2, MIN_FRAME_HEIGHT);
  return createBounds(center, viewport.width - FRAME_PADDING * 2, height);
}

/** Returns the screen areas that controls of `cornerSize` cover in the left and right bottom corners, if any. */
export function listCornerBounds(viewport, insets, cornerSize) {
  if (!cornerSize) return [];
  const maxY = viewport.height - insets.bottom;
  const minY = maxY - cornerSize.height;
  return [
    { minX: 0, minY, maxX: cornerSize.width, maxY },
    { minX: viewport.width - cornerSize.width, minY, maxX: viewport.width, maxY },
  ];
}

/** Returns the part of `frame` between or above `cornerBounds`, whichever shows `layoutBounds` at the larger scale. */
export function getUncoveredFrame(layoutBounds, frame, cornerBounds) {
  if (cornerBounds.length === 0) return frame;
  const [left, right] = cornerBounds.map((bounds) => expandBounds(bounds, CORNER_PADDING));
  const narrowFrame = { ...frame, minX: left.maxX, maxX: right.minX };
  const shortFrame = { ...frame, maxY: left.minY };
  const isShortFrameLarger =
    fitCamera(layoutBounds, shortFrame).scale > fitCamera(layoutBounds, narrowFrame).scale;
  return isShortFrameLarger ? shortFrame : narrowFrame;
}

/** @returns {import('./camera').CameraLimits} */
export function getCameraLimits(plan, viewport, frame) {
  const minScale = getHallCamera(plan, frame).scale * MIN_SCALE_RATIO;
  return { hallBounds: plan.bounds, viewport, minScale, maxScale: getMaxScale(plan) };
}

export function getHallCamera(plan, frame) {
  return fitCamera(plan.bounds, frame, { maxScale: getMaxScale(plan) / 2 });
}

/** Returns the camera that shows `focusBounds` with legible table numbers. A closer `currentScale` is kept. */
export function getFocusCamera(plan, frame, focusBounds, currentScale) {
  return fitCamera(expandBounds(focusBounds, plan.tableSize * FOCUS_MARGIN_IN_TABLES), frame, {
    minScale: getHallCamera(plan, frame).scale,
    maxScale: Math.max(currentScale, getFocusScale(plan)),
  });
}

/**
 * Returns the screen point that the zoom buttons keep fixed: the selection or the next stop if visible, else
 * the most central table. The center of an L- or U-shaped hall has no tables.
 */
export function getZoomFocalPoint(plan, camera, frame, { selectedSpaceIds, routeSteps }) {
  const visibleBounds = unprojectBounds(frame, camera);
  const center = getBoundsCenter(visibleBounds);
  const candidates = [
    ...getSpaces(plan, selectedSpaceIds).map(getCenter),
    ...routeSteps.slice(0, 1).map((step) => step.point),
    ...sortByDistance(plan.findTables(visibleBounds), center, getCenter).slice(0, 1).map(getCenter),
  ];
  return projectPoint(candidates.find((point) => isInBounds(point, visibleBounds)) ?? center, camera);
}

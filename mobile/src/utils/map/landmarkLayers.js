import { getBounds, getCenter } from '@meguri/common/geometry';
import { createBounds, getBoundsCenter, hasOverlap, isInBounds } from '@meguri/common/map/bounds';
import { sortByDistance } from '@meguri/common/map/distance';
import { coversTable, estimateTextWidth } from '@meguri/common/map/labels';
import { formatProjectedPath } from '@meguri/common/map/paths';
import { projectRectangle, unprojectBounds } from '@meguri/common/map/projection';

const BADGE_HEIGHT = 22;
export const BADGE_FONT_SIZE = 12;
const BADGE_TEXT_PADDING = 10;
const MAX_BADGE_WIDTH = 160;
const BADGE_GAP = 3;
const MAX_LANDMARK_BADGE_COUNT = 30;

function getBadgeWidth(text) {
  if (!text) return BADGE_HEIGHT;
  return Math.min(
    MAX_BADGE_WIDTH,
    BADGE_HEIGHT + estimateTextWidth(text, BADGE_FONT_SIZE) + BADGE_TEXT_PADDING,
  );
}

/** Lists the bounds of a badge below, above, right of and left of `target`. */
function listAdjacentBounds(target, width) {
  const { x, y } = getBoundsCenter(target);
  return [
    { x, y: target.maxY + BADGE_GAP + BADGE_HEIGHT / 2 },
    { x, y: target.minY - BADGE_GAP - BADGE_HEIGHT / 2 },
    { x: target.maxX + BADGE_GAP + width / 2, y },
    { x: target.minX - BADGE_GAP - width / 2, y },
  ].map((center) => createBounds(center, width, BADGE_HEIGHT));
}

function reserveBadgeBounds({ cornerBounds, reserveBounds }, bounds) {
  return !cornerBounds.some((corner) => hasOverlap(corner, bounds)) && reserveBounds(bounds);
}

function listVisibleLandmarks({ plan, layoutBounds }) {
  return plan.landmarks.filter((landmark) => hasOverlap(getBounds([landmark]), layoutBounds));
}

export function buildLandmarkPaths(context) {
  const landmarks = listVisibleLandmarks(context);
  const formatPath = (subset) => formatProjectedPath(subset, context.camera);
  return {
    obstaclePath: formatPath(landmarks.filter(({ kind }) => kind === 'obstacle')),
    entrancePath: formatPath(landmarks.filter(({ kind }) => kind === 'entrance')),
    facilityPath: formatPath(landmarks.filter(({ kind }) => kind === 'restroom' || kind === 'desk')),
  };
}

/** The badge has the landmark's label where that hides no table, else only its icon. An obstacle has no icon. */
function layOutLandmarkBadge(context, landmark) {
  const { plan, camera, canvasBounds } = context;
  const { id, kind, label } = landmark;
  const rectangle = projectRectangle(landmark, camera);
  const center = getCenter(rectangle);
  if (!isInBounds(center, canvasBounds)) return [];

  const width = getBadgeWidth(label);
  const [below, above] = listAdjacentBounds(getBounds([rectangle]), width);
  const labelCandidates = label ? [createBounds(center, width, BADGE_HEIGHT), below, above] : [];
  const labelBounds = labelCandidates.find(
    (bounds) => !coversTable(plan, unprojectBounds(bounds, camera)) && reserveBadgeBounds(context, bounds),
  );
  if (labelBounds) return { key: id, kind, text: label, bounds: labelBounds };

  const iconBounds = createBounds(center, BADGE_HEIGHT);
  return kind !== 'obstacle' && reserveBadgeBounds(context, iconBounds)
    ? { key: id, kind, text: '', bounds: iconBounds }
    : [];
}

export function layOutLandmarkBadges(context) {
  return listVisibleLandmarks(context)
    .filter(({ kind, label }) => kind !== 'obstacle' || label)
    .slice(0, MAX_LANDMARK_BADGE_COUNT)
    .flatMap((landmark) => layOutLandmarkBadge(context, landmark));
}

/** Positions the badge that names the next hall, beside the first marker after which the route leaves this one. */
export function layOutNextHallBadge(context, steps, stopMarkers) {
  const exitStep = steps.find((step) => step.nextHall);
  const marker = stopMarkers.find(({ step }) => step === exitStep);
  if (!marker) return [];
  // The side that faces the center of the viewport is the farthest from the controls at its edges.
  const candidates = sortByDistance(
    listAdjacentBounds(marker.bounds, getBadgeWidth(exitStep.nextHall)),
    getBoundsCenter(context.viewportBounds),
    getBoundsCenter,
  );
  const bounds = candidates.find((candidate) => reserveBadgeBounds(context, candidate));
  return bounds ? [{ key: 'nextHall', kind: 'nextHall', text: exitStep.nextHall, bounds }] : [];
}

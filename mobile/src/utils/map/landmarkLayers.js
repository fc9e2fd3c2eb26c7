import { getBounds, getCenter } from '@meguri/common/geometry';
import { createBounds, hasOverlap, isInBounds } from '@meguri/common/map/bounds';
import { coversTable } from '@meguri/common/map/labels';
import { formatProjectedPath } from '@meguri/common/map/paths';
import { projectRectangle, unprojectBounds } from '@meguri/common/map/projection';
import { BADGE_HEIGHT, getBadgeWidth, listAdjacentBounds, reserveBadgeBounds } from './badgeBounds';

const MAX_LANDMARK_BADGE_COUNT = 30;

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

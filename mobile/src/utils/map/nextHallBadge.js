import { expandBounds, getBoundsCenter, hasOverlap } from '@meguri/common/map/bounds';
import { sortByDistance } from '@meguri/common/map/distance';
import { unprojectBounds } from '@meguri/common/map/projection';
import { getBadgeWidth, listAdjacentBounds, reserveBadgeBounds } from './badgeBounds';

/** Within this many points of another stop's marker, the badge would appear to belong to that stop. */
const OTHER_MARKER_CLEARANCE = 8;

/**
 * Lists bounds on each side of `markerBounds`, and above and below it aligned with either edge. Those nearest to
 * the center of the viewport come first, because the controls are at its edges.
 */
function listNextHallBounds(markerBounds, width, viewportBounds) {
  const [below, above, right, left] = listAdjacentBounds(markerBounds, width);
  const overhang = markerBounds.minX - below.minX;
  const belowAndAbove = [below, above].flatMap((bounds) =>
    [0, -overhang, overhang].map((offset) => ({
      ...bounds,
      minX: bounds.minX + offset,
      maxX: bounds.maxX + offset,
    })),
  );
  return sortByDistance([...belowAndAbove, right, left], getBoundsCenter(viewportBounds), getBoundsCenter);
}

/**
 * Positions the badge that names the next hall, beside the first marker after which the route leaves this one.
 * It covers a checked space only when no other position is free, and is omitted rather than adjoin another marker.
 */
export function layOutNextHallBadge(context, { routeSteps, checkMarks }, stopMarkers) {
  const exitStep = routeSteps.find((step) => step.nextHall);
  const marker = stopMarkers.find(({ step }) => step === exitStep);
  if (!marker) return [];
  const excludedBounds = stopMarkers
    .filter((other) => other !== marker)
    .map((other) => expandBounds(other.bounds, OTHER_MARKER_CLEARANCE));
  const width = getBadgeWidth(exitStep.nextHall);
  const candidates = listNextHallBounds(marker.bounds, width, context.viewportBounds).filter(
    (candidate) => !excludedBounds.some((bounds) => hasOverlap(bounds, candidate)),
  );
  const preferredCandidates = candidates.filter((candidate) => {
    const layoutBounds = unprojectBounds(candidate, context.camera);
    return !checkMarks.some((mark) => hasOverlap(mark.bounds, layoutBounds));
  });
  const bounds = [...preferredCandidates, ...candidates].find((candidate) =>
    reserveBadgeBounds(context, candidate),
  );
  return bounds ? [{ key: 'nextHall', kind: 'nextHall', text: exitStep.nextHall, bounds }] : [];
}

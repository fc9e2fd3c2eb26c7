import { expandBounds, getBoundsCenter, hasOverlap, isInBounds } from '@meguri/common/map/bounds';
import { sortByDistance } from '@meguri/common/map/distance';
import { projectPoint, unprojectBounds } from '@meguri/common/map/projection';
import { getBadgeWidth, listAdjacentBounds, reserveBadgeBounds } from './badgeBounds';

/** The preferred distance, in points, between the badge and the markers of other stops. */
const OTHER_MARKER_CLEARANCE = 8;
/** A stop within this distance, in points, of a marker's bounds has no room for its own marker. */
const MARKER_OVERLAP_DISTANCE = 16;
/** Horizontal offsets above and below the marker. At -1 and 1 the badge aligns with one of the marker's edges. */
const OFFSET_RATIOS = [-1, -2 / 3, -1 / 3, 0, 1 / 3, 2 / 3, 1];

/**
 * Lists bounds beside, above and below `markerBounds`. Those nearest to the center of the viewport come first,
 * because the controls are at its edges.
 */
function listNextHallBounds(markerBounds, width, viewportBounds) {
  const [below, above, right, left] = listAdjacentBounds(markerBounds, width);
  const overhang = markerBounds.minX - below.minX;
  const belowAndAbove = [below, above].flatMap((bounds) =>
    OFFSET_RATIOS.map((offsetRatio) => ({
      ...bounds,
      minX: bounds.minX + overhang * offsetRatio,
      maxX: bounds.maxX + overhang * offsetRatio,
    })),
  );
  return sortByDistance([...belowAndAbove, right, left], getBoundsCenter(viewportBounds), getBoundsCenter);
}

/** Returns the marker of `step`, or the overlapping marker that replaced it. */
function findAnchorMarker(step, stopMarkers, camera) {
  const center = projectPoint(step.point, camera);
  return sortByDistance(stopMarkers, center, (marker) => marker).find((marker) =>
    isInBounds(center, expandBounds(marker.bounds, MARKER_OVERLAP_DISTANCE)),
  );
}

/**
 * Positions the badge that names the next hall, beside the first marker after which the route leaves this one.
 * It crosses a side of the viewport, covers a checked space or adjoins another marker only when every other position
 * is taken. It repeats the stop number, because in the overview its position alone does not identify the stop.
 */
export function layOutNextHallBadge(context, { routeSteps, checkMarks }, stopMarkers) {
  const exitStep = routeSteps.find((step) => step.nextHall);
  const marker = exitStep && findAnchorMarker(exitStep, stopMarkers, context.camera);
  if (!marker) return [];

  function isUnobstructed(candidate) {
    const paddedBounds = expandBounds(candidate, OTHER_MARKER_CLEARANCE);
    const layoutBounds = unprojectBounds(candidate, context.camera);
    return (
      candidate.minX >= context.viewportBounds.minX &&
      candidate.maxX <= context.viewportBounds.maxX &&
      !stopMarkers.some((other) => other !== marker && hasOverlap(other.bounds, paddedBounds)) &&
      !checkMarks.some((mark) => hasOverlap(mark.bounds, layoutBounds))
    );
  }

  const { stopNumber, nextHall } = exitStep;
  const width = getBadgeWidth(`${stopNumber} ${nextHall}`);
  const candidates = listNextHallBounds(marker.bounds, width, context.viewportBounds);
  const bounds = [...candidates.filter(isUnobstructed), ...candidates].find((candidate) =>
    reserveBadgeBounds(context, candidate),
  );
  return bounds ? [{ key: 'nextHall', kind: 'nextHall', stopNumber, text: nextHall, bounds }] : [];
}

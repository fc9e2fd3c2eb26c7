import { createBounds } from '@meguri/common/map/bounds';
import { getDistanceToRectangle } from '@meguri/common/map/distance';
import { unprojectPoint } from '@meguri/common/map/projection';
import { getZoomLevel } from './zoomLevels';

/** A tap this many points beside a space still selects it. */
const SPACE_HIT_SLOP = 8;
const CHECK_MARK_HIT_SLOP = 16;

function findNearestSpace(spaces, point, maxDistance) {
  let nearest = { space: undefined, distance: maxDistance };
  for (const space of spaces) {
    const distance = getDistanceToRectangle(point, space);
    if (distance < nearest.distance) nearest = { space, distance };
  }
  return nearest.space;
}

/**
 * Returns the space that a tap at `screenPoint` selects, if any. In the overview a fingertip covers many spaces,
 * so a nearby check mark takes precedence.
 * @param {import('./checkLayers').CheckMark[]} checkMarks
 */
export function findTappedSpace(plan, camera, screenPoint, checkMarks) {
  const point = unprojectPoint(screenPoint, camera);
  if (getZoomLevel(plan, camera.scale) === 'overview') {
    const checkedSpaces = checkMarks.flatMap((mark) => mark.spaces);
    const checkedSpace = findNearestSpace(checkedSpaces, point, CHECK_MARK_HIT_SLOP / camera.scale);
    if (checkedSpace) return checkedSpace;
  }
  const radius = SPACE_HIT_SLOP / camera.scale;
  const nearbySpaces = plan.findTables(createBounds(point, radius * 2)).flatMap((table) => table.spaces);
  return findNearestSpace(nearbySpaces, point, radius);
}

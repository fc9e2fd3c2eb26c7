import { getBounds, getCenter } from '@meguri/common/geometry';
import { getBoundsCenter, hasOverlap } from '@meguri/common/map/bounds';
import { sortByDistance } from '@meguri/common/map/distance';
import { getSpaces } from '@meguri/common/map/hallPlan';
import { projectRectangle } from '@meguri/common/map/projection';
import { mergeRectangles } from '@meguri/common/map/rectangles';
import { formatShortSpaceCode } from '@meguri/common/spaceCodes';

/**
 * @typedef {import('@meguri/common/geometry').Rectangle & {key: number, block: string, code: string,
 *   isOnFill: boolean, entry?: object}} SpaceTile
 *   One circle's adjacent spaces, or one vacant space, in screen points.
 */

/** Returns the same shape with a rotation between -45 and 45 degrees, so that its text reads left to right. */
function normalizeRotation(rectangle) {
  const quarterTurnCount = Math.round((rectangle.rotation ?? 0) / 90);
  const center = getCenter(rectangle);
  const [w, h] = quarterTurnCount % 2 === 0 ? [rectangle.w, rectangle.h] : [rectangle.h, rectangle.w];
  const rotation = (rectangle.rotation ?? 0) - quarterTurnCount * 90;
  return { x: center.x - w / 2, y: center.y - h / 2, w, h, rotation };
}

function getTileShape(plan, space, entry) {
  const spaces = entry ? getSpaces(plan, entry.spaceIds) : [space];
  const outlines = mergeRectangles(spaces);
  return outlines.length === 1 ? { outline: outlines[0], spaces } : { outline: space, spaces: [space] };
}

/**
 * Lists the tiles of `tables`: those in the viewport, then those in the canvas margin, both from the center outward.
 * @param {(spaceId: number) => object | undefined} findEntry Returns the catalog entry on a space.
 * @returns {SpaceTile[]}
 */
export function listSpaceTiles({ plan, camera, viewportBounds }, tables, filledSpaceIds, findEntry) {
  const tiles = new Map();
  for (const space of tables.flatMap((table) => table.spaces)) {
    const entry = findEntry(space.id);
    const { outline, spaces } = getTileShape(plan, space, entry);
    const key = spaces[0].id;
    tiles.set(key, {
      key,
      entry,
      isOnFill: filledSpaceIds.has(key),
      block: space.block,
      code: formatShortSpaceCode(spaces),
      ...normalizeRotation(projectRectangle(outline, camera)),
    });
  }
  const sortedTiles = sortByDistance([...tiles.values()], getBoundsCenter(viewportBounds), getCenter);
  const isInViewport = (tile) => hasOverlap(getBounds([tile]), viewportBounds);
  return [...sortedTiles.filter(isInViewport), ...sortedTiles.filter((tile) => !isInViewport(tile))];
}

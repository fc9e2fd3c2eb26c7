import { getCenter, rotatePoint } from '@meguri/common/geometry';
import { normalizeSearchText, normalizeSpaceCode } from '@meguri/common/searchText';

/**
 * @typedef {import('@meguri/common/schema').Placement} Placement
 * @typedef {import('@meguri/common/schema').Space} Space
 */

/** A gap between two tables is an aisle if it is wider than this fraction of the shorter edge. */
const ADJACENCY_TOLERANCE = 0.25;

/** @returns {Map<number, Placement>} */
export function indexPlacementsBySpaceId(placements) {
  return new Map(
    placements.flatMap((placement) => placement.spaceIds.map((spaceId) => [spaceId, placement])),
  );
}

/**
 * Returns a function that lists the `placements` whose name, reading, genre or space code contains a query.
 * The code of each held space counts too, because `A-12ab` does not contain `A-12b`.
 * @param {Placement[]} placements
 * @param {Space[]} spaces
 */
export function createPlacementSearch(placements, spaces) {
  const codesBySpaceId = new Map(spaces.map(({ id, code }) => [id, code]));
  // A query has no NUL, so it never matches across two fields.
  const textKeys = placements.map(({ circleName, circleNameKana, genre }) =>
    normalizeSearchText([circleName, circleNameKana, genre].join('\0')),
  );
  const codeKeys = placements.map(({ spaceCode, spaceIds }) =>
    normalizeSpaceCode([spaceCode, ...spaceIds.map((id) => codesBySpaceId.get(id))].join('\0')),
  );
  return function searchPlacements(query) {
    const textQuery = normalizeSearchText(query);
    const codeQuery = normalizeSpaceCode(query);
    return placements.filter(
      (_, index) => textKeys[index].includes(textQuery) || codeKeys[index].includes(codeQuery),
    );
  };
}

/** A circle keeps its number of spaces when it moves. An unplaced one needs what it applied for. */
export function countRequiredSpaces({ spaceIds, spaceType }) {
  if (spaceIds.length > 0) return spaceIds.length;
  return spaceType === 'double' ? 2 : 1;
}

/**
 * Returns whether `second` continues the row of `first`, which runs along its longer edge. Tables that stand back to
 * back or across an aisle do not. The server's automatic placement has the same rule.
 */
function areEndToEnd(first, second) {
  const firstCenter = getCenter(first);
  const secondCenter = rotatePoint(getCenter(second), firstCenter, -first.rotation);
  const offsetX = Math.abs(secondCenter.x - firstCenter.x);
  const offsetY = Math.abs(secondCenter.y - firstCenter.y);
  const maxGap = Math.min(first.w, first.h) * ADJACENCY_TOLERANCE;
  const maxRowOffset = (Math.max(first.w, first.h) + Math.max(second.w, second.h)) / 2 + maxGap;
  const continuesAlongX = first.w >= first.h && offsetX <= maxRowOffset && offsetY <= maxGap;
  const continuesAlongY = first.h >= first.w && offsetY <= maxRowOffset && offsetX <= maxGap;
  return continuesAlongX || continuesAlongY;
}

function areAdjacent(first, second) {
  return second.number - first.number <= 1 && (first.side !== null || areEndToEnd(first, second));
}

/**
 * Returns the consecutive spaces that `placement` takes after a click on `clickedSpace`, or null if they are not
 * all free. Several spaces start at the first side of the clicked table.
 * @param {Placement} placement
 * @param {Space} clickedSpace
 * @param {Space[]} hallSpaces In space order.
 * @param {Map<number, Placement>} placementsBySpaceId
 */
export function findSpacesToAssign(placement, clickedSpace, hallSpaces, placementsBySpaceId) {
  const requiredCount = countRequiredSpaces(placement);
  const followingSpaces = hallSpaces.filter(
    ({ block, number }) => block === clickedSpace.block && number >= clickedSpace.number,
  );
  const spaces = requiredCount === 1 ? [clickedSpace] : followingSpaces.slice(0, requiredCount);

  const isAvailable = ({ id }) => !placementsBySpaceId.has(id) || placement.spaceIds.includes(id);
  const isConsecutive = (space, index) => index === 0 || areAdjacent(spaces[index - 1], space);
  return spaces.length === requiredCount && spaces.every(isAvailable) && spaces.every(isConsecutive)
    ? spaces
    : null;
}

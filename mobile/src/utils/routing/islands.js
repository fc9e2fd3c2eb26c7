import { findConnectedComponents } from '@meguri/common/map/connectedComponents';
import { createSpatialSearch } from '@meguri/common/spatialSearch';
import { createBox, extendBox, getHeight, getWidth, padBox } from './boxes';

/**
 * @typedef {import('./boxes').Box} Box
 * @typedef {{box: Box, spaces: import('@meguri/common/schema').Space[]}} Row Adjacent spaces in a line.
 * @typedef {{box: Box, rows: Row[]}} Island Rows that a route goes around as one rectangle.
 */

/** The widest gap between two rows of one block that is the sellers' area, in row depths. */
const MAX_INTERIOR_DEPTHS = 3;
/** The same limit for rows of different blocks. */
const MAX_SHARED_INTERIOR_DEPTHS = 0.9;
/** The fraction of an island's box that two rows cover when its interior is widest. */
const MIN_ISLAND_COVERAGE = 2 / (2 + MAX_INTERIOR_DEPTHS);
/** Fewer spaces can be one table, whose shape does not show the direction of a row. */
const MIN_ROW_SPACE_COUNT = 3;

function isRowContinuation(row, box, tolerance) {
  if (Math.abs(row.minX - box.minX) < tolerance && Math.abs(row.maxX - box.maxX) < tolerance) {
    return box.minY - row.maxY < tolerance && row.minY - box.maxY < tolerance;
  }
  if (Math.abs(row.minY - box.minY) < tolerance && Math.abs(row.maxY - box.maxY) < tolerance) {
    return box.minX - row.maxX < tolerance && row.minX - box.maxX < tolerance;
  }
  return false;
}

/** Space order follows the tables, so one pass reduces thousands of spaces to a few hundred rows. */
function groupRowsByAngle(spaces, tolerance) {
  const rowsByAngle = new Map();
  let row = null;
  for (const space of spaces) {
    const box = createBox(space);
    if (row?.box.angle === box.angle && isRowContinuation(row.box, box, tolerance)) {
      extendBox(row.box, box);
      row.spaces.push(space);
      continue;
    }
    row = { box, spaces: [space] };
    if (!rowsByAngle.has(box.angle)) rowsByAngle.set(box.angle, []);
    rowsByAngle.get(box.angle).push(row);
  }
  return rowsByAngle;
}

function createIsland(rows) {
  const box = { ...rows[0].box };
  for (const row of rows) extendBox(box, row.box);
  return { box, rows };
}

function getArea({ box }) {
  return getWidth(box) * getHeight(box);
}

/** Rows that touch but enclose much floor, such as wall rows that meet in a corner, stay separate. */
function mergeTouchingRows(rows, tolerance) {
  const searchRows = createSpatialSearch(rows, (row) => row.box);
  const components = findConnectedComponents(rows, (row) => searchRows(padBox(row.box, tolerance)));
  return components.flatMap((touchingRows) => {
    const island = createIsland(touchingRows);
    const coveredArea = touchingRows.reduce((sum, row) => sum + getArea(row), 0);
    if (coveredArea >= getArea(island) * MIN_ISLAND_COVERAGE) return [island];
    return touchingRows.map((row) => createIsland([row]));
  });
}

function isVertical({ box }) {
  return getHeight(box) > getWidth(box);
}

function getDepth({ box }) {
  return Math.min(getWidth(box), getHeight(box));
}

function isSingleRow(island) {
  const [space] = island.rows[0].spaces;
  const spaceBox = createBox(space);
  const spaceDepth = isVertical(island) ? getWidth(spaceBox) : getHeight(spaceBox);
  const spaceCount = Math.round(getArea(island) / (space.w * space.h));
  return Math.round(getDepth(island) / spaceDepth) === 1 && spaceCount >= MIN_ROW_SPACE_COUNT;
}

/** Returns the gap between two single rows that could stand back to back, else null. */
function measureInteriorGap(first, second) {
  if (isVertical(first) !== isVertical(second)) return null;

  const { box } = createIsland([first, second]);
  const [getLength, getThickness] = isVertical(first) ? [getHeight, getWidth] : [getWidth, getHeight];
  const depth = Math.min(getDepth(first), getDepth(second));
  const overhang = getLength(box) - Math.min(getLength(first.box), getLength(second.box));
  if (overhang > 2 * depth) return null;

  const gap = getThickness(box) - getDepth(first) - getDepth(second);
  const isSameBlock = first.rows[0].spaces[0].block === second.rows[0].spaces[0].block;
  const maxGap = depth * (isSameBlock ? MAX_INTERIOR_DEPTHS : MAX_SHARED_INTERIOR_DEPTHS);
  return gap > 0 && gap <= maxGap ? gap : null;
}

/** Pairs single rows, the closest first, so that the sellers' area between them is not an aisle. */
function mergeBackToBackRows(islands) {
  const singleRows = islands.filter(isSingleRow);
  const searchSingleRows = createSpatialSearch(singleRows, (island) => island.box);
  const pairs = singleRows
    .flatMap((first) =>
      searchSingleRows(padBox(first.box, getDepth(first) * MAX_INTERIOR_DEPTHS))
        .filter((second) => second !== first)
        .map((second) => ({ first, second, gap: measureInteriorGap(first, second) })),
    )
    .filter((pair) => pair.gap !== null)
    .sort((left, right) => left.gap - right.gap);

  const mergedIslands = new Set(islands);
  for (const { first, second } of pairs) {
    if (!mergedIslands.has(first) || !mergedIslands.has(second)) continue;
    mergedIslands.delete(first);
    mergedIslands.delete(second);
    mergedIslands.add(createIsland([...first.rows, ...second.rows]));
  }
  return [...mergedIslands];
}

/**
 * Groups `spaces` into islands. Spaces less than `tolerance` apart count as touching.
 * @returns {Island[]}
 */
export function findIslands(spaces, tolerance) {
  return [...groupRowsByAngle(spaces, tolerance).values()].flatMap((rows) =>
    mergeBackToBackRows(mergeTouchingRows(rows, tolerance)),
  );
}

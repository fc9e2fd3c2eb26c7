import { getBounds } from '../geometry.js';
import { listBlockAnchors } from './blockAnchors.js';
import { expandBounds } from './bounds.js';
import { findConnectedComponents } from './connectedComponents.js';
import { createRectangleSearch, getArea, mergeRectangles } from './rectangles.js';

/**
 * @typedef {import('../../schema').Space} Space
 * @typedef {import('../geometry.js').Rectangle} Rectangle
 * @typedef {{spaces: Space[], landmarks: import('../../schema').Landmark[]}} HallLayout
 * @typedef {Rectangle & {block: string, number: number, spaces: Space[]}} Table The sides of one number.
 * @typedef {Rectangle & {block: string, isSingleRow: boolean}} Island Touching tables of one block.
 * @typedef {ReturnType<typeof createHallPlan>} HallPlan
 */

/** Tables closer than this many table sizes touch. Real layouts have rounding gaps. */
const TOUCH_TOLERANCE = 0.12;

const plansByLayout = new WeakMap();

/** Returns the side of a square with the median area of `rectangles`. */
function getMedianSize(rectangles) {
  const areas = Float64Array.from(rectangles, getArea).sort();
  return Math.sqrt(areas[Math.floor(areas.length / 2)]);
}

function createTable({ x, y, w, h, rotation }, spaces) {
  return { x, y, w, h, rotation, block: spaces[0].block, number: spaces[0].number, spaces };
}

/** @returns {Table[]} */
function listTables(spaces) {
  const sidesByTable = new Map();
  for (const space of spaces) {
    const key = `${space.number} ${space.block}`;
    if (!sidesByTable.has(key)) sidesByTable.set(key, []);
    sidesByTable.get(key).push(space);
  }
  return [...sidesByTable.values()].flatMap((sides) => {
    const outlines = mergeRectangles(sides);
    if (outlines.length === 1) return createTable(outlines[0], sides);
    return sides.map((side) => createTable(side, [side]));
  });
}

/** @returns {Island[]} */
function listIslands(tables, findTables, tableSize) {
  function listNeighbors(table) {
    const searchBounds = expandBounds(getBounds([table]), tableSize * TOUCH_TOLERANCE);
    return findTables(searchBounds).filter((neighbor) => neighbor.block === table.block);
  }

  return findConnectedComponents(tables, listNeighbors).flatMap((connectedTables) => {
    const [table] = connectedTables;
    return mergeRectangles(connectedTables).map(({ x, y, w, h, rotation }) => {
      const isSingleRow = Math.round(Math.min(w / table.w, h / table.h)) <= 1;
      return { x, y, w, h, rotation, block: table.block, isSingleRow };
    });
  });
}

/** @param {HallLayout} hallLayout */
function createHallPlan({ spaces, landmarks }) {
  const bounds = getBounds([...spaces, ...landmarks]);
  const tables = listTables(spaces);
  const tableSize = getMedianSize(tables);
  const findTables = createRectangleSearch(tables);
  const islands = listIslands(tables, findTables, tableSize);
  return {
    bounds,
    landmarks,
    tables,
    islands,
    tableSize,
    spaceSize: getMedianSize(spaces),
    spacesById: new Map(spaces.map((space) => [space.id, space])),
    blockAnchors: listBlockAnchors(islands, { bounds, tableSize, findTables }),
    findTables,
    findIslands: createRectangleSearch(islands),
  };
}

/**
 * Returns what a drawing of one hall needs at any zoom, in layout units. It is cached per `hallLayout` object.
 * @param {HallLayout} hallLayout One hall on one day, with at least one space.
 * @returns {HallPlan}
 */
export function getHallPlan(hallLayout) {
  if (!plansByLayout.has(hallLayout)) plansByLayout.set(hallLayout, createHallPlan(hallLayout));
  return plansByLayout.get(hallLayout);
}

/** Returns the spaces of `spaceIds`, without those of other halls. */
export function getSpaces(plan, spaceIds) {
  return spaceIds.flatMap((spaceId) => plan.spacesById.get(spaceId) ?? []);
}

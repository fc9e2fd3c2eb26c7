import { getCenter, ORIGIN, rotatePoint } from '../geometry.js';
import { createBounds, getBoundsCenter } from './bounds.js';
import { getDistance } from './distance.js';
import { createRectangleSearch } from './rectangles.js';

/**
 * @typedef {{block: string, x: number, y: number, normal: import('../geometry.js').Point}} BlockAnchor
 *   A candidate position for a block's label. The label extends from `x, y` along the unit vector `normal`,
 *   or is centered on it when `normal` is zero.
 */

/** Island ends within this many table sizes of each other share one label in the aisle between them. */
const MAX_CROSS_AISLE_WIDTH = 4;
const MIN_LONG_ISLAND_LENGTH = 12;
/** The cosine of the largest angle at which two ends still face each other. */
const MIN_FACING_COSINE = 0.9;
const ZERO_VECTOR = { x: 0, y: 0 };
const HORIZONTAL_NORMALS = [
  { x: -1, y: 0 },
  { x: 1, y: 0 },
];
const VERTICAL_NORMALS = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];

function createEdgeAnchor(island, localNormal) {
  const center = getCenter(island);
  const normal = rotatePoint(localNormal, ORIGIN, island.rotation ?? 0);
  const offset = (localNormal.x === 0 ? island.h : island.w) / 2;
  return { block: island.block, x: center.x + normal.x * offset, y: center.y + normal.y * offset, normal };
}

function listEndAnchors(island) {
  const normals = island.w > island.h ? HORIZONTAL_NORMALS : VERTICAL_NORMALS;
  return normals.map((normal) => createEdgeAnchor(island, normal));
}

function listLongEdgeAnchors(island) {
  const normals = island.w > island.h ? VERTICAL_NORMALS : HORIZONTAL_NORMALS;
  return normals.map((normal) => createEdgeAnchor(island, normal));
}

/** Returns the anchor on the long edge that faces away from `hallCenter`: behind a row of wall tables. */
function getWallAnchor(island, hallCenter) {
  const [first, second] = listLongEdgeAnchors(island);
  return getDistance(first, hallCenter) > getDistance(second, hallCenter) ? first : second;
}

/** Zoomed in, both ends of a long island are off screen. A label beside it is unambiguous only in a wide aisle. */
function listSideAnchors(island, { tableSize, findTables }) {
  if (Math.max(island.w, island.h) < tableSize * MIN_LONG_ISLAND_LENGTH) return [];
  const [anchor] = listLongEdgeAnchors(island);
  const probeCenter = {
    x: anchor.x + anchor.normal.x * tableSize * 1.25,
    y: anchor.y + anchor.normal.y * tableSize * 1.25,
  };
  const isAisleWide = findTables(createBounds(probeCenter, tableSize * 1.5)).length === 0;
  return isAisleWide ? [anchor] : [];
}

function isFacing(end, other) {
  return (
    (other.x - end.x) * end.normal.x + (other.y - end.y) * end.normal.y >
    getDistance(end, other) * MIN_FACING_COSINE
  );
}

/** Replaces each pair of facing `ends` with one anchor between them. The widest aisles come first. */
function mergeFacingEnds(ends, tableSize) {
  const findEnds = createRectangleSearch(ends.map((end) => ({ x: end.x, y: end.y, w: 0, h: 0, end })));
  const unpairedEnds = new Set(ends);
  const pairs = [];
  for (const end of unpairedEnds) {
    const opposite = findEnds(createBounds(end, tableSize * MAX_CROSS_AISLE_WIDTH * 2))
      .map((match) => match.end)
      .find((other) => other.block === end.block && isFacing(end, other) && isFacing(other, end));
    if (!opposite) continue;
    unpairedEnds.delete(end);
    unpairedEnds.delete(opposite);
    // Rounding keeps the blocks along one aisle in their order, so that thinning drops them evenly.
    pairs.push({ end, opposite, aisleWidth: Math.round(getDistance(end, opposite) / tableSize) });
  }
  const aisleAnchors = pairs
    .sort((first, second) => second.aisleWidth - first.aisleWidth)
    .map(({ end, opposite }) => ({
      block: end.block,
      x: (end.x + opposite.x) / 2,
      y: (end.y + opposite.y) / 2,
      normal: ZERO_VECTOR,
    }));
  return [...aisleAnchors, ...unpairedEnds];
}

/**
 * Lists the positions where block labels can stand, in order of preference.
 * @param {import('./hallPlan.js').Island[]} islands
 * @returns {BlockAnchor[]}
 */
export function listBlockAnchors(islands, { bounds, tableSize, findTables }) {
  const hallCenter = getBoundsCenter(bounds);
  const singleRows = islands.filter((island) => island.isSingleRow);
  const doubleRows = islands.filter((island) => !island.isSingleRow);
  return [
    ...mergeFacingEnds(doubleRows.flatMap(listEndAnchors), tableSize),
    ...doubleRows.flatMap((island) => listSideAnchors(island, { tableSize, findTables })),
    ...singleRows.map((island) => getWallAnchor(island, hallCenter)),
    ...singleRows.flatMap(listEndAnchors),
  ];
}

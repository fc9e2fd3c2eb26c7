import { containsPoint } from '../geometry.js';
import { createBounds, getBoundsCenter, hasOverlap, isInBounds } from './bounds.js';
import { getDistance } from './distance.js';
import { projectPoint, unprojectBounds } from './projection.js';

/**
 * @typedef {{text: string, x: number, y: number, fontSize: number, bounds: import('../geometry.js').Bounds}} Label
 *   Text centered on `x, y`, in screen points.
 */

const NARROW_CHARACTER_PATTERN = /[\d a-z]/;
const NARROW_WIDTH_EM = 0.58;
const LATIN_WIDTH_EM = 0.72;
const BLOCK_LABEL_GAP_EM = 0.25;
/** A block's label repeats no closer than this many font sizes. */
const BLOCK_LABEL_SPACING_EM = 12;

function estimateCharacterWidth(character) {
  if (NARROW_CHARACTER_PATTERN.test(character)) return NARROW_WIDTH_EM;
  return character <= '~' ? LATIN_WIDTH_EM : 1;
}

/** SVG text cannot be measured before it is drawn. Characters beyond ASCII count as full width. */
export function estimateTextWidth(text, fontSize) {
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character);
  return width * fontSize;
}

/** Returns a function that reserves bounds for a label, or returns false if an earlier label overlaps them. */
export function createBoundsReserver() {
  const reservedBounds = [];
  return function reserveBounds(bounds) {
    if (reservedBounds.some((other) => hasOverlap(bounds, other))) return false;
    reservedBounds.push(bounds);
    return true;
  };
}

function createBlockLabel(anchor, camera, fontSize) {
  const { block, normal } = anchor;
  const width = Math.max(fontSize, estimateTextWidth(block, fontSize));
  const offset =
    (Math.abs(normal.x) * width + Math.abs(normal.y) * fontSize) / 2 + fontSize * BLOCK_LABEL_GAP_EM;
  const edge = projectPoint(anchor, camera);
  const center = { x: edge.x + normal.x * offset, y: edge.y + normal.y * offset };
  return { text: block, ...center, fontSize, bounds: createBounds(center, width, fontSize) };
}

export function coversTable(plan, layoutBounds) {
  // The bounding box of a rotated table includes free floor.
  const center = getBoundsCenter(layoutBounds);
  return plan.findTables(layoutBounds).some((table) => !table.rotation || containsPoint(table, center));
}

/**
 * Positions block labels so that none overlaps another label or a table.
 * @param {import('./hallPlan.js').HallPlan} plan
 * @param {object} options
 * @param {import('./projection.js').Camera} options.camera
 * @param {import('../geometry.js').Bounds} options.canvasBounds The drawn area, in screen points.
 * @param {boolean} [options.canCoverIslandEnds] Keeps a label in a cross aisle that is narrower than the label.
 * @returns {Label[]}
 */
export function layOutBlockLabels(
  plan,
  {
    camera,
    canvasBounds,
    fontSize,
    canCoverIslandEnds = false,
    maxCount = Infinity,
    reserveBounds = createBoundsReserver(),
  },
) {
  const labels = [];
  const minSpacing = fontSize * BLOCK_LABEL_SPACING_EM;
  for (const anchor of plan.blockAnchors) {
    if (labels.length === maxCount) break;
    if (!isInBounds(projectPoint(anchor, camera), canvasBounds)) continue;
    const label = createBlockLabel(anchor, camera, fontSize);
    if (labels.some((other) => other.text === label.text && getDistance(other, label) < minSpacing)) continue;
    const canCoverTables = canCoverIslandEnds && anchor.normal.x === 0 && anchor.normal.y === 0;
    if (!canCoverTables && coversTable(plan, unprojectBounds(label.bounds, camera))) continue;
    if (reserveBounds(label.bounds)) labels.push(label);
  }
  return labels;
}

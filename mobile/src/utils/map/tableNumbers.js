import { getCenter } from '@meguri/common/geometry';
import { createBounds, getBoundsCenter, isInBounds } from '@meguri/common/map/bounds';
import { sortByDistance } from '@meguri/common/map/distance';
import { estimateTextWidth } from '@meguri/common/map/labels';
import { projectPoint, unprojectBounds } from '@meguri/common/map/projection';
import { formatTableNumber } from '@meguri/common/spaceCodes';
import { clampNumber } from './clampNumber';

const MAX_TABLE_NUMBER_COUNT = 330;
/** When the viewport has more tables than numbers can be drawn, only multiples of a stride get one. */
const STRIDES = [1, 2, 3, 5, 10];
const FONT_SIZE_PER_TABLE_SIZE = 0.42;
const MIN_FONT_SIZE = 10;
const MAX_FONT_SIZE = 16;
const DIGIT_HEIGHT_EM = 0.8;

/** The edge of a filled or selected side would cross the number, so it moves onto that side if it fits there. */
function getNumberArea(table, { filledSpaceIds, selectedSpaceIds }, minWidth, minHeight) {
  const filledSides = table.spaces.filter((space) => filledSpaceIds.has(space.id));
  const selectedSides = table.spaces.filter((space) => selectedSpaceIds.includes(space.id));
  const side = [selectedSides, filledSides]
    .flatMap((sides) => (sides.length < table.spaces.length ? sides : []))
    .find(({ w, h }) => w >= minWidth && h >= minHeight);
  if (side) return { area: side, isOnFill: filledSpaceIds.has(side.id) };
  return { area: table, isOnFill: filledSides.length === table.spaces.length };
}

function listNumberedTables(tables, visibleBounds) {
  const visibleTables = [];
  const marginTables = [];
  for (const table of tables) {
    (isInBounds(getCenter(table), visibleBounds) ? visibleTables : marginTables).push(table);
  }
  const stride =
    STRIDES.find((value) => visibleTables.length / value <= MAX_TABLE_NUMBER_COUNT) ?? STRIDES.at(-1);
  return [
    ...visibleTables,
    ...sortByDistance(marginTables, getBoundsCenter(visibleBounds), getCenter),
  ].filter((table) => table.number % stride === 0);
}

/**
 * Positions the numbers of `tables`, those in the viewport before those in the canvas margin.
 * @returns {(import('@meguri/common/map/labels').Label & {isOnFill: boolean})[]}
 */
export function layOutTableNumbers({ plan, camera, viewportBounds, reserveBounds }, tables, highlights) {
  const { scale } = camera;
  const fontSize = clampNumber(
    Math.round(plan.tableSize * scale * FONT_SIZE_PER_TABLE_SIZE),
    MIN_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const height = fontSize * DIGIT_HEIGHT_EM;

  const labels = [];
  for (const table of listNumberedTables(tables, unprojectBounds(viewportBounds, camera))) {
    if (labels.length === MAX_TABLE_NUMBER_COUNT) break;
    const text = formatTableNumber(table.number);
    const width = estimateTextWidth(text, fontSize);
    const { area, isOnFill } = getNumberArea(table, highlights, width / scale, height / scale);
    const center = projectPoint(getCenter(area), camera);
    const bounds = createBounds(center, width, height);
    if (reserveBounds(bounds)) labels.push({ text, ...center, fontSize, bounds, isOnFill });
  }
  return labels;
}

import { getBounds, getCenter } from '@meguri/common/geometry';
import { hasOverlap } from '@meguri/common/map/bounds';
import { getSpaces } from '@meguri/common/map/hallPlan';
import { formatDiscsPath, formatRectanglesPath } from '@meguri/common/map/paths';
import { projectRectangle } from '@meguri/common/map/projection';
import { mergeRectangles } from '@meguri/common/map/rectangles';

/**
 * @typedef {object} CheckMark A check in the displayed hall, in layout units.
 * @property {import('@meguri/common/schema').ColorLabel} colorLabel
 * @property {boolean} isDimmed The circle is visited or blocked.
 * @property {import('@meguri/common/schema').Space[]} spaces
 * @property {import('@meguri/common/geometry').Rectangle[]} outlines
 * @property {import('@meguri/common/geometry').Bounds} bounds
 */

/** A filled space smaller than this many points is easy to miss, so a disc marks it. */
const MIN_FILLED_SPACE_SIZE = 8;
const DISC_RADIUS = 4;
/** With more discs than this, full-size ones would hide the hall. */
const MAX_FULL_SIZE_DISC_COUNT = 200;
const SMALL_DISC_RADIUS = 2;

/** @returns {CheckMark[]} */
export function listCheckMarks({ plan, day, checks, catalog, blockedCircleIds }) {
  return checks.flatMap(({ participationId, colorLabel, visited }) => {
    const entry = catalog.getEntry(participationId);
    const spaces = entry?.day === day ? getSpaces(plan, entry.spaceIds) : [];
    if (spaces.length === 0) return [];
    const isDimmed = visited || blockedCircleIds.has(entry.circleId);
    return { colorLabel, isDimmed, spaces, outlines: mergeRectangles(spaces), bounds: getBounds(spaces) };
  });
}

/** Merges the marks on the canvas into one path per color and state. Dimmed layers come first, below the others. */
export function buildCheckLayers({ plan, camera, layoutBounds }, checkMarks) {
  const visibleMarks = checkMarks.filter((mark) => hasOverlap(mark.bounds, layoutBounds));
  const hasDiscs = plan.spaceSize * camera.scale < MIN_FILLED_SPACE_SIZE;
  const discRadius = visibleMarks.length > MAX_FULL_SIZE_DISC_COUNT ? SMALL_DISC_RADIUS : DISC_RADIUS;

  const groups = new Map();
  for (const { colorLabel, isDimmed, outlines } of visibleMarks) {
    const key = isDimmed ? `${colorLabel}-dimmed` : colorLabel;
    if (!groups.has(key)) groups.set(key, { key, colorLabel, isDimmed, rectangles: [] });
    groups.get(key).rectangles.push(...outlines.map((outline) => projectRectangle(outline, camera)));
  }

  return [...groups.values()]
    .sort((first, second) => Number(second.isDimmed) - Number(first.isDimmed))
    .map(({ rectangles, ...layer }) => ({
      ...layer,
      outlineWidth: hasDiscs ? discRadius / 4 : 0,
      path: hasDiscs
        ? formatDiscsPath(rectangles.map(getCenter), discRadius)
        : formatRectanglesPath(rectangles),
    }));
}

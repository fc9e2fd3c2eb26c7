import { createBounds, getBoundsCenter, hasOverlap } from '@meguri/common/map/bounds';
import { estimateTextWidth } from '@meguri/common/map/labels';

export const BADGE_HEIGHT = 22;
export const BADGE_FONT_SIZE = 12;
const BADGE_TEXT_PADDING = 10;
const MAX_BADGE_WIDTH = 160;
const BADGE_GAP = 3;

export function getBadgeWidth(text) {
  if (!text) return BADGE_HEIGHT;
  return Math.min(
    MAX_BADGE_WIDTH,
    BADGE_HEIGHT + estimateTextWidth(text, BADGE_FONT_SIZE) + BADGE_TEXT_PADDING,
  );
}

/** Lists the bounds of a badge below, above, right of and left of `target`. */
export function listAdjacentBounds(target, width) {
  const { x, y } = getBoundsCenter(target);
  return [
    { x, y: target.maxY + BADGE_GAP + BADGE_HEIGHT / 2 },
    { x, y: target.minY - BADGE_GAP - BADGE_HEIGHT / 2 },
    { x: target.maxX + BADGE_GAP + width / 2, y },
    { x: target.minX - BADGE_GAP - width / 2, y },
  ].map((center) => createBounds(center, width, BADGE_HEIGHT));
}

export function reserveBadgeBounds({ cornerBounds, reserveBounds }, bounds) {
  return !cornerBounds.some((corner) => hasOverlap(corner, bounds)) && reserveBounds(bounds);
}

import { rotatePoint } from '@meguri/common/geometry';
import { convertToRectangle, createBounds, expandBounds, isInBounds } from '@meguri/common/map/bounds';
import { PAGE_MARGIN_PT, PAGE_WIDTH_PT } from '../../constants/paper';
import { MARKER_DIAMETER } from './svgElements';

// Lengths in this module are in points.
const MAP_WIDTH = PAGE_WIDTH_PT - 2 * PAGE_MARGIN_PT;
/** Leaves room for the day's header on the same page. */
const MAX_MAP_HEIGHT = 630;
const MAP_PADDING = 20;
/** Exceeds a marker's diameter, so that each marker is whole in one strip. */
const STRIP_OVERLAP = 24;
const STRIP_COUNTS = [1, 2, 3];
const LEGIBLE_TABLE_SIZE = 7;
const MAX_TABLE_SIZE = 20;

const MARKER_DISTANCES = [0, 4, 8, 14, 22, 32, 44];
const MARKER_ANGLES = [0, 180, 90, 270, 45, 135, 225, 315];

function getWidthLimitedScale(hall, stripCount) {
  const width = MAP_WIDTH * stripCount - STRIP_OVERLAP * (stripCount - 1);
  return (width - 2 * MAP_PADDING) / hall.w;
}

/**
 * Fits a hall to the page's width. A wide hall whose tables would be illegible is cut into strips, left to right.
 * @param {Pick<import('@meguri/common/map/hallPlan').HallPlan, 'bounds' | 'tableSize'>} plan
 */
export function fitHallToPage({ bounds, tableSize }) {
  const hall = convertToRectangle(bounds);
  const heightLimitedScale = (MAX_MAP_HEIGHT - 2 * MAP_PADDING) / hall.h;
  const requiredScale = Math.min(LEGIBLE_TABLE_SIZE / tableSize, heightLimitedScale);
  const stripCount =
    STRIP_COUNTS.find((count) => getWidthLimitedScale(hall, count) >= requiredScale) ?? STRIP_COUNTS.at(-1);
  const scale = Math.min(
    getWidthLimitedScale(hall, stripCount),
    heightLimitedScale,
    MAX_TABLE_SIZE / tableSize,
  );

  const height = hall.h * scale + 2 * MAP_PADDING;
  const strips = Array.from({ length: stripCount }, (_, index) => ({
    x: index * (MAP_WIDTH - STRIP_OVERLAP),
    y: 0,
    w: MAP_WIDTH,
    h: height,
  }));
  const width = strips.at(-1).x + MAP_WIDTH;
  return {
    strips,
    canvasBounds: { minX: 0, minY: 0, maxX: width, maxY: height },
    camera: { scale, x: (width - hall.w * scale) / 2 - hall.x * scale, y: MAP_PADDING - hall.y * scale },
  };
}

/** Reserves the nearest free position for a marker around `point`. Returns `point` itself if there is none. */
export function reserveMarkerCenter(point, { canvasBounds, reserveBounds }) {
  const allowedBounds = expandBounds(canvasBounds, -MARKER_DIAMETER / 2);
  for (const distance of MARKER_DISTANCES) {
    const center = MARKER_ANGLES.map((angle) =>
      rotatePoint({ x: point.x + distance, y: point.y }, point, angle),
    ).find(
      (candidate) =>
        isInBounds(candidate, allowedBounds) && reserveBounds(createBounds(candidate, MARKER_DIAMETER)),
    );
    if (center) return center;
  }
  return point;
}

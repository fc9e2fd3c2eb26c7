import { convertToRectangle, expandBounds } from '@meguri/common/map/bounds';
import { getSpaces } from '@meguri/common/map/hallPlan';
import { createBoundsReserver, layOutBlockLabels } from '@meguri/common/map/labels';
import { formatProjectedPath, formatRectanglesPath } from '@meguri/common/map/paths';
import { projectPoint, unprojectBounds } from '@meguri/common/map/projection';
import { mergeRectangles } from '@meguri/common/map/rectangles';
import { CANVAS_MARGIN, getViewportBounds } from './camera';
import { buildCheckLayers } from './checkLayers';
import { clampNumber } from './clampNumber';
import { buildLandmarkPaths, layOutLandmarkBadges } from './landmarkLayers';
import { layOutNextHallBadge } from './nextHallBadge';
import { buildLegLayers, layOutStopMarkers } from './routeLayers';
import { listSpaceTiles } from './spaceTiles';
import { layOutTableNumbers } from './tableNumbers';
import { getZoomLevel } from './zoomLevels';

/** From this table size in points, the overview divides its islands into tables. */
const MIN_GRID_TABLE_SIZE = 8;
const MAX_BLOCK_LABEL_COUNT = 64;
const BLOCK_FONT_SIZE_PER_TABLE_SIZE = 0.75;
const MIN_BLOCK_FONT_SIZE = 11;
const MAX_BLOCK_FONT_SIZE = 22;

function formatSpacesPath({ plan, camera }, spaceIds) {
  const spaces = getSpaces(plan, spaceIds);
  return spaces.length > 0 ? formatProjectedPath(mergeRectangles(spaces), camera) : '';
}

/** A background in the floor's color keeps a label legible where it covers a leg or the ends of islands. */
function formatLabelBackgroundPath(labels) {
  return formatRectanglesPath(labels.map((label) => convertToRectangle(label.bounds)));
}

/** The overview draws islands, the table level tables with numbers, and the space level one tile per circle. */
function buildLevelDetail(context, { checkMarks, selectedSpaceIds, findEntry }) {
  const { plan, camera, level, layoutBounds } = context;
  const islandPath = formatProjectedPath(plan.findIslands(layoutBounds), camera);
  if (level === 'overview') {
    const hasGrid = plan.tableSize * camera.scale >= MIN_GRID_TABLE_SIZE;
    return {
      floorPlanPath: islandPath,
      tableGridPath: formatProjectedPath(hasGrid ? plan.findTables(layoutBounds) : [], camera),
    };
  }

  const tables = plan.findTables(layoutBounds);
  const filledSpaceIds = new Set(
    checkMarks.flatMap((mark) => (mark.isDimmed ? [] : mark.spaces.map((space) => space.id))),
  );
  if (level === 'table') {
    return {
      shadowPath: islandPath,
      floorPlanPath: formatProjectedPath(tables, camera),
      tableNumbers: layOutTableNumbers(context, tables, { filledSpaceIds, selectedSpaceIds }),
    };
  }
  const tiles = listSpaceTiles(context, tables, filledSpaceIds, findEntry);
  return { shadowPath: islandPath, floorPlanPath: formatRectanglesPath(tiles), tiles };
}

/**
 * Computes everything that one drawing of the map contains, in screen points, for the viewport and its margin.
 * @param {import('@meguri/common/map/hallPlan').HallPlan} plan
 * @param {import('./camera').Camera} camera
 * @param {import('./camera').Viewport} viewport
 * @param {object} content
 * @param {import('./checkLayers').CheckMark[]} content.checkMarks
 * @param {import('./routeSteps').RouteStep[]} content.routeSteps
 * @param {number[]} content.selectedSpaceIds
 * @param {number[]} content.blockedSpaceIds
 * @param {(spaceId: number) => object | undefined} content.findEntry
 * @param {import('./camera').Bounds[]} [content.cornerBounds] Screen areas under controls, which badges avoid.
 */
export function buildScene(plan, camera, viewport, content) {
  const { checkMarks, routeSteps, selectedSpaceIds, blockedSpaceIds, cornerBounds = [] } = content;
  const viewportBounds = getViewportBounds(viewport);
  const canvasBounds = expandBounds(viewportBounds, CANVAS_MARGIN);
  const context = {
    plan,
    camera,
    level: getZoomLevel(plan, camera.scale),
    viewportBounds,
    canvasBounds,
    cornerBounds,
    layoutBounds: unprojectBounds(canvasBounds, camera),
    reserveBounds: createBoundsReserver(),
  };
  const blockFontSize = Math.round(plan.tableSize * camera.scale * BLOCK_FONT_SIZE_PER_TABLE_SIZE);
  const routeStart = routeSteps[0]?.stopNumber === 1 ? routeSteps[0].leg?.points[0] : undefined;

  // The order is the priority: a label is dropped when an earlier one has reserved its bounds.
  const stopMarkers = layOutStopMarkers(context, routeSteps);
  const badges = [...layOutNextHallBadge(context, content, stopMarkers), ...layOutLandmarkBadges(context)];
  const blockLabels = layOutBlockLabels(plan, {
    ...context,
    fontSize: clampNumber(blockFontSize, MIN_BLOCK_FONT_SIZE, MAX_BLOCK_FONT_SIZE),
    canCoverIslandEnds: context.level === 'overview',
    maxCount: MAX_BLOCK_LABEL_COUNT,
  });
  const {
    shadowPath = '',
    floorPlanPath,
    tableGridPath = '',
    tableNumbers = [],
    tiles = [],
  } = buildLevelDetail(context, content);

  return {
    level: context.level,
    canvasBounds,
    ...buildLandmarkPaths(context),
    shadowPath,
    floorPlanPath,
    tableGridPath,
    blockLabelBackgroundPath: formatLabelBackgroundPath(blockLabels),
    blockedPath: formatProjectedPath(getSpaces(plan, blockedSpaceIds), camera),
    selectionPath: formatSpacesPath(context, selectedSpaceIds),
    checkLayers: buildCheckLayers(context, checkMarks),
    legLayers: buildLegLayers(context, routeSteps),
    routeStart: routeStart && projectPoint(routeStart, camera),
    stopMarkers,
    badges,
    blockLabels,
    tableNumbers,
    tiles,
  };
}

/** Returns the path of all islands, for the backdrop that shows where the canvas has not been drawn yet. */
export function buildBackdropPath(plan, camera) {
  return formatProjectedPath(plan.islands, camera);
}

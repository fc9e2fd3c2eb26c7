import { getBounds, getCenter } from '@meguri/common/geometry';
import { getBoundsCenter } from '@meguri/common/map/bounds';
import { getHallPlan, getSpaces } from '@meguri/common/map/hallPlan';
import { createBoundsReserver, layOutBlockLabels } from '@meguri/common/map/labels';
import { formatPolylinePath, formatProjectedPath, formatRectanglesPath } from '@meguri/common/map/paths';
import { projectPoint, projectRectangle } from '@meguri/common/map/projection';
import { formatTableNumber } from '@meguri/common/spaceCodes';
import { clampNumber } from '../map/clampNumber';
import { fitHallToPage, reserveMarkerCenter } from './paperLayout';
import { renderMarker, renderPath, renderText } from './svgElements';

const NUMBER_SIZE_PER_TABLE_SIZE = 0.55;
const MIN_NUMBER_FONT_SIZE = 3.5;
const MAX_NUMBER_FONT_SIZE = 8;
const MIN_BLOCK_FONT_SIZE = 7;
const MAX_BLOCK_FONT_SIZE = 13;
const LANDMARK_FONT_SIZE = 7;
/** With more stops the line fills every aisle, and the numbers alone are clearer. */
const MAX_ROUTE_STOP_COUNT = 40;

/** The printed map has no icons, so a landmark without a label is named by its kind. */
function getLandmarkText({ kind, label }, t) {
  if (kind === 'obstacle') return label;
  return label || t(`checkExport.landmarks.${kind}`);
}

function renderLandmark(landmark, camera, t) {
  const className = landmark.kind === 'entrance' ? 'entrance' : 'landmark';
  const center = projectPoint(getCenter(landmark), camera);
  return (
    renderPath(className, formatProjectedPath([landmark], camera)) +
    renderText({ ...center, text: getLandmarkText(landmark, t), fontSize: LANDMARK_FONT_SIZE })
  );
}

function renderTableNumbers({ plan, camera }) {
  const fontSize = Math.min(plan.tableSize * camera.scale * NUMBER_SIZE_PER_TABLE_SIZE, MAX_NUMBER_FONT_SIZE);
  if (fontSize < MIN_NUMBER_FONT_SIZE) return '';
  const numbers = plan.tables.map((table) =>
    renderText({
      ...projectPoint(getCenter(table), camera),
      text: formatTableNumber(table.number),
      fontSize,
    }),
  );
  return `<g class="table-numbers">${numbers.join('')}</g>`;
}

function renderBlockLabels({ plan, camera, canvasBounds, reserveBounds }) {
  const fontSize = clampNumber(plan.tableSize * camera.scale, MIN_BLOCK_FONT_SIZE, MAX_BLOCK_FONT_SIZE);
  const labels = layOutBlockLabels(plan, { camera, canvasBounds, fontSize, reserveBounds });
  return `<g class="block-labels">${labels.map(renderText).join('')}</g>`;
}

function renderRoute(steps, camera) {
  if (steps.length > MAX_ROUTE_STOP_COUNT) return [];
  return steps.map(({ leg }) => {
    const pathData = formatPolylinePath(leg.points.map((point) => projectPoint(point, camera)));
    return renderPath(leg.isReachable ? 'route' : 'route unreachable', pathData);
  });
}

function projectCheck({ check, entry, stopNumber }, { plan, camera }) {
  const rectangles = getSpaces(plan, entry.spaceIds).map((space) => projectRectangle(space, camera));
  return { check, stopNumber, rectangles, bounds: getBounds(rectangles) };
}

function renderCheckFill({ check, rectangles }) {
  return renderPath(
    check.visited ? `${check.colorLabel} visited` : check.colorLabel,
    formatRectanglesPath(rectangles),
  );
}

/** A marker avoids checked spaces, block labels and other markers. A leader line ties it to its space. */
function renderStops(steps, projectedChecks, context) {
  projectedChecks.forEach(({ bounds }) => context.reserveBounds(bounds));
  const boundsByStop = new Map(projectedChecks.map(({ stopNumber, bounds }) => [stopNumber, bounds]));
  const markers = steps.map(({ point, colorLabel, stopNumber }) => ({
    ...reserveMarkerCenter(projectPoint(point, context.camera), context),
    colorLabel,
    stopNumber,
  }));
  const leaderPaths = markers.map((marker) =>
    formatPolylinePath([marker, getBoundsCenter(boundsByStop.get(marker.stopNumber))]),
  );
  return [renderPath('leader', leaderPaths.join('')), ...markers.map(renderMarker)];
}

/**
 * Renders a hall as one SVG element per strip.
 * @param {import('@meguri/common/map/hallPlan').HallLayout} hallLayout
 * @param {ReturnType<import('./exportRows').listExportRows>} rows The checks in this hall.
 * @param {import('../map/routeSteps').RouteStep[]} steps
 */
export function renderHallDrawing(hallLayout, rows, steps, t) {
  const plan = getHallPlan(hallLayout);
  const { strips, camera, canvasBounds } = fitHallToPage(plan);
  const context = { plan, camera, canvasBounds, reserveBounds: createBoundsReserver() };
  const projectedChecks = rows.map((row) => projectCheck(row, context));

  const drawing = [
    ...renderRoute(steps, camera),
    ...plan.landmarks.map((landmark) => renderLandmark(landmark, camera, t)),
    ...projectedChecks.map(renderCheckFill),
    renderPath('tables', formatProjectedPath(plan.tables, camera)),
    renderTableNumbers(context),
    renderBlockLabels(context),
    ...renderStops(steps, projectedChecks, context),
  ].join('');
  return strips.map(({ x, y, w, h }) => `<svg class="map" viewBox="${x} ${y} ${w} ${h}">${drawing}</svg>`);
}

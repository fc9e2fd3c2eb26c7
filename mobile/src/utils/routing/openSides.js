import { getCenter, getCorners } from '@meguri/common/geometry';
import { convertToBoxPoint, createBox, getHeight, getWidth, padBox } from './boxes';
import { SIDE_DIRECTIONS } from './frontages';
import { getNormal, projectOntoAxis } from './lines';

const MAX_SPACES_PER_TABLE = 2;

/** Returns, for the top, right, bottom and left side of `space`, whether no table of `barrier` is in front. */
function listExposedSides({ space, barrier }, tolerance) {
  const box = padBox(createBox(space), tolerance);
  const { x, y } = convertToBoxPoint(getCenter(space), box.angle);
  const isExposed = { top: true, right: true, bottom: true, left: true };
  for (const { box: rowBox } of barrier.rows) {
    if (rowBox.minX <= x && x <= rowBox.maxX) {
      if (rowBox.minY < box.minY) isExposed.top = false;
      if (rowBox.maxY > box.maxY) isExposed.bottom = false;
    }
    if (rowBox.minY <= y && y <= rowBox.maxY) {
      if (rowBox.minX < box.minX) isExposed.left = false;
      if (rowBox.maxX > box.maxX) isExposed.right = false;
    }
  }
  return [isExposed.top, isExposed.right, isExposed.bottom, isExposed.left];
}

function isRowHorizontal({ space, row, barrier }) {
  const spaceBox = createBox(space);
  const { box } = row.spaces.length > 1 ? row : barrier;
  return getWidth(box) / getWidth(spaceBox) > getHeight(box) / getHeight(spaceBox);
}

function isAlongside(segment, point) {
  const position = projectOntoAxis(point, segment.direction);
  return segment.start <= position && position <= segment.end;
}

function countSpaces(barrier) {
  return barrier.rows.reduce((count, row) => count + row.spaces.length, 0);
}

/** Where tables are drawn apart, the gaps between them are passable, but no table is served from one. */
function isGapBetweenTables({ barrier, aisleWidth }, tableWidth) {
  return countSpaces(barrier) <= MAX_SPACES_PER_TABLE && aisleWidth < tableWidth;
}

function isAlongRow(location, { sideIndex }) {
  const isSideHorizontal = SIDE_DIRECTIONS[sideIndex].y === 0;
  return countSpaces(location.barrier) === 1 || isSideHorizontal === isRowHorizontal(location);
}

/** The end of an island's longer row is also exposed at the back, one row away from that side. */
function isAdjacent({ space }, { segment }, tolerance) {
  const normal = getNormal(segment.direction);
  return getCorners(space).some((corner) => segment.offset - projectOntoAxis(corner, normal) < tolerance);
}

/** Scores `frontage` as the front of a space. Earlier scores take precedence. */
function scoreFrontage({ floorPlan, network, laneByFrontage }, location, frontage) {
  const { segment, oppositeBarrier } = frontage;
  const component = network.componentByLane.get(laneByFrontage.get(frontage));
  const isInMainComponent = component.length * 2 >= network.componentByLane.size;
  const isFacingTables = oppositeBarrier !== null && oppositeBarrier.rows.length > 0;
  const distanceToCenter = projectOntoAxis(floorPlan.center, getNormal(segment.direction)) - segment.offset;
  return [
    isInMainComponent,
    !isGapBetweenTables(frontage, floorPlan.tableWidth),
    isAlongRow(location, frontage),
    isAdjacent(location, frontage, floorPlan.minAisleWidth),
    isFacingTables,
    distanceToCenter,
  ].map(Number);
}

function compareScores(left, right) {
  const index = left.findIndex((score, scoreIndex) => score !== right[scoreIndex]);
  return index === -1 ? 0 : left[index] - right[index];
}

/**
 * Returns the lane on the side from which a space is served, or null if the space is enclosed.
 * @param {{space: object, row: import('./islands').Row, barrier: import('./floorPlan').Barrier}} location
 */
export function findOpenSideLane(hall, location) {
  const { floorPlan, frontagesByBarrier, laneByFrontage } = hall;
  const center = getCenter(location.space);
  const exposedSides = listExposedSides(location, floorPlan.minAisleWidth);
  const frontages = frontagesByBarrier
    .get(location.barrier)
    .filter((frontage) => exposedSides[frontage.sideIndex] && laneByFrontage.has(frontage))
    .filter(
      (frontage) =>
        isAlongside(frontage.segment, center) && isAlongside(laneByFrontage.get(frontage), center),
    );
  if (frontages.length <= 1) return laneByFrontage.get(frontages[0]) ?? null;

  const [best] = frontages
    .map((frontage) => ({ frontage, scores: scoreFrontage(hall, location, frontage) }))
    .sort((left, right) => compareScores(right.scores, left.scores));
  return laneByFrontage.get(best.frontage);
}

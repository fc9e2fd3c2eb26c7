import { getBounds } from '@meguri/common/geometry';
import { getHallPlan } from '@meguri/common/map/hallPlan';
import { projectRectangle } from '@meguri/common/map/projection';
import {
  getFocusCamera,
  getFrame,
  getHallCamera,
  getUncoveredFrame,
  getZoomFocalPoint,
  listCornerBounds,
} from './framing';
import { getZoomLevel } from './zoomLevels';

const frame = { minX: 0, minY: 0, maxX: 400, maxY: 400 };

/** Three tables of 10 by 10 units in an L, in a hall of 400 by 400. */
function createPlan(unitScale = 1) {
  const spaces = [
    [0, 390],
    [100, 0],
    [390, 0],
  ].map(([x, y], index) => {
    const rectangle = { x: x * unitScale, y: y * unitScale, w: 10 * unitScale, h: 10 * unitScale };
    return { id: index + 1, block: 'A', number: index + 1, ...rectangle };
  });
  return getHallPlan({ spaces, landmarks: [] });
}

test('the frame keeps a usable height when the controls cover the viewport', () => {
  expect(getFrame({ width: 320, height: 500 }, { top: 200, bottom: 320 })).toMatchObject({
    minY: 145,
    maxY: 235,
  });
});

test.each([
  ['between', { width: 20, height: 100 }, { minX: 24, minY: 0, maxX: 376, maxY: 400 }],
  ['above', { width: 50, height: 60 }, { minX: 0, minY: 0, maxX: 400, maxY: 336 }],
])('the hall is fitted %s the corner controls when that scale is larger', (_, cornerSize, expectedFrame) => {
  const cornerBounds = listCornerBounds({ width: 400, height: 400 }, { top: 0, bottom: 0 }, cornerSize);

  expect(getUncoveredFrame(createPlan().bounds, frame, cornerBounds)).toEqual(expectedFrame);
});

test.each([0.001, 1, 1000])('a hall in units scaled by %d opens at the same size', (unitScale) => {
  const plan = createPlan(unitScale);

  expect(projectRectangle(plan.tables[0], getHallCamera(plan, frame)).w).toBeCloseTo(10);
});

test.each([
  [1, 'table'],
  [8, 'space'],
])('focusing a space from scale %d ends at the %s level', (currentScale, expectedLevel) => {
  const plan = createPlan();

  const camera = getFocusCamera(plan, frame, getBounds([plan.tables[0]]), currentScale);

  expect(getZoomLevel(plan, camera.scale)).toBe(expectedLevel);
});

test.each([
  ['the most central table', [], { x: 105, y: 5 }],
  ['the selection', [3], { x: 395, y: 5 }],
])('the focal point of the zoom buttons is %s', (_, selectedSpaceIds, expectedPoint) => {
  const content = { selectedSpaceIds, routeSteps: [] };

  expect(getZoomFocalPoint(createPlan(), { x: 0, y: 0, scale: 1 }, frame, content)).toEqual(expectedPoint);
});

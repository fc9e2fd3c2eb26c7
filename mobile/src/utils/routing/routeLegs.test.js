import { getCenter, rotatePoint } from '@meguri/common/geometry';
import * as fc from 'fast-check';

import {
  createStops,
  createTwoIslandLayout,
  irregularHallArbitrary,
  regularHallArbitrary,
} from '../../../test/routingLayouts';
import { findRouteLegs } from './routeLegs';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

/** The separating axis test, which shares no code with the router's polygon clipping. */
function isCrossing(start, end, rectangle) {
  const center = getCenter(rectangle);
  const [from, to] = [start, end].map((point) => rotatePoint(point, center, -(rectangle.rotation ?? 0)));
  const middle = { x: (from.x + to.x) / 2 - center.x, y: (from.y + to.y) / 2 - center.y };
  const half = { x: (to.x - from.x) / 2, y: (to.y - from.y) / 2 };
  return (
    Math.abs(middle.x) < rectangle.w / 2 + Math.abs(half.x) &&
    Math.abs(middle.y) < rectangle.h / 2 + Math.abs(half.y) &&
    Math.abs(middle.x * half.y - middle.y * half.x) <
      (rectangle.w * Math.abs(half.y) + rectangle.h * Math.abs(half.x)) / 2
  );
}

function listCrossedRectangles({ points }, { spaces, landmarks }) {
  return [...spaces, ...landmarks.filter(({ kind }) => kind !== 'entrance')].filter((rectangle) =>
    points.slice(1).some((point, index) => isCrossing(points[index], point, rectangle)),
  );
}

function createRouteArbitrary(hallArbitrary) {
  return hallArbitrary.chain((layout) => {
    const spaceIds = layout.spaces.map((space) => space.id);
    return fc
      .shuffledSubarray(spaceIds, { minLength: 1, maxLength: Math.min(spaceIds.length, 20) })
      .map((stopSpaceIds) => ({ layout, stops: createStops(stopSpaceIds) }));
  });
}

test('each leg ends at its stop, in list order', async () => {
  const legs = await findRouteLegs(createTwoIslandLayout(), createStops([5, 8, 6]));

  expect(legs.map((leg) => leg.points.at(-1).y)).toEqual([5, 35, 15]);
});

test('the first leg starts at startSpaceIds', async () => {
  const [leg] = await findRouteLegs(createTwoIslandLayout(), createStops([5]), { startSpaceIds: [7] });

  expect(leg.points[0]).toEqual({ x: 25, y: 25 });
});

test('a route without stops has no legs', async () => {
  expect(await findRouteLegs(createTwoIslandLayout(), [])).toEqual([]);
});

test.each([
  ['regular', regularHallArbitrary],
  ['irregular', irregularHallArbitrary],
])('no reachable leg crosses a space or an obstacle in %s halls', async (_, hallArbitrary) => {
  const property = fc.asyncProperty(createRouteArbitrary(hallArbitrary), async ({ layout, stops }) => {
    const reachableLegs = (await findRouteLegs(layout, stops)).filter((leg) => leg.isReachable);

    expect(reachableLegs.flatMap((leg) => listCrossedRectangles(leg, layout))).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('every stop of a regular hall is reachable, at any scale and angle', async () => {
  const property = fc.asyncProperty(createRouteArbitrary(regularHallArbitrary), async ({ layout, stops }) => {
    const legs = await findRouteLegs(layout, stops);

    expect(legs.filter((leg) => !leg.isReachable)).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

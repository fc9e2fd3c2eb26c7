import { getCenter, rotatePoint } from '@meguri/common/geometry';
import fc from 'fast-check';
import { createStops, irregularHallArbitrary, regularHallArbitrary } from '../../../test/routingLayouts';
import { getHallRouter } from './hallRouter';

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

/** The first leg starts at the entrance. */
function listLegs(layout, stops) {
  const router = getHallRouter(layout);
  return stops.map((stop, index) => router.findLeg(stops[index - 1]?.spaceIds ?? null, stop.spaceIds));
}

test.each([
  ['regular', regularHallArbitrary],
  ['irregular', irregularHallArbitrary],
])('no reachable leg crosses a space or an obstacle in %s halls', (_, hallArbitrary) => {
  const property = fc.property(createRouteArbitrary(hallArbitrary), ({ layout, stops }) => {
    const reachableLegs = listLegs(layout, stops).filter((leg) => leg.isReachable);

    expect(reachableLegs.flatMap((leg) => listCrossedRectangles(leg, layout))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every stop of a regular hall is reachable, at any scale and angle', () => {
  const property = fc.property(createRouteArbitrary(regularHallArbitrary), ({ layout, stops }) => {
    const legs = listLegs(layout, stops);

    expect(legs.filter((leg) => !leg.isReachable)).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

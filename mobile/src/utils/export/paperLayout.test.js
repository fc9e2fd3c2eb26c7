import { createBoundsReserver } from '@meguri/common/map/labels';
import { fitHallToPage, reserveMarkerCenter } from './paperLayout';

test.each([
  [40, 30, 1],
  [120, 30, 2],
])('a hall of %d by %d tables has a strip count of %d', (maxX, maxY, stripCount) => {
  expect(fitHallToPage({ bounds: { minX: 0, minY: 0, maxX, maxY }, tableSize: 1 }).strips).toHaveLength(
    stripCount,
  );
});

test('a second marker at one point moves beside the first', () => {
  const context = {
    canvasBounds: { minX: 0, minY: 0, maxX: 100, maxY: 100 },
    reserveBounds: createBoundsReserver(),
  };
  reserveMarkerCenter({ x: 50, y: 50 }, context);

  expect(reserveMarkerCenter({ x: 50, y: 50 }, context)).toEqual({ x: 64, y: 50 });
});

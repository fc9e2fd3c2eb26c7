import fc from 'fast-check';
import { getCropRectangle } from './cropRectangle';

const TARGET_SIZE = { width: 100, height: 200 };

test.each([
  ['start', 0],
  ['center', 400],
  ['end', 800],
])('a wide image aligned at %s is cropped from x = %i', (alignment, originX) => {
  const rectangle = getCropRectangle({ width: 1000, height: 400 }, TARGET_SIZE, alignment);

  expect(rectangle).toEqual({ originX, originY: 0, width: 200, height: 400 });
});

test('a tall image keeps its full width', () => {
  const rectangle = getCropRectangle({ width: 50, height: 300 }, TARGET_SIZE, 'center');

  expect(rectangle).toEqual({ originX: 0, originY: 100, width: 50, height: 100 });
});

test('the rectangle never leaves the image', () => {
  const side = fc.integer({ min: 1, max: 9000 });
  const size = fc.record({ width: side, height: side });
  const property = fc.property(
    size,
    size,
    fc.constantFrom('start', 'center', 'end'),
    (source, target, alignment) => {
      const { originX, originY, width, height } = getCropRectangle(source, target, alignment);
      expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(source.width);
      expect(originY + height).toBeLessThanOrEqual(source.height);
    },
  );
  fc.assert(property, { seed: 1 });
});

import { hasOverlap } from '@meguri/common/map/bounds';
import { unprojectBounds, unprojectPoint } from '@meguri/common/map/projection';
import fc from 'fast-check';
import { fitCamera, getViewportBounds, isCanvasStale, panCamera, zoomCamera } from './camera';

const viewport = { width: 400, height: 800 };
const limits = {
  hallBounds: { minX: 0, minY: 0, maxX: 1000, maxY: 1000 },
  viewport,
  minScale: 0.25,
  maxScale: 16,
};
const camera = { x: -300, y: -100, scale: 1 };

describe('zoomCamera', () => {
  test('keeps the layout point at the focal point', () => {
    const zoomed = zoomCamera(camera, { x: 120, y: 500 }, 4, limits);

    expect(unprojectPoint({ x: 120, y: 500 }, zoomed)).toEqual({ x: 420, y: 600 });
  });

  test.each([
    [100, 16],
    [0.01, 0.25],
  ])('limits a zoom by %d to the scale %d', (factor, expectedScale) => {
    expect(zoomCamera(camera, { x: 200, y: 400 }, factor, limits).scale).toBe(expectedScale);
  });
});

describe('panCamera', () => {
  test('moves by the offset', () => {
    expect(panCamera(camera, { x: 30, y: -20 }, limits)).toEqual({ x: -270, y: -120, scale: 1 });
  });

  test('keeps part of the hall on screen after any pans and pinches', () => {
    const coordinate = fc.integer({ min: -20_000, max: 20_000 });
    const gesture = fc.record({
      offset: fc.record({ x: coordinate, y: coordinate }),
      focalPoint: fc.record({ x: fc.nat(400), y: fc.nat(800) }),
      factor: fc.double({ min: 0.05, max: 20, noNaN: true }),
    });
    const property = fc.property(fc.array(gesture), (gestures) => {
      const finalCamera = gestures.reduce(
        (current, { offset, focalPoint, factor }) =>
          zoomCamera(panCamera(current, offset, limits), focalPoint, factor, limits),
        camera,
      );
      const visibleBounds = unprojectBounds(getViewportBounds(viewport), finalCamera);
      expect(hasOverlap(visibleBounds, limits.hallBounds)).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('fitCamera', () => {
  test('centers a wide hall at the full width of the frame', () => {
    const frame = { minX: 0, minY: 100, maxX: 400, maxY: 700 };

    expect(fitCamera({ minX: 0, minY: 0, maxX: 800, maxY: 200 }, frame)).toEqual({
      x: 0,
      y: 350,
      scale: 0.5,
    });
  });
});

describe('isCanvasStale', () => {
  const center = { x: 200, y: 400 };

  test.each([
    ['a pan within the margin', false, panCamera(camera, { x: 119, y: -119 }, limits)],
    ['a pan beyond the margin', true, panCamera(camera, { x: 0, y: -121 }, limits)],
    ['a slight zoom', false, zoomCamera(camera, center, 1.5, limits)],
    ['a zoom that blurs the canvas', true, zoomCamera(camera, center, 2, limits)],
    ['zooming out beyond the margin', true, zoomCamera(camera, center, 0.7, limits)],
  ])('after %s is %s', (_, expected, movedCamera) => {
    expect(isCanvasStale(camera, movedCamera, viewport)).toBe(expected);
  });
});

import { formatRectanglesPath } from './paths.js';

describe('formatRectanglesPath', () => {
  test('writes several rectangles as one path', () => {
    const path = formatRectanglesPath([
      { x: 0, y: 0, w: 4, h: 2 },
      { x: 10.04, y: 0, w: 4.02, h: 2 },
    ]);

    expect(path).toBe('M0 0H4V2H0ZM10 0H14.1V2H10Z');
  });

  test('rotates a rectangle clockwise about its center', () => {
    expect(formatRectanglesPath([{ x: 0, y: 0, w: 4, h: 2, rotation: 90 }])).toBe('M3 -1L3 3L1 3L1 -1Z');
  });
});

import { getRevealingOffset } from './scrollOffset';

const VIEWPORT = { offset: 200, height: 300 };

test.each([
  ['a visible range keeps the offset', { top: 250, bottom: 350 }, 200],
  ['a range below the viewport aligns with its bottom', { top: 600, bottom: 700 }, 400],
  ['a range above the viewport aligns with its top', { top: 50, bottom: 150 }, 50],
  ['a range that covers the viewport keeps the offset', { top: 100, bottom: 900 }, 200],
  ['a range taller than the viewport and below it aligns with its top', { top: 600, bottom: 1400 }, 600],
  ['the offset is never negative', { top: -30, bottom: 70 }, 0],
])('%s', (_, range, expectedOffset) => {
  expect(getRevealingOffset(range, VIEWPORT)).toBe(expectedOffset);
});

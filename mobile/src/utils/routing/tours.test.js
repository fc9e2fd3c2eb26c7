import { runInTimeSlices } from './timeSlicing';
import { optimizeTour } from './tours';

/** Orders points on a line, starting at the first. */
async function orderPositions(positions) {
  const matrix = positions.map((from) => positions.map((to) => Math.abs(to - from)));
  const tour = await runInTimeSlices(optimizeTour(matrix, [...positions.keys()]), {});
  return tour.map((index) => positions[index]);
}

test('goes to a farther point first when that shortens the tour', async () => {
  expect(await orderPositions([0, 1, -2, 5, 9])).toEqual([0, -2, 1, 5, 9]);
});

test('keeps the start even if another start would be shorter', async () => {
  expect(await orderPositions([4, 10, 0])).toEqual([4, 0, 10]);
});

test('accepts a tour that has only its start', async () => {
  expect(await orderPositions([7])).toEqual([7]);
});

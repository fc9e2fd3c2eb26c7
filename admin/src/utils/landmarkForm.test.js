import { formatCoordinate, parseCoordinate } from './landmarkForm';

test.each([
  ['－１２．５', -12.5],
  [' 40 ', 40],
  ['', NaN],
  ['1e3', NaN],
])('parseCoordinate reads %j as %d', (text, expected) => {
  expect(parseCoordinate(text)).toBe(expected);
});

test.each([
  [90, '12'],
  [1, '12.3'],
  [0.02, '12.346'],
])('a hall with tables of size %d rounds 12.3456 to %s', (tableSize, expected) => {
  expect(formatCoordinate(12.3456, tableSize)).toBe(expected);
});

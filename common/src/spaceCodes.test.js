import { formatSpaceCode } from './spaceCodes.js';

function createSpace(label) {
  const [, number, side = null] = label.match(/^(\d+)([a-z])?$/);
  return { hall: 'East', block: 'A', number: Number(number), side };
}

test.each([
  [['1a'], 'East A-01a'],
  [['12a', '12b'], 'East A-12ab'],
  [['19', '20'], 'East A-19〜20'],
  [['19a', '19b', '20a', '20b'], 'East A-19ab, A-20ab'],
  [['19b', '20a'], 'East A-19b, A-20a'],
  [['19', '20a'], 'East A-19, A-20a'],
  [['19', '19a'], 'East A-19, A-19a'],
  [['3', '7'], 'East A-03, A-07'],
])('formats %j as %s', (labels, expected) => {
  expect(formatSpaceCode(labels.map(createSpace))).toBe(expected);
});

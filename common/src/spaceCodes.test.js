import { formatSpaceCode } from './spaceCodes.js';

function createSpace(label) {
  const [, number, side = null] = label.match(/^(\d+)([a-z])?$/);
  return { hall: 'East', block: 'A', number: Number(number), side };
}

test.each([
  [['1a'], 'East A-01a'],
  [['12a', '12b'], 'East A-12ab'],
  [['19', '20'], 'East A-19〜20'],
  [['19a', '19b', '20a', '20b'], 'East A-19〜20'],
  [['19b', '20a'], 'East A-19b〜20a'],
  [['1a', '1b', '1c', '2a', '2b'], 'East A-01a〜02b'],
  [['19', '20a'], 'East A-19〜20a'],
  [['1a', '2a'], 'East A-01a, A-02a'],
  [['1b', '2b'], 'East A-01b, A-02b'],
  [['3', '7'], 'East A-03, A-07'],
])('formats %j as %s', (labels, expected) => {
  expect(formatSpaceCode(labels.map(createSpace))).toBe(expected);
});

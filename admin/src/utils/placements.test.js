import { createPlacementSearch, findSpacesToAssign, indexPlacementsBySpaceId } from './placements';

const TABLE = { side: null, x: 0, y: 0, w: 180, h: 130, rotation: 0 };
const HALL_SPACES = [
  { id: 1, block: 'A', number: 1, side: 'a' },
  { id: 2, block: 'A', number: 1, side: 'b' },
  { id: 3, block: 'A', number: 2, side: 'a' },
  { id: 4, block: 'A', number: 2, side: 'b' },
  { ...TABLE, id: 5, block: 'B', number: 1 },
  { ...TABLE, id: 6, block: 'B', number: 2, x: 180 },
  { ...TABLE, id: 7, block: 'B', number: 9, x: 360 },
  { ...TABLE, id: 8, block: 'B', number: 10, x: 840 },
  { ...TABLE, id: 9, block: 'B', number: 11, x: 840, y: 130 },
  { ...TABLE, id: 10, block: 'C', number: 1, y: 1000, rotation: 90 },
  { ...TABLE, id: 11, block: 'C', number: 2, y: 1180, rotation: 90 },
];
const SINGLE = { spaceType: 'single', spaceIds: [] };
const DOUBLE = { spaceType: 'double', spaceIds: [] };

function findSpaceIds(placement, clickedId, otherPlacements = []) {
  const index = indexPlacementsBySpaceId([placement, ...otherPlacements]);
  return findSpacesToAssign(placement, HALL_SPACES[clickedId - 1], HALL_SPACES, index)?.map(({ id }) => id);
}

describe('findSpacesToAssign', () => {
  test('a single space is the clicked side', () => {
    expect(findSpaceIds(SINGLE, 2)).toEqual([2]);
  });

  test('a double space is the whole clicked table', () => {
    expect(findSpaceIds(DOUBLE, 2)).toEqual([1, 2]);
  });

  test('a double space takes two tables that have no sides', () => {
    expect(findSpaceIds(DOUBLE, 5)).toEqual([5, 6]);
  });

  test('a double space does not span a gap in the numbers', () => {
    expect(findSpaceIds(DOUBLE, 6)).toBeUndefined();
  });

  test('a double space takes two rotated tables of one row', () => {
    expect(findSpaceIds(DOUBLE, 10)).toEqual([10, 11]);
  });

  test('a double space does not span an aisle', () => {
    expect(findSpaceIds(DOUBLE, 7)).toBeUndefined();
  });

  test('a double space does not take two tables that stand back to back', () => {
    expect(findSpaceIds(DOUBLE, 8)).toBeUndefined();
  });

  test('a double space does not share a table', () => {
    expect(findSpaceIds(DOUBLE, 2, [{ spaceIds: [1] }])).toBeUndefined();
  });

  test('an imported circle keeps its number of spaces when it moves', () => {
    expect(findSpaceIds({ spaceType: null, spaceIds: [1, 2] }, 3)).toEqual([3, 4]);
  });
});

describe('createPlacementSearch', () => {
  const searchPlacements = createPlacementSearch(
    [
      {
        circleName: '星屑ランプ',
        circleNameKana: 'ほしくずらんぷ',
        genre: 'Manga',
        spaceCode: 'East A-01ab',
        spaceIds: [1, 2],
      },
      {
        circleName: '山と珈琲',
        circleNameKana: 'やまとこーひー',
        genre: 'Travel',
        spaceCode: null,
        spaceIds: [],
      },
    ],
    [
      { id: 1, code: 'East A-01a' },
      { id: 2, code: 'East A-01b' },
    ],
  );

  test.each([
    ['ﾎｼｸｽﾞ', ['星屑ランプ']],
    ['travel', ['山と珈琲']],
    ['Ａ－０１', ['星屑ランプ']],
    ['a1a', ['星屑ランプ']],
    ['A-01ab', ['星屑ランプ']],
    ['A-01b', ['星屑ランプ']],
    ['Ａー１', ['星屑ランプ']],
    ['珈琲やま', []],
    ['null', []],
  ])('%s finds %j', (query, expectedNames) => {
    expect(searchPlacements(query).map(({ circleName }) => circleName)).toEqual(expectedNames);
  });
});

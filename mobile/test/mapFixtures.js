import { COLOR_LABELS } from '@meguri/common/colors';
import { getCenter } from '@meguri/common/geometry';
import { formatSpaceCode } from '@meguri/common/spaceCodes';
import fc from 'fast-check';

const BLOCK_NAMES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZアイウエオカキクケコサシスセソ'];
const SPACE_WIDTH = 10;
const SPACE_HEIGHT = 4;
const CROSS_AISLE_WIDTH = 14;

/** Like the largest real hall, East 1-3 at Comiket: about 4,800 spaces, and aisles narrower than a table. */
export const LARGEST_HALL = { blockCount: 38, islandsPerBlock: 4, tablesPerColumn: 8, aisleWidth: 3 };

/** Lists the top left corners of one block's spaces: down the left column, then down the right one. */
function listSpaceOrigins(blockX, islandsPerBlock, tablesPerColumn) {
  const rowsPerIsland = tablesPerColumn * 2;
  return [blockX, blockX + SPACE_WIDTH].flatMap((x) =>
    Array.from({ length: islandsPerBlock * rowsPerIsland }, (_, rowIndex) => ({
      x,
      y: rowIndex * SPACE_HEIGHT + Math.floor(rowIndex / rowsPerIsland) * CROSS_AISLE_WIDTH,
    })),
  );
}

/** Generates a hall of two-column islands whose tables have sides a and b, with an entrance below them. */
export function generateIslandHall({
  blockCount = 2,
  islandsPerBlock = 2,
  tablesPerColumn = 3,
  aisleWidth = 14,
} = {}) {
  const hall = 'East';
  const spaces = BLOCK_NAMES.slice(0, blockCount)
    .flatMap((block, blockIndex) =>
      listSpaceOrigins(blockIndex * (SPACE_WIDTH * 2 + aisleWidth), islandsPerBlock, tablesPerColumn).map(
        (origin, index) => ({
          hall,
          block,
          number: Math.floor(index / 2) + 1,
          side: 'ab'[index % 2],
          ...origin,
        }),
      ),
    )
    .map((space, index) => ({
      ...space,
      id: index + 1,
      day: null,
      code: formatSpaceCode([space]),
      w: SPACE_WIDTH,
      h: SPACE_HEIGHT,
      rotation: 0,
    }));
  const entrance = { id: 1, hall, kind: 'entrance', label: 'Entrance', x: 12, w: 30, h: 6 };
  return { spaces, landmarks: [{ ...entrance, y: spaces.at(-1).y + CROSS_AISLE_WIDTH * 2 }] };
}

/** Returns `count` distinct spaces in a seeded random order. */
export function pickSpaces({ spaces }, count) {
  return fc.sample(fc.shuffledSubarray(spaces, { minLength: count, maxLength: count }), {
    seed: 1,
    numRuns: 1,
  })[0];
}

/** Returns the `content` of `buildScene` with a check on each of `checkedSpaces`, and straight legs between them. */
export function createSceneContent(checkedSpaces = []) {
  return {
    checkMarks: checkedSpaces.map((space, index) => ({
      colorLabel: COLOR_LABELS[index % COLOR_LABELS.length],
      isDimmed: index % 7 === 6,
      spaces: [space],
      outlines: [space],
      bounds: { minX: space.x, minY: space.y, maxX: space.x + space.w, maxY: space.y + space.h },
    })),
    routeSteps: checkedSpaces.map((space, index) => ({
      stopNumber: index + 1,
      colorLabel: 'red',
      point: getCenter(space),
      leg: {
        points: [getCenter(checkedSpaces.at(index - 1)), getCenter(space)],
        isReachable: index % 3 !== 2,
      },
      nextHall: null,
    })),
    selectedSpaceIds: [],
    blockedSpaceIds: [],
    findEntry: () => undefined,
  };
}

// Floor plans as rows of layout.csv and landmarks.csv. A table is two spaces, sides a and b.
const TABLE_DEPTH = 20;
const SPACE_LENGTH = 12;
const TABLE_LENGTH = 2 * SPACE_LENGTH;
const ISLAND_PITCH = 70;
const CROSS_AISLE_WIDTH = 40;
const FIRST_ISLAND = { x: 56, y: 64 };

/** Numbers run up the right column and down the left one. A cross aisle divides the island in half. */
function createIsland({ hall, block, x, y, rowCount }) {
  const spaceCount = rowCount * 2;
  return Array.from({ length: spaceCount * 2 }, (_, index) => {
    const isRightColumn = index < spaceCount;
    const indexFromTop = isRightColumn ? spaceCount - 1 - index : index - spaceCount;
    return {
      hall,
      block,
      number: Math.floor(index / 2) + 1,
      side: index % 2 === 0 ? 'a' : 'b',
      x: isRightColumn ? x + TABLE_DEPTH : x,
      y: y + indexFromTop * SPACE_LENGTH + (indexFromTop >= rowCount ? CROSS_AISLE_WIDTH : 0),
      w: TABLE_DEPTH,
      h: SPACE_LENGTH,
      rotation: 0,
    };
  });
}

/** Each table is `{x, y, rotation}` of its center. Without rotation, side a is below side b. */
function createWallSpaces({ hall, block, tables }) {
  return tables.flatMap(({ x, y, rotation }, index) =>
    ['a', 'b'].map((side) => {
      const offset = side === 'a' ? SPACE_LENGTH / 2 : -SPACE_LENGTH / 2;
      const radians = (rotation * Math.PI) / 180;
      const left = x - offset * Math.sin(radians) - TABLE_DEPTH / 2;
      const top = y + offset * Math.cos(radians) - SPACE_LENGTH / 2;
      return {
        hall,
        block,
        number: index + 1,
        side,
        x: Number(left.toFixed(3)),
        y: Number(top.toFixed(3)),
        w: TABLE_DEPTH,
        h: SPACE_LENGTH,
        rotation,
      };
    }),
  );
}

/** Lists wall tables clockwise: up the left wall, along the top and down the right, with one across each corner. */
function listWallTables(width, islandLength) {
  const inset = TABLE_DEPTH / 2;
  const sideWallYs = [0.12, 0.32, 0.68].map(
    (fraction) => FIRST_ISLAND.y + Math.round(islandLength * fraction),
  );
  return [
    ...sideWallYs.map((y) => ({ x: inset, y, rotation: 0 })).reverse(),
    { x: 24, y: 24, rotation: 45 },
    ...[0.26, 0.42, 0.58, 0.74].map((fraction) => ({
      x: Math.round(width * fraction),
      y: inset,
      rotation: 90,
    })),
    { x: width - 24, y: 24, rotation: 135 },
    ...sideWallYs.map((y) => ({ x: width - inset, y, rotation: 180 })),
  ];
}

/** Lays out one hall with an island for each of `blocks`, and wall tables if `wallBlock` is given. */
export function createHall({ hall, blocks, wallBlock, rowCount }) {
  const islandLength = rowCount * TABLE_LENGTH + CROSS_AISLE_WIDTH;
  const width = 2 * FIRST_ISLAND.x + (blocks.length - 1) * ISLAND_PITCH + 2 * TABLE_DEPTH;
  const frontY = FIRST_ISLAND.y + islandLength + 44;
  const facilityWidth = Math.round(width * 0.32);
  const islandSpaces = blocks.flatMap((block, index) =>
    createIsland({ hall, block, rowCount, x: FIRST_ISLAND.x + index * ISLAND_PITCH, y: FIRST_ISLAND.y }),
  );
  const wallSpaces = wallBlock
    ? createWallSpaces({ hall, block: wallBlock, tables: listWallTables(width, islandLength) })
    : [];
  return {
    layout: [...islandSpaces, ...wallSpaces],
    landmarks: [
      { hall, kind: 'entrance', label: '入場口', x: width / 2 - 40, y: frontY, w: 80, h: 28 },
      { hall, kind: 'desk', label: '総合案内', x: 0, y: frontY, w: facilityWidth, h: 28 },
      {
        hall,
        kind: 'restroom',
        label: 'お手洗い',
        x: width - facilityWidth,
        y: frontY,
        w: facilityWidth,
        h: 28,
      },
      { hall, kind: 'obstacle', label: '', x: 2, y: frontY - 76, w: 16, h: 16 },
      { hall, kind: 'obstacle', label: '', x: width - 18, y: frontY - 76, w: 16, h: 16 },
    ],
  };
}

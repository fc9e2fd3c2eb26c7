import { getCenter, ORIGIN, rotatePoint } from '@meguri/common/geometry';
import fc from 'fast-check';

const TABLE_SIZE = 10;

function createTables({ x, y, count, block = 'A' }, stepX, stepY) {
  return Array.from({ length: count }, (_, index) => ({
    block,
    x: x + index * stepX,
    y: y + index * stepY,
    w: TABLE_SIZE,
    h: TABLE_SIZE,
    rotation: 0,
  }));
}

/** Creates `count` tables of 10 by 10 units from `x, y` downward. */
export function createColumn(options) {
  return createTables(options, 0, TABLE_SIZE);
}

/** Creates `count` tables of 10 by 10 units from `x, y` to the right, `gap` apart. */
export function createRow({ gap = 0, ...options }) {
  return createTables(options, TABLE_SIZE + gap, 0);
}

/** Creates two columns back to back, the left one first. */
export function createIsland({ x, y, count = 4, interiorWidth = 0, block = `island at ${x}` }) {
  return [
    ...createColumn({ x, y, count, block }),
    ...createColumn({ x: x + TABLE_SIZE + interiorWidth, y, count, block }),
  ];
}

/** Creates an entrance whose center is `x, y`. */
export function createEntrance(x, y) {
  return { kind: 'entrance', x: x - 5, y: y - 2, w: 10, h: 4 };
}

/** Numbers `tables` from 1. */
export function createLayout(tables, landmarks = []) {
  return { spaces: tables.map((table, index) => ({ id: index + 1, ...table })), landmarks };
}

/** Two islands around an aisle at x = 25, with the entrance below it. Columns hold spaces 1-4, 5-8, 9-12 and 13-16. */
export function createTwoIslandLayout(landmarks = [createEntrance(25, 60)]) {
  return createLayout([...createIsland({ x: 0, y: 0 }), ...createIsland({ x: 30, y: 0 })], landmarks);
}

/** Creates one stop per space. Its participation ID is the space ID plus `idOffset`. */
export function createStops(spaceIds, idOffset = 0) {
  return spaceIds.map((spaceId) => ({ participationId: spaceId + idOffset, spaceIds: [spaceId] }));
}

export function rotateTables(tables, pivot, rotation) {
  return tables.map((table) => {
    const center = rotatePoint(getCenter(table), pivot, rotation);
    return { ...table, x: center.x - table.w / 2, y: center.y - table.h / 2, rotation };
  });
}

function scaleRectangles(rectangles, scale) {
  return rectangles.map(({ x, y, w, h, ...rest }) => ({
    ...rest,
    x: x * scale,
    y: y * scale,
    w: w * scale,
    h: h * scale,
  }));
}

function createRegularHall({ blocks, crossAisleWidth, interiorWidth, wallRotation, hallRotation, scale }) {
  const tables = [];
  let x = 0;
  for (const { aisleWidth, tableCounts } of blocks) {
    for (const [index, count] of tableCounts.entries()) {
      tables.push(...createIsland({ x, y: index * (60 + crossAisleWidth), count, interiorWidth }));
    }
    x += 2 * TABLE_SIZE + interiorWidth + Math.max(aisleWidth, interiorWidth + 1);
  }
  const wallStart = { x: x + 30, y: 0 };
  tables.push(...createRow({ x: 0, y: -TABLE_SIZE - crossAisleWidth, count: 4, block: 'wall' }));
  tables.push(...rotateTables(createRow({ ...wallStart, count: 4, block: 'wall' }), wallStart, wallRotation));

  const entrance = rotatePoint({ x: -30, y: 30 }, ORIGIN, hallRotation);
  return createLayout(
    scaleRectangles(rotateTables(tables, ORIGIN, hallRotation), scale),
    scaleRectangles([createEntrance(entrance.x, entrance.y)], scale),
  );
}

/** Halls of islands and wall rows, at any scale and angle, in which every space can be reached. */
export const regularHallArbitrary = fc
  .record({
    blocks: fc.array(
      fc.record({
        aisleWidth: fc.integer({ min: 3, max: 40 }),
        tableCounts: fc.array(fc.integer({ min: 3, max: 6 }), { minLength: 1, maxLength: 3 }),
      }),
      { minLength: 1, maxLength: 5 },
    ),
    crossAisleWidth: fc.integer({ min: 3, max: 40 }),
    interiorWidth: fc.constantFrom(0, 4, 15),
    wallRotation: fc.integer({ min: -90, max: 90 }),
    hallRotation: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 359 })),
    scale: fc.constantFrom(0.001, 0.37, 1, 900),
  })
  .map(createRegularHall);

const coordinateArbitrary = fc.integer({ min: 0, max: 150 });
const sizeArbitrary = fc.integer({ min: 2, max: 40 });
const rectangleFields = {
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  w: sizeArbitrary,
  h: sizeArbitrary,
};

/** Halls of arbitrary rectangles, which may touch, overlap and enclose each other. */
export const irregularHallArbitrary = fc
  .tuple(
    fc.array(fc.record({ ...rectangleFields, rotation: fc.constantFrom(0, 0, 0, 30, 45, 90, -58) }), {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    }),
    fc.array(fc.record({ ...rectangleFields, kind: fc.constantFrom('entrance', 'obstacle', 'desk') }), {
      maxLength: 4,
    }),
  )
  .map(([tables, landmarks]) => createLayout(tables, landmarks));

import { getHallPlan } from './hallPlan.js';
import { layOutBlockLabels } from './labels.js';

function createSpace(block, number, x, y, overrides) {
  return {
    id: `${block}${number}${overrides?.side}`,
    block,
    number,
    x,
    y,
    w: 10,
    h: 10,
    rotation: 0,
    ...overrides,
  };
}

/** Two columns of four tables, 20 wide and 40 high. */
function createIsland(block, firstNumber, x, y) {
  return Array.from({ length: 8 }, (_, index) =>
    createSpace(block, firstNumber + index, x + (index % 2) * 10, y + Math.floor(index / 2) * 10),
  );
}

function createPlan(spaces) {
  return getHallPlan({ spaces, landmarks: [] });
}

describe('getHallPlan', () => {
  it('joins sides a and b into one table', () => {
    const plan = createPlan([
      createSpace('A', 1, 0, 0, { side: 'a' }),
      createSpace('A', 1, 0, 10, { side: 'b' }),
    ]);

    expect(plan.tables).toMatchObject([{ block: 'A', number: 1, x: 0, y: 0, w: 10, h: 20 }]);
  });

  it('keeps sides apart when an aisle separates them', () => {
    const plan = createPlan([
      createSpace('A', 1, 0, 0, { side: 'a' }),
      createSpace('A', 1, 0, 30, { side: 'b' }),
    ]);

    expect(plan.tables).toHaveLength(2);
  });

  it('keeps the tables of blocks that differ only in script apart', () => {
    const plan = createPlan([createSpace('あ', 2, 0, 0), createSpace('ア', 2, 10, 0)]);

    expect(plan.tables.map((table) => table.block)).toEqual(['あ', 'ア']);
  });

  it('merges touching tables into one island per side of a cross aisle', () => {
    const plan = createPlan([...createIsland('A', 1, 0, 0), ...createIsland('A', 9, 0, 60)]);

    expect(plan.islands).toMatchObject([
      { x: 0, y: 0, w: 20, h: 40 },
      { x: 0, y: 60, w: 20, h: 40 },
    ]);
  });

  it('gives a diagonal wall one rotated island', () => {
    const step = 10 / Math.SQRT2;
    const wall = [0, 1, 2].map((index) =>
      createSpace('A', index + 1, index * step, index * step, { rotation: 45 }),
    );

    expect(createPlan(wall).islands).toMatchObject([
      { rotation: 45, w: expect.closeTo(30), h: expect.closeTo(10) },
    ]);
  });

  it('does not cover the floor inside an L-shaped row', () => {
    const plan = createPlan([
      createSpace('A', 1, 0, 0),
      createSpace('A', 2, 10, 0),
      createSpace('A', 3, 0, 10),
    ]);

    expect(plan.findIslands({ minX: 14, minY: 14, maxX: 16, maxY: 16 })).toEqual([]);
  });
});

describe('layOutBlockLabels', () => {
  function layOutLabels(spaces, scale = 1) {
    const canvasBounds = { minX: -100, minY: -100, maxX: 500, maxY: 500 };
    return layOutBlockLabels(createPlan(spaces), {
      camera: { x: 0, y: 0, scale },
      canvasBounds,
      fontSize: 12,
    });
  }

  it('puts the label in the cross aisle between two islands', () => {
    const labels = layOutLabels([...createIsland('A', 1, 0, 0), ...createIsland('A', 9, 0, 60)]);

    expect(labels).toMatchObject([{ text: 'A', x: 10, y: 50 }]);
  });

  it('moves the label to the end of the block when the cross aisle is too narrow for it', () => {
    const labels = layOutLabels([...createIsland('A', 1, 0, 0), ...createIsland('A', 9, 0, 60)], 0.5);

    expect(labels).toMatchObject([{ text: 'A', x: 5, y: -9 }]);
  });

  it('alternates between both ends when neighboring labels would overlap', () => {
    const labels = layOutLabels([...createIsland('A', 1, 0, 0), ...createIsland('B', 1, 30, 0)], 0.25);

    expect(labels).toMatchObject([
      { text: 'A', y: -9 },
      { text: 'B', y: 19 },
    ]);
  });

  it('repeats the label beside the middle of a long island', () => {
    const longIsland = [0, 1, 2, 3].flatMap((index) => createIsland('A', index * 8 + 1, 0, index * 40));

    expect(layOutLabels(longIsland, 3).at(-1)).toMatchObject({ text: 'A', x: -9, y: 240 });
  });

  it('puts the label of a wall block behind its tables', () => {
    const wall = [0, 1, 2, 3].map((index) => createSpace('W', index + 1, 0, index * 10));

    const labels = layOutLabels([...createIsland('A', 1, 50, 0), ...wall]);

    expect(labels.find((label) => label.text === 'W')).toMatchObject({ x: -9, y: 20 });
  });
});

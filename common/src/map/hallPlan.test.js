import { createIsland, createPlan, createSpace } from '../../test/hallFixtures.js';

describe('getHallPlan', () => {
  test('joins sides a and b into one table', () => {
    const plan = createPlan([
      createSpace('A', 1, 0, 0, { side: 'a' }),
      createSpace('A', 1, 0, 10, { side: 'b' }),
    ]);

    expect(plan.tables).toMatchObject([{ block: 'A', number: 1, x: 0, y: 0, w: 10, h: 20 }]);
  });

  test('keeps sides apart when an aisle separates them', () => {
    const plan = createPlan([
      createSpace('A', 1, 0, 0, { side: 'a' }),
      createSpace('A', 1, 0, 30, { side: 'b' }),
    ]);

    expect(plan.tables).toHaveLength(2);
  });

  test('keeps the tables of blocks that differ only in script apart', () => {
    const plan = createPlan([createSpace('あ', 2, 0, 0), createSpace('ア', 2, 10, 0)]);

    expect(plan.tables.map((table) => table.block)).toEqual(['あ', 'ア']);
  });

  test('merges touching tables into one island per side of a cross aisle', () => {
    const plan = createPlan([...createIsland('A', 1, 0, 0), ...createIsland('A', 9, 0, 60)]);

    expect(plan.islands).toMatchObject([
      { x: 0, y: 0, w: 20, h: 40 },
      { x: 0, y: 60, w: 20, h: 40 },
    ]);
  });

  test('gives a diagonal wall one rotated island', () => {
    const step = 10 / Math.SQRT2;
    const wall = [0, 1, 2].map((index) =>
      createSpace('A', index + 1, index * step, index * step, { rotation: 45 }),
    );

    expect(createPlan(wall).islands).toMatchObject([
      { rotation: 45, w: expect.closeTo(30), h: expect.closeTo(10) },
    ]);
  });

  test('does not cover the floor inside an L-shaped row', () => {
    const plan = createPlan([
      createSpace('A', 1, 0, 0),
      createSpace('A', 2, 10, 0),
      createSpace('A', 3, 0, 10),
    ]);

    expect(plan.findIslands({ minX: 14, minY: 14, maxX: 16, maxY: 16 })).toEqual([]);
  });
});

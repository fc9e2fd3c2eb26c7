import {
  createColumn,
  createEntrance,
  createIsland,
  createLayout,
  createRow,
  createTwoIslandLayout,
  rotateTables,
} from '../../../test/routingLayouts';
import { getHallRouter } from './hallRouter';

function formatPoints({ points }) {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function createRouter(tables, landmarks) {
  return getHallRouter(createLayout(tables, landmarks));
}

describe('getHallRouter', () => {
  test('builds one router per layout object', () => {
    const layout = createTwoIslandLayout();

    expect(getHallRouter(layout)).toBe(getHallRouter(layout));
  });

  test('accepts a hall without spaces', () => {
    expect(createRouter([]).findLeg(null, [1])).toEqual({ points: [], length: 0, isReachable: false });
  });
});

describe('getAccessPoint', () => {
  test('is in the middle of the aisle in front of the space', () => {
    expect(getHallRouter(createTwoIslandLayout()).getAccessPoint([6])).toEqual({ x: 25, y: 15 });
  });

  test('is beside the last space of a row, not beyond its end', () => {
    expect(getHallRouter(createTwoIslandLayout()).getAccessPoint([4])).toEqual({ x: -7.5, y: 35 });
  });

  test('is between the two spaces of a double space', () => {
    expect(getHallRouter(createTwoIslandLayout()).getAccessPoint([6, 7])).toEqual({ x: 25, y: 20 });
  });

  test('is inside the hall for a wall table', () => {
    const router = createRouter([...createRow({ x: 0, y: 0, count: 3 }), ...createIsland({ x: 0, y: 30 })]);

    expect(router.getAccessPoint([2])).toEqual({ x: 15, y: 20 });
  });

  test('is not in the gap between wall tables that stand apart', () => {
    const router = createRouter([
      ...createRow({ x: 0, y: 0, count: 12, gap: 4 }),
      ...createIsland({ x: 10, y: 30 }),
    ]);

    expect(router.getAccessPoint([2])).toEqual({ x: 19, y: 20 });
  });

  test('is perpendicular to a rotated wall table', () => {
    const wall = rotateTables(createRow({ x: 85, y: -5, count: 3 }), { x: 100, y: 0 }, 30);
    const router = createRouter([...wall, ...createIsland({ x: 0, y: 60 })]);

    expect(router.getAccessPoint([2])).toEqual({ x: expect.closeTo(93.75), y: expect.closeTo(10.825) });
  });

  test('is in front of a table that extends beyond the row behind it', () => {
    const router = createRouter([
      ...createColumn({ x: 0, y: 0, count: 5 }),
      ...createColumn({ x: 10, y: 0, count: 4 }),
      ...createIsland({ x: 30, y: 0 }),
    ]);

    expect(router.getAccessPoint([5])).toEqual({ x: -7.5, y: 45 });
  });

  test('is outside an island whose interior is wider than the aisle', () => {
    const router = createRouter([0, 45].flatMap((x) => createIsland({ x, y: 0, interiorWidth: 15 })));

    expect(router.getAccessPoint([6])).toEqual({ x: 40, y: 15 });
  });

  test('is null for a space of another hall', () => {
    expect(getHallRouter(createTwoIslandLayout()).getAccessPoint([99])).toBeNull();
  });
});

describe('findLeg', () => {
  test('is a straight line within one aisle', () => {
    expect(getHallRouter(createTwoIslandLayout()).findLeg([5], [12])).toEqual({
      points: [
        { x: 25, y: 5 },
        { x: 25, y: 35 },
      ],
      length: 30,
      isReachable: true,
    });
  });

  test('goes around the nearer end of an island', () => {
    const leg = getHallRouter(createTwoIslandLayout()).findLeg([1], [6]);

    expect(formatPoints(leg)).toBe('-7.5,5 -7.5,-7.5 25,-7.5 25,15');
  });

  test('starts at the entrance without a previous stop', () => {
    expect(formatPoints(getHallRouter(createTwoIslandLayout()).findLeg(null, [6]))).toBe('25,60 25,15');
  });

  test('starts at the stop itself in a hall without an entrance', () => {
    const leg = getHallRouter(createTwoIslandLayout([])).findLeg(null, [6]);

    expect(leg).toEqual({ points: [{ x: 25, y: 15 }], length: 0, isReachable: true });
  });

  test('does not pass through the interior of an island', () => {
    const tables = [
      ...createRow({ x: 0, y: -30, count: 3 }),
      ...createIsland({ x: 0, y: 0, interiorWidth: 14 }),
    ];

    const leg = createRouter(tables, [createEntrance(15, 47.5)]).findLeg(null, [2]);

    expect(formatPoints(leg)).toBe('15,47.5 -7.5,47.5 -7.5,-10 15,-10');
  });

  test('goes around an obstacle that closes the aisle', () => {
    const layout = createTwoIslandLayout([{ kind: 'obstacle', x: 20, y: 15, w: 10, h: 10 }]);

    expect(getHallRouter(layout).findLeg([5], [8])).toMatchObject({ length: 145, isReachable: true });
  });

  test('goes around the middle of a U-shaped hall, not behind it', () => {
    const tables = [0, 100].flatMap((x) => createIsland({ x, y: 0, count: 10 }));
    const router = createRouter(tables, [{ kind: 'obstacle', x: 30, y: 20, w: 60, h: 80 }]);

    expect(formatPoints(router.findLeg([20], [30]))).toBe('25,95 25,12.5 95,12.5 95,95');
  });

  test('is an unreachable straight line to an enclosed space', () => {
    const tables = [0, 10, 20].flatMap((y) => createRow({ x: 0, y, count: 3 }));

    expect(createRouter(tables, [createEntrance(15, 60)]).findLeg(null, [5])).toEqual({
      points: [
        { x: 15, y: 60 },
        { x: 15, y: 15 },
      ],
      length: 45,
      isReachable: false,
    });
  });

  test('is unreachable in a hall that exceeds the lane limit', () => {
    const tables = createRow({ x: 0, y: 0, count: 1100, gap: 10 });

    expect(createRouter(tables).findLeg([1], [3])).toMatchObject({ length: 40, isReachable: false });
  });

  test('is unreachable across an obstacle that divides the hall', () => {
    const tables = [0, 60].flatMap((x) => createIsland({ x, y: 0 }));
    const router = createRouter(tables, [{ kind: 'obstacle', x: 35, y: -20, w: 10, h: 80 }]);

    expect(router.findLeg([6], [10]).isReachable).toBe(false);
  });
});

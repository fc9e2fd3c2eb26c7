import { getHallPlan } from '../src/map/hallPlan.js';

export function createSpace(block, number, x, y, overrides) {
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
export function createIsland(block, firstNumber, x, y) {
  return Array.from({ length: 8 }, (_, index) =>
    createSpace(block, firstNumber + index, x + (index % 2) * 10, y + Math.floor(index / 2) * 10),
  );
}

export function createPlan(spaces) {
  return getHallPlan({ spaces, landmarks: [] });
}

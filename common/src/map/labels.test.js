import { createIsland, createPlan, createSpace } from '../../test/hallFixtures.js';
import { layOutBlockLabels } from './labels.js';

describe('layOutBlockLabels', () => {
  function layOutLabels(spaces, scale = 1) {
    const canvasBounds = { minX: -100, minY: -100, maxX: 500, maxY: 500 };
    return layOutBlockLabels(createPlan(spaces), {
      camera: { x: 0, y: 0, scale },
      canvasBounds,
      fontSize: 12,
    });
  }

  test('puts the label in the cross aisle between two islands', () => {
    const labels = layOutLabels([...createIsland('A', 1, 0, 0), ...createIsland('A', 9, 0, 60)]);

    expect(labels).toMatchObject([{ text: 'A', x: 10, y: 50 }]);
  });

  test('moves the label to the end of the block when the cross aisle is too narrow for it', () => {
    const labels = layOutLabels([...createIsland('A', 1, 0, 0), ...createIsland('A', 9, 0, 60)], 0.5);

    expect(labels).toMatchObject([{ text: 'A', x: 5, y: -9 }]);
  });

  test('alternates between both ends when neighboring labels would overlap', () => {
    const labels = layOutLabels([...createIsland('A', 1, 0, 0), ...createIsland('B', 1, 30, 0)], 0.25);

    expect(labels).toMatchObject([
      { text: 'A', y: -9 },
      { text: 'B', y: 19 },
    ]);
  });

  test('repeats the label beside the middle of a long island', () => {
    const longIsland = [0, 1, 2, 3].flatMap((index) => createIsland('A', index * 8 + 1, 0, index * 40));

    expect(layOutLabels(longIsland, 3).at(-1)).toMatchObject({ text: 'A', x: -9, y: 240 });
  });

  test('puts the label of a wall block behind its tables', () => {
    const wall = [0, 1, 2, 3].map((index) => createSpace('W', index + 1, 0, index * 10));

    const labels = layOutLabels([...createIsland('A', 1, 50, 0), ...wall]);

    expect(labels.find((label) => label.text === 'W')).toMatchObject({ x: -9, y: 20 });
  });
});

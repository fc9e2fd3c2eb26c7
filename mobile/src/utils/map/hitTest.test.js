import { getHallPlan } from '@meguri/common/map/hallPlan';
import { createSceneContent, generateIslandHall } from '../../../test/mapFixtures';
import { findTappedSpace } from './hitTest';

const hallLayout = generateIslandHall();
const plan = getHallPlan(hallLayout);
const camera = { x: 0, y: 0, scale: 4 };

describe('findTappedSpace', () => {
  test('distinguishes the two sides of a table', () => {
    expect(findTappedSpace(plan, camera, { x: 20, y: 17 }, []).code).toBe('East A-01b');
  });

  test('accepts a tap just beside a space', () => {
    expect(findTappedSpace(plan, camera, { x: -6, y: 8 }, []).code).toBe('East A-01a');
  });

  test('finds nothing in the middle of an aisle', () => {
    expect(findTappedSpace(plan, camera, { x: 108, y: 40 }, [])).toBeUndefined();
  });

  test('selects a rotated space inside the unrotated rectangle of its neighbor', () => {
    const wallSpace = { block: 'W', side: null, w: 6, h: 20, rotation: 90, x: 0 };
    const spaces = [
      { ...wallSpace, id: 1, number: 1, y: 0 },
      { ...wallSpace, id: 2, number: 2, y: 6 },
    ];

    expect(findTappedSpace(getHallPlan({ spaces, landmarks: [] }), camera, { x: 12, y: 60 }, []).id).toBe(2);
  });

  test('prefers a nearby check mark in the overview', () => {
    const { checkMarks } = createSceneContent([hallLayout.spaces[0]]);

    expect(findTappedSpace(plan, { x: 0, y: 0, scale: 1 }, { x: 15, y: 10 }, checkMarks).code).toBe(
      'East A-01a',
    );
  });
});

import { getCenter } from '@meguri/common/geometry';
import { hasOverlap } from '@meguri/common/map/bounds';
import { getHallPlan } from '@meguri/common/map/hallPlan';
import fc from 'fast-check';
import { createSceneContent, generateIslandHall, LARGEST_HALL, pickSpaces } from '../../../test/mapFixtures';
import { buildScene } from './scene';

const viewport = { width: 390, height: 760 };
const OVERVIEW_SCALE = 1;
const TABLE_SCALE = 4;
const SPACE_SCALE = 10;

describe('buildScene', () => {
  const hallLayout = generateIslandHall();
  const { spaces } = hallLayout;

  function buildHallScene(scale, content = createSceneContent()) {
    return buildScene(getHallPlan(hallLayout), { x: 0, y: 0, scale }, viewport, content);
  }

  test('draws whole islands in the overview', () => {
    expect(buildHallScene(OVERVIEW_SCALE).floorPlanPath.split('Z').sort()).toEqual([
      '',
      'M0 0H20V24H0',
      'M0 38H20V62H0',
      'M34 0H54V24H34',
      'M34 38H54V62H34',
    ]);
  });

  test('labels blocks and landmarks in the overview, but no tables', () => {
    expect(buildHallScene(OVERVIEW_SCALE)).toMatchObject({
      blockLabels: [{ text: 'A' }, { text: 'B' }],
      badges: [{ kind: 'entrance', text: 'Entrance' }],
      tableNumbers: [],
    });
  });

  test('marks a check with a disc of constant size where its space is too small to see', () => {
    const scene = buildHallScene(0.2, createSceneContent([spaces[0]]));

    expect(scene.checkLayers).toMatchObject([
      { colorLabel: 'red', path: 'M-3 0.4a4 4 0 1 1 8 0a4 4 0 1 1 -8 0Z' },
    ]);
  });

  test('numbers each table once at the table level', () => {
    expect(buildHallScene(TABLE_SCALE).tableNumbers).toHaveLength(24);
  });

  test('fills only the checked side of a table', () => {
    const scene = buildHallScene(TABLE_SCALE, createSceneContent([spaces[1]]));

    expect(scene.checkLayers).toMatchObject([{ colorLabel: 'red', path: 'M0 16H40V32H0Z' }]);
  });

  test('highlights only the selected side of a table', () => {
    const scene = buildHallScene(TABLE_SCALE, { ...createSceneContent(), selectedSpaceIds: [1] });

    expect(scene.selectionPath).toBe('M0 0H40V16H0Z');
  });

  test('gives a double space one tile at the space level', () => {
    const entry = { spaceIds: [1, 2] };
    const findEntry = (spaceId) => (entry.spaceIds.includes(spaceId) ? entry : undefined);

    const { tiles } = buildHallScene(SPACE_SCALE, { ...createSceneContent(), findEntry });

    expect(tiles.filter((tile) => tile.entry)).toMatchObject([{ code: 'A-01ab', w: 100, h: 80 }]);
  });

  test('draws the current leg last, above legs that fade with distance', () => {
    const content = createSceneContent(spaces.slice(0, 20));

    const solidLayers = buildHallScene(TABLE_SCALE, content).legLayers.filter((layer) => !layer.isDashed);

    expect(solidLayers.map((layer) => layer.tier)).toEqual(['distant', 'later', 'next', 'current']);
  });

  test('dashes the leg to an unreachable stop', () => {
    const content = createSceneContent([spaces[0], spaces[10], spaces[30]]);

    const dashedLayers = buildHallScene(TABLE_SCALE, content).legLayers.filter((layer) => layer.isDashed);

    expect(dashedLayers).toMatchObject([{ path: 'M20 224L156 160' }]);
  });

  test('keeps the earlier of two stop numbers that would overlap', () => {
    const scene = buildHallScene(OVERVIEW_SCALE, createSceneContent([spaces[0], spaces[1], spaces[47]]));

    expect(scene.stopMarkers.map((marker) => marker.text)).toEqual(['1', '3']);
  });

  test('names the next hall beside the last stop in this one', () => {
    const content = createSceneContent([spaces[0]]);
    content.routeSteps[0].nextHall = 'West';

    expect(buildHallScene(TABLE_SCALE, content).badges[0]).toMatchObject({
      kind: 'nextHall',
      stopNumber: 1,
      text: 'West',
    });
  });

  test("names the next hall when an earlier stop's marker replaces that of the last stop", () => {
    const content = createSceneContent([spaces[0], spaces[1]]);
    content.routeSteps[1].nextHall = 'West';

    expect(buildHallScene(OVERVIEW_SCALE, content)).toMatchObject({
      stopMarkers: [{ text: '1' }],
      badges: expect.arrayContaining([expect.objectContaining({ stopNumber: 2, text: 'West' })]),
    });
  });

  test('omits the next hall when the last stop is outside the canvas', () => {
    const [step] = createSceneContent([spaces[0]]).routeSteps;
    const routeSteps = [step, { ...step, point: { x: 2000, y: 300 }, stopNumber: 2, nextHall: 'West' }];

    const { badges } = buildHallScene(OVERVIEW_SCALE, { ...createSceneContent(), routeSteps });

    expect(badges.map((badge) => badge.kind)).not.toContain('nextHall');
  });

  test("moves the next hall's badge above its stop when a control covers the area below", () => {
    const content = createSceneContent([spaces[0]]);
    content.routeSteps[0].nextHall = 'West';
    content.cornerBounds = [{ minX: 0, minY: 30, maxX: 60, maxY: 130 }];

    expect(buildHallScene(TABLE_SCALE, content).badges[0].bounds).toMatchObject({ minY: -31.5, maxY: -9.5 });
  });

  test("moves the next hall's badge above its stop when the space below is checked", () => {
    const { routeSteps, ...content } = createSceneContent([spaces[0], spaces[2]]);
    content.routeSteps = [{ ...routeSteps[0], nextHall: 'West' }];

    expect(buildHallScene(TABLE_SCALE, content).badges[0].bounds).toMatchObject({ minY: -31.5, maxY: -9.5 });
  });

  test("moves the next hall's badge beside its stop when another marker adjoins the area below", () => {
    const [step] = createSceneContent([spaces[0]]).routeSteps;
    const routeSteps = [
      { ...step, point: { x: 195, y: 300 }, nextHall: 'West' },
      { ...step, point: { x: 195, y: 352 }, stopNumber: 3 },
    ];

    const { badges } = buildHallScene(OVERVIEW_SCALE, { ...createSceneContent(), routeSteps });

    expect(badges[0].bounds).toMatchObject({ minY: 289, maxY: 311 });
  });

  test("keeps the next hall's badge within the viewport's width when only an outer position is clear", () => {
    const [step] = createSceneContent([spaces[0]]).routeSteps;
    const routeSteps = [
      { ...step, point: { x: 370, y: 300 }, nextHall: 'West' },
      { ...step, point: { x: 345, y: 352 }, stopNumber: 3 },
      { ...step, point: { x: 345, y: 248 }, stopNumber: 4 },
      { ...step, point: { x: 262, y: 300 }, stopNumber: 5 },
    ];

    const { badges } = buildHallScene(OVERVIEW_SCALE, { ...createSceneContent(), routeSteps });

    expect(badges[0].bounds.maxX).toBeLessThanOrEqual(390);
  });

  test("shows only a landmark's icon when a control would cover its label", () => {
    const cornerBounds = [{ minX: 50, minY: 0, maxX: 110, maxY: 200 }];

    const { badges } = buildHallScene(OVERVIEW_SCALE, { ...createSceneContent(), cornerBounds });

    expect(badges).toMatchObject([{ kind: 'entrance', text: '' }]);
  });
});

describe('buildScene for the largest hall with 1,000 checks', () => {
  const hallLayout = generateIslandHall(LARGEST_HALL);
  const plan = getHallPlan(hallLayout);
  const content = createSceneContent(pickSpaces(hallLayout, 1000));

  function buildSceneAt(space, scale) {
    const { x, y } = getCenter(space);
    return buildScene(plan, { x: 195 - x * scale, y: 380 - y * scale, scale }, viewport, content);
  }

  test('never lets two labels overlap', () => {
    const zoomStep = fc.integer({ min: -8, max: 16 });
    const property = fc.property(fc.constantFrom(...hallLayout.spaces), zoomStep, (space, step) => {
      const scene = buildSceneAt(space, 1.2 ** step);
      const labels = [...scene.stopMarkers, ...scene.badges, ...scene.blockLabels, ...scene.tableNumbers];
      const overlapping = labels.filter((label) =>
        labels.some((other) => other !== label && hasOverlap(label.bounds, other.bounds)),
      );
      expect(overlapping).toEqual([]);
    });
    fc.assert(property, { seed: 2, numRuns: 60 });
  });

  test('lists the tiles in the viewport before those in the margin', () => {
    const { tiles } = buildSceneAt(hallLayout.spaces[2400], SPACE_SCALE);

    const visibilities = tiles.map(({ x, y, w, h }) => x + w > 0 && x < 390 && y + h > 0 && y < 760);

    expect(visibilities.lastIndexOf(true)).toBeLessThan(visibilities.indexOf(false));
  });

  test('draws only the tables near the viewport', () => {
    const { floorPlanPath } = buildSceneAt(hallLayout.spaces[2400], TABLE_SCALE);

    expect(floorPlanPath.match(/Z/g).length).toBeLessThan(plan.tables.length / 5);
  });
});

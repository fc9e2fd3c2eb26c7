import fc from 'fast-check';
import { createTestCatalog } from '../../test/catalogFixtures';
import {
  dropCheck,
  groupChecksByColor,
  moveCheckToTop,
  reorderSubset,
  sortChecksBySpace,
} from './checkOrder';

/** Letters serve as participation IDs. */
function createChecks(colorsById) {
  return Object.entries(colorsById).map(([participationId, colorLabel]) => ({ participationId, colorLabel }));
}

function dropInColorView(checks, fromIndex, toIndex) {
  const rows = groupChecksByColor(checks).flatMap((group) => group.checks);
  return dropCheck(checks, { rows, fromIndex, toIndex, isGroupedByColor: true });
}

test('color groups appear in the order of their first check', () => {
  const groups = groupChecksByColor(createChecks({ S: 'blue', P: 'red', T: 'blue' }));
  expect(groups.map((group) => group.colorLabel)).toEqual(['blue', 'red']);
});

test('a row dragged to the top becomes the first stop', () => {
  expect(dropInColorView(createChecks({ P: 'red', Q: 'red', S: 'blue' }), 2, 0)).toEqual(['S', 'P', 'Q']);
});

test('a row dragged down inside its group follows its new neighbor', () => {
  expect(dropInColorView(createChecks({ P: 'red', S: 'blue', Q: 'red' }), 0, 1)).toEqual(['S', 'Q', 'P']);
});

test('a row dragged up inside its group precedes its new neighbor', () => {
  expect(dropInColorView(createChecks({ P: 'red', S: 'blue', Q: 'red' }), 1, 0)).toEqual(['Q', 'P', 'S']);
});

test('a row dropped in another group goes before the row below it', () => {
  expect(dropInColorView(createChecks({ P: 'red', S: 'blue', T: 'blue' }), 0, 1)).toEqual(['S', 'P', 'T']);
});

test('a row dropped below every group goes last', () => {
  expect(dropInColorView(createChecks({ P: 'red', S: 'blue', Q: 'red' }), 0, 2)).toEqual(['S', 'Q', 'P']);
});

test('moving the first row up changes nothing', () => {
  expect(dropInColorView(createChecks({ P: 'red', Q: 'red' }), 0, -1)).toEqual(['P', 'Q']);
});

test('a drop in a filtered view keeps the hidden checks', () => {
  const checks = createChecks({ P: 'red', H: 'red', Q: 'red' });
  const rows = [checks[0], checks[2]];
  expect(dropCheck(checks, { rows, fromIndex: 1, toIndex: 0, isGroupedByColor: false })).toEqual([
    'Q',
    'P',
    'H',
  ]);
});

test('any drop keeps every check, and the order of those that did not move', () => {
  const colors = fc.array(fc.constantFrom('red', 'blue', 'green'), { minLength: 1 });
  const property = fc.property(colors, fc.nat(), fc.nat(), (colorLabels, from, to) => {
    const checks = colorLabels.map((colorLabel, participationId) => ({ participationId, colorLabel }));
    const fromIndex = from % checks.length;
    const movedId = groupChecksByColor(checks).flatMap((group) => group.checks)[fromIndex].participationId;
    const isUnmoved = (id) => id !== movedId;

    const participationIds = dropInColorView(checks, fromIndex, to % checks.length);

    expect(participationIds).toHaveLength(checks.length);
    expect(participationIds.filter(isUnmoved)).toEqual([...checks.keys()].filter(isUnmoved));
  });
  fc.assert(property, { seed: 1 });
});

test('"Move to top" keeps the order of the other checks', () => {
  expect(moveCheckToTop(createChecks({ P: 'red', Q: 'red', S: 'blue' }), 'Q')).toEqual(['Q', 'P', 'S']);
});

test('reordering a subset leaves the other checks at their indexes', () => {
  expect(reorderSubset(createChecks({ P: 'red', H: 'red', Q: 'red' }), ['Q', 'P'])).toEqual(['Q', 'H', 'P']);
});

test('sorting by space orders by day, then space, with withdrawn circles last', () => {
  const catalog = createTestCatalog([
    { day: 2, spaceCodes: ['East A-1'] },
    { day: 1, spaceCodes: ['East A-2'] },
    { day: 1, spaceCodes: ['East A-10'] },
  ]);
  const checks = [99, 1, 3, 2].map((participationId) => ({ participationId }));
  expect(sortChecksBySpace(checks, catalog)).toEqual([2, 3, 1, 99]);
});

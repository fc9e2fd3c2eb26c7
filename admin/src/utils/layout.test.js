import { applyLandmarkChange } from './layout';

const ENTRANCE = { id: 1, hall: 'East', kind: 'entrance', label: 'Main gate', x: 0, y: 0, w: 80, h: 20 };
const DESK = { id: 2, hall: 'East', kind: 'desk', label: 'Information', x: 100, y: 0, w: 80, h: 20 };

function listLabelsAfter(change) {
  return applyLandmarkChange([ENTRANCE, DESK], change).map(({ label }) => label);
}

test('a new landmark is appended', () => {
  expect(listLabelsAfter({ added: { ...DESK, label: 'Parcels' } })).toEqual([
    'Main gate',
    'Information',
    'Parcels',
  ]);
});

test('an edited landmark keeps its index', () => {
  expect(listLabelsAfter({ removed: ENTRANCE, added: { ...ENTRANCE, label: 'South gate' } })).toEqual([
    'South gate',
    'Information',
  ]);
});

test('a landmark is removed although its ID has changed', () => {
  expect(listLabelsAfter({ removed: { ...ENTRANCE, id: 9 } })).toEqual(['Information']);
});

test('removing a landmark that no longer exists changes nothing', () => {
  expect(listLabelsAfter({ removed: { ...DESK, x: 500 } })).toEqual(['Main gate', 'Information']);
});

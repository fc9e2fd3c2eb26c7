import { splitBlockLabels } from './hallPlanForm';

test('block labels split at Japanese and Latin separators', () => {
  expect(splitBlockLabels(' A, B、C，D　E,')).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('block labels keep their script and case', () => {
  expect(splitBlockLabels('A,a,あ,ア')).toEqual(['A', 'a', 'あ', 'ア']);
});

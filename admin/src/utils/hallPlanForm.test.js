import { splitBlockLabels } from './hallPlanForm';

test('block labels split at Japanese and Latin separators, and keep their script and case', () => {
  expect(splitBlockLabels(' A, a、あ，ア　B,')).toEqual(['A', 'a', 'あ', 'ア', 'B']);
});

import { pickChangedFields } from './changedFields';

test('fields are compared by value', () => {
  expect(pickChangedFields({ days: [1], notes: 'New' }, { days: [1], notes: '' })).toEqual({ notes: 'New' });
});

import { createEditedFieldPicker, pickChangedFields } from './changedFields';

test('fields are compared by value', () => {
  expect(pickChangedFields({ days: [1], notes: 'New' }, { days: [1], notes: '' })).toEqual({ notes: 'New' });
});

test('a field that an earlier attempt sent is picked again after it is reverted', () => {
  const savedValues = { days: [1], notes: '' };
  const pickEditedFields = createEditedFieldPicker();
  pickEditedFields({ days: [1], notes: 'New' }, savedValues);

  expect(pickEditedFields(savedValues, savedValues)).toEqual({ notes: '' });
});

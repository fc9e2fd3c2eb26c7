import { listProductCopies } from './productCopies';

const BOOK = { id: 1, title: 'Book', imageUrl: null };

test('a copy has no ID', () => {
  expect(listProductCopies([], [BOOK])).toEqual([{ title: 'Book', imageUrl: null }]);
});

test('a product that is already listed is not copied', () => {
  expect(listProductCopies([{ ...BOOK, id: 2 }], [BOOK])).toEqual([]);
});

import { createProductMerger } from './productEdits';

const BOOK = { id: 1, title: 'Book', priceYen: 500, sortOrder: 10 };
const POSTER = { id: 2, title: 'Poster', priceYen: 800, sortOrder: 20 };
const NEW_POSTCARD = { title: 'Postcard', priceYen: 100 };
const STORED_POSTCARD = { ...NEW_POSTCARD, id: 3, sortOrder: 30 };
const REVERSED_PRODUCTS = [
  { ...POSTER, sortOrder: 10 },
  { ...BOOK, sortOrder: 20 },
];

let mergeProducts;

beforeEach(() => {
  mergeProducts = createProductMerger();
});

function mergeEdits({ editedProducts = [BOOK, POSTER], currentProducts = [BOOK, POSTER] }) {
  return mergeProducts({ loadedProducts: [BOOK, POSTER], editedProducts, currentProducts });
}

function listMergedIds(lists) {
  return mergeEdits(lists).map(({ id }) => id);
}

test('an edited title keeps the price that another organizer has set', () => {
  const products = mergeEdits({
    editedProducts: [{ ...BOOK, title: 'Second edition' }, POSTER],
    currentProducts: [{ ...BOOK, priceYen: 600 }, POSTER],
  });

  expect(products[0]).toMatchObject({ id: 1, title: 'Second edition', priceYen: 600 });
});

test('a product that another organizer has added remains', () => {
  expect(listMergedIds({ currentProducts: [BOOK, POSTER, STORED_POSTCARD] })).toEqual([1, 2, 3]);
});

test('a removed product is omitted', () => {
  expect(listMergedIds({ editedProducts: [POSTER] })).toEqual([2]);
});

test('an unedited product that another organizer has deleted stays deleted', () => {
  expect(listMergedIds({ currentProducts: [POSTER] })).toEqual([2]);
});

test('an edited product that another organizer has deleted is added again', () => {
  const editedProducts = [{ ...BOOK, priceYen: 600 }, POSTER];

  expect(listMergedIds({ editedProducts, currentProducts: [POSTER] })).toEqual([undefined, 2]);
});

test('the order of another organizer remains if the form kept its order', () => {
  const editedProducts = [BOOK, POSTER, NEW_POSTCARD];

  expect(listMergedIds({ editedProducts, currentProducts: REVERSED_PRODUCTS })).toEqual([2, 1, undefined]);
});

test('an order that was changed in the form is saved', () => {
  expect(listMergedIds({ editedProducts: [NEW_POSTCARD, POSTER, BOOK] })).toEqual([undefined, 2, 1]);
});

describe('a retry after a lost response', () => {
  test('adds a renamed new product once', () => {
    mergeEdits({ editedProducts: [BOOK, POSTER, NEW_POSTCARD] });

    const products = mergeEdits({
      editedProducts: [BOOK, POSTER, { ...NEW_POSTCARD, title: 'Sticker' }],
      currentProducts: [BOOK, POSTER, STORED_POSTCARD],
    });

    expect(products.map(({ title }) => title)).toEqual(['Book', 'Poster', 'Sticker']);
  });

  test('saves a price that was reverted', () => {
    const attemptedProducts = [{ ...BOOK, priceYen: 600 }, POSTER];
    mergeEdits({ editedProducts: attemptedProducts });

    expect(mergeEdits({ currentProducts: attemptedProducts })[0].priceYen).toBe(500);
  });

  test('saves an order that was reverted', () => {
    mergeEdits({ editedProducts: [POSTER, BOOK] });

    expect(listMergedIds({ currentProducts: REVERSED_PRODUCTS })).toEqual([1, 2]);
  });
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { createProduct, createRepresentativeRoutes } from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { openDeepLink } from '../../../../test/deviceEvents';
import { failWithNetworkError, listRequestBodies, refuseWith } from '../../../../test/httpStub';
import { fillField, pressButton } from '../../../../test/interactions';
import { flushQueryUpdates } from '../../../../test/queries';
import { renderApp, TEST_USER } from '../../../../test/renderApp';

const LIST_ROUTE = 'GET /participations/1/products';
const SAVE_ROUTE = 'PUT /participations/1/products';
const NETWORK_ERROR_TEXT = /Check your connection and try again/;

let routes;
let requests;

async function submitNewProduct(title) {
  await pressButton('Add product');
  await fillField('Title', title);
  await fillField('Price in yen', '500');
  await pressButton('Save');
}

/** Saves successfully, and returns the products of that request. */
async function saveProducts() {
  routes[SAVE_ROUTE] = routes[LIST_ROUTE];
  await pressButton('Save');
  await screen.findByText('Product saved');
  return listRequestBodies(requests, SAVE_ROUTE).at(-1).products;
}

beforeEach(async () => {
  routes = {
    ...createRepresentativeRoutes(),
    [LIST_ROUTE]: { products: [createProduct()] },
    [SAVE_ROUTE]: failWithNetworkError,
  };
  ({ requests } = await renderApp({ path: 'participations/1/products', user: TEST_USER, routes }));
  await screen.findByText('New book');
});

test('a pending save blocks input', async () => {
  routes[SAVE_ROUTE] = () => createDeferred().promise;
  await submitNewProduct('Postcard');
  await screen.findByRole('button', { name: 'Save', busy: true });

  await userEvent.paste(screen.getByLabelText('Title'), 'Poster');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Postcard');
});

test('a save dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await submitNewProduct('Postcard');

  await screen.findByText(NETWORK_ERROR_TEXT);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a failed save allows input again', async () => {
  await submitNewProduct('Postcard');
  await screen.findByText(NETWORK_ERROR_TEXT);

  await userEvent.paste(screen.getByLabelText('Title'), 'Poster');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Poster');
});

test('a refused field is focused only after input is allowed again', async () => {
  const response = createDeferred();
  const refuseTitle = refuseWith(422, { code: 'invalid', message: 'Refused.', field: 'products.1.title' });
  routes[SAVE_ROUTE] = (request) => response.promise.then(() => refuseTitle(request));
  await submitNewProduct('Postcard');
  await screen.findByRole('button', { name: 'Save', busy: true });
  const busyStates = [];
  jest.spyOn(TextInput.prototype, 'focus').mockImplementationOnce(() => {
    busyStates.push(screen.queryByRole('button', { name: 'Save', busy: true }) !== null);
  });

  response.resolve();

  await waitFor(() => expect(busyStates).toEqual([false]));
});

test.each(['Postcard', 'Poster'])(
  'a retry as "%s" after a lost response updates the added product',
  async (title) => {
    await submitNewProduct('Postcard ');
    await screen.findByText(NETWORK_ERROR_TEXT);
    routes[LIST_ROUTE] = { products: [createProduct(), createProduct({ id: 2, title: 'Postcard' })] };
    await fillField('Title', title);

    expect(await saveProducts()).toMatchObject([{ id: 1 }, { id: 2, title }]);
  },
);

test('a retry replaces neither an older product with the same title nor one from another phone', async () => {
  await submitNewProduct('New book');
  await screen.findByText(NETWORK_ERROR_TEXT);
  routes[LIST_ROUTE] = { products: [createProduct(), createProduct({ id: 2, title: 'Poster' })] };

  const products = await saveProducts();

  expect(products.map(({ id }) => id)).toEqual([1, 2, undefined]);
});

test('a list that was requested before a save does not remove the saved product', async () => {
  const earlierResponse = createDeferred();
  const previousList = routes[LIST_ROUTE];
  routes[LIST_ROUTE] = jest.fn(() => previousList).mockReturnValueOnce(earlierResponse.promise);
  routes[SAVE_ROUTE] = { products: [createProduct(), createProduct({ id: 2, title: 'Postcard' })] };
  await submitNewProduct('Postcard');
  await screen.findByText('Postcard');

  await act(async () => earlierResponse.resolve(previousList));
  await flushQueryUpdates();

  expect(screen.getByText('Postcard')).toBeVisible();
});

test('a save keeps the price that another phone set after the last refresh', async () => {
  await openDeepLink('participations/1/products/edit/1');
  await fillField('Title', 'Second edition');
  routes[LIST_ROUTE] = { products: [createProduct({ priceYen: 800 })] };

  expect(await saveProducts()).toMatchObject([{ id: 1, title: 'Second edition', priceYen: 800 }]);
});

test('a price that is reverted after a lost response is saved', async () => {
  await openDeepLink('participations/1/products/edit/1');
  await fillField('Price in yen', '800');
  await pressButton('Save');
  await screen.findByText(NETWORK_ERROR_TEXT);
  routes[LIST_ROUTE] = { products: [createProduct({ priceYen: 800 })] };
  await fillField('Price in yen', '500');

  expect(await saveProducts()).toMatchObject([{ id: 1, priceYen: 500 }]);
});

test('a save names the digest of the list that it changes', async () => {
  await openDeepLink('participations/1/products/edit/1');
  await fillField('Title', 'Second edition');
  routes[LIST_ROUTE] = { products: [createProduct()], digest: 'current' };

  await saveProducts();

  expect(listRequestBodies(requests, SAVE_ROUTE)).toMatchObject([{ expectedDigest: 'current' }]);
});

describe('an editor that opened with a cached product', () => {
  async function editTitleDuringRefresh(products) {
    const response = createDeferred();
    routes[LIST_ROUTE] = () => response.promise;
    await openDeepLink('participations/1/products/edit/1');
    await fillField('Title', 'Second edition');
    await act(async () => response.resolve({ products }));
  }

  test('keeps the price that another phone has set', async () => {
    await editTitleDuringRefresh([createProduct({ priceYen: 800 })]);
    await screen.findByDisplayValue('800');

    expect(await saveProducts()).toMatchObject([{ id: 1, title: 'Second edition', priceYen: 800 }]);
  });

  test('keeps the typed text if another phone has deleted the product', async () => {
    await editTitleDuringRefresh([]);

    await screen.findByText('No products yet', { includeHiddenElements: true });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second edition');
  });
});

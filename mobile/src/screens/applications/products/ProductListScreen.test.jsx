import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createArtwork,
  createProduct,
  createRepresentativeRoutes,
  createSubmittedApplication,
} from '../../../../test/circleFixtures';
import { createDeferred } from '../../../../test/deferred';
import { openDeepLink } from '../../../../test/deviceEvents';
import { failWithNetworkError, refuseAsUnauthorized, refuseWith } from '../../../../test/httpStub';
import { dismissSignIn, fillField, pressButton, pressControl } from '../../../../test/interactions';
import { flushQueryUpdates } from '../../../../test/queries';
import { renderApp, TEST_USER } from '../../../../test/renderApp';

async function renderList(products, applications = []) {
  const saveList = jest.fn(() => ({ products }));
  const routes = {
    ...createRepresentativeRoutes({ applications }),
    'GET /participations/1/products': { products },
    'PUT /participations/1/products': saveList,
  };
  await renderApp({ path: 'participations/1/products', user: TEST_USER, routes });
  await screen.findByText('Add product');
  return { routes, getSavedTitles: () => saveList.mock.lastCall[0].body.products.map(({ title }) => title) };
}

async function addProduct(title, price) {
  await pressButton('Add product');
  await fillField('Title', title);
  await fillField('Price in yen', price);
  await pressButton('Save');
}

test('an empty list shows "No products yet"', async () => {
  await renderList([]);

  expect(screen.getByText('No products yet')).toBeVisible();
});

test('the rows show even if the applications fail to load', async () => {
  const routes = { 'GET /participations/1/products': { products: [createProduct()] } };

  await renderApp({ path: 'participations/1/products', user: TEST_USER, routes });

  expect(await screen.findByText('New book')).toBeVisible();
});

test('a sold-out mark opens Sign in again after it was dismissed', async () => {
  const { routes } = await renderList([createProduct()]);
  routes['PATCH /products/1'] = refuseAsUnauthorized;
  await pressControl('switch', 'Sold out: New book');
  await dismissSignIn();

  await pressControl('switch', 'Sold out: New book');

  expect(await screen.findByText('Welcome back')).toBeVisible();
});

test('a sold-out mark that fails to send is reverted', async () => {
  await renderList([createProduct()]);

  await pressControl('switch', 'Sold out: New book');

  await screen.findByText(/Check your connection and try again/);
  expect(await screen.findByRole('switch', { busy: false })).not.toBeChecked();
});

test('adding a product keeps one that another phone has just added', async () => {
  const { routes, getSavedTitles } = await renderList([]);
  await pressButton('Add product');
  await fillField('Title', 'Postcard');
  await fillField('Price in yen', '100');
  routes['GET /participations/1/products'] = { products: [createProduct()] };

  await pressButton('Save');

  await screen.findByText('Product saved');
  expect(getSavedTitles()).toEqual(['New book', 'Postcard']);
});

test('a product is saved with its sample artwork', async () => {
  const { routes } = await renderList([]);
  routes['GET /me/artworks'] = { artworks: [createArtwork()] };
  await pressButton('Add product');
  await fillField('Title', 'Postcard');
  await fillField('Price in yen', '100');
  await pressButton(/^Sample artwork/);
  await pressControl('radio', 'Night sky');

  await pressButton('Save');

  await screen.findByText('Product saved');
  const [{ body }] = routes['PUT /participations/1/products'].mock.lastCall;
  expect(body.products).toMatchObject([{ title: 'Postcard', artworkId: 7 }]);
});

test('a price over ¥100,000 is refused with the limit', async () => {
  await renderList([]);

  await addProduct('Original painting', '100001');

  expect(await screen.findByText('Enter a whole number from 0 to 100,000.')).toBeVisible();
});

test('a refused sample replaces the hint of the sample field', async () => {
  const { routes } = await renderList([]);
  routes['PUT /participations/1/products'] = refuseWith(422, {
    code: 'unknown_artwork',
    field: 'products.0.artworkId',
    message: 'Choose your own artwork.',
  });

  await addProduct('Postcard', '100');

  expect(await screen.findByText('Choose your own artwork.')).toBeVisible();
  expect(screen.queryByText('Link one of the artworks from My circle.')).toBeNull();
});

test('a link to another product keeps the typed text', async () => {
  await renderList([createProduct()]);
  await pressButton('Add product');
  await fillField('Title', 'Postcard');

  await openDeepLink('participations/1/products/edit/1');
  await pressButton('Back');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Postcard');
});

test('the copy sheet reopens without the error of an earlier attempt', async () => {
  const participations = [
    { id: 2, eventId: 2, eventName: 'Winter Market', date: '2026-12-12', productCount: 3 },
  ];
  await renderList([], [createSubmittedApplication({ status: 'accepted', participations })]);
  await pressButton('Copy from another list');
  await pressButton(/Winter Market/);
  await screen.findByText(/Check your connection and try again/);

  await pressButton('Close');
  await pressButton('Copy from another list');

  expect(screen.queryByText(/Check your connection and try again/)).not.toBeOnTheScreen();
});

test('a copy that finishes after a change of day leaves the other day as it is', async () => {
  const day = { eventId: 1, eventName: 'Summer Market', date: '2027-08-14' };
  const participations = [
    { ...day, id: 1, day: 1, productCount: 1 },
    { ...day, id: 2, day: 2, productCount: 1 },
  ];
  const book = createProduct();
  const poster = createProduct({ id: 2, participationId: 2, title: 'Poster' });
  const { routes } = await renderList([book], [createSubmittedApplication({ participations })]);
  const response = createDeferred();
  routes['GET /participations/2/products'] = { products: [poster] };
  routes['PUT /participations/1/products'] = () => response.promise;
  await pressControl('radio', 'Day 2');
  await screen.findByText('Poster');
  await pressControl('radio', 'Day 1');
  await pressButton('Copy from another list');
  await pressButton(/Summer Market/);
  await pressButton('Close');
  await pressControl('radio', 'Day 2');
  routes['GET /applications'] = jest.fn(() => ({
    applications: [createSubmittedApplication({ participations })],
  }));

  await act(async () => response.resolve({ products: [book, createProduct({ id: 3, title: 'Poster' })] }));

  await waitFor(() => expect(routes['GET /applications']).toHaveBeenCalled());
  await flushQueryUpdates();
  expect(screen.queryByText('New book')).not.toBeOnTheScreen();
});

describe('with a second move queued behind the first', () => {
  const products = ['A', 'B', 'C'].map((title, index) => createProduct({ id: index + 1, title }));
  let firstResponse;
  let secondResponse;
  let saveList;

  function listTitles() {
    return screen.getAllByText(/^[ABC]$/).map(({ props }) => props.children);
  }

  async function moveUp(title, expectedTitles) {
    await pressButton(`Move ${title}`);
    await pressButton('Move up');
    await waitFor(() => expect(listTitles()).toEqual(expectedTitles));
  }

  beforeEach(async () => {
    const { routes } = await renderList(products);
    firstResponse = createDeferred();
    secondResponse = createDeferred();
    saveList = jest
      .fn()
      .mockReturnValueOnce(firstResponse.promise)
      .mockReturnValueOnce(secondResponse.promise);
    routes['PUT /participations/1/products'] = saveList;
    await moveUp('C', ['A', 'C', 'B']);
    await moveUp('C', ['C', 'A', 'B']);
  });

  test('the response to the first does not undo the second', async () => {
    await act(async () => firstResponse.resolve({ products: [products[0], products[2], products[1]] }));

    await waitFor(() => expect(saveList).toHaveBeenCalledTimes(2));
    await flushQueryUpdates();
    expect(listTitles()).toEqual(['C', 'A', 'B']);
  });

  test('the saved order returns if both fail', async () => {
    await act(async () => firstResponse.resolve(Promise.resolve().then(failWithNetworkError)));
    await waitFor(() => expect(saveList).toHaveBeenCalledTimes(2));

    await act(async () => secondResponse.resolve(Promise.resolve().then(failWithNetworkError)));

    await flushQueryUpdates();
    expect(listTitles()).toEqual(['A', 'B', 'C']);
  });
});

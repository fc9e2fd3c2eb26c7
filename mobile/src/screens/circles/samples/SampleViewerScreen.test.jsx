import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createCatalogResponse, createChecksResponse } from '../../../../test/catalogFixtures';
import {
  createProduct,
  createRepresentativeRoutes,
  createSubmittedApplication,
} from '../../../../test/circleFixtures';
import { resumeApp } from '../../../../test/deviceEvents';
import { refuseAsUnauthorized } from '../../../../test/httpStub';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderApp, TEST_USER } from '../../../../test/renderApp';

const ARTWORK = {
  id: 7,
  circleId: 1,
  title: 'Night pages',
  description: '',
  imageUrls: ['/media/page1.png', '/media/page2.png'],
  videoUrl: '/media/clip.mp4',
  adult: true,
};

function createDetail(artworks) {
  return { id: 1, bio: '', links: [], iconUrl: null, products: [], artworks, withheldAdultCount: 0 };
}

describe("an artwork on a circle's page", () => {
  let routes;

  beforeEach(async () => {
    routes = {
      'GET /events/1/catalog': createCatalogResponse([{ name: '星屑ランプ', spaceCodes: ['East B-09a'] }]),
      'GET /checks': createChecksResponse([]),
      'GET /circles/1': createDetail([ARTWORK]),
    };
    await renderApp({ path: 'events/1/circles/1', user: { ...TEST_USER, adultConfirmed: true }, routes });
    await pressButton(/^Night pages/);
    await screen.findByText('Page 1 of 2');
  });

  test('is removed after its deletion', async () => {
    routes['GET /circles/1'] = createDetail([]);

    await resumeApp();

    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  test("returns to the circle's page from Close after its deletion", async () => {
    routes['GET /circles/1'] = createDetail([]);
    await resumeApp();

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: '星屑ランプ' })).toBeVisible();
  });

  test('is removed after the session expires, if it is for adults', async () => {
    routes['GET /circles/1'] = ({ headers }) =>
      headers.Authorization ? refuseAsUnauthorized() : createDetail([]);

    await resumeApp();

    expect(await screen.findByText('No longer available', { includeHiddenElements: true })).toBeTruthy();
  });

  test('is removed after its representative is blocked on another phone', async () => {
    routes['GET /blocks'] = { blocks: [{ userId: 'other', displayName: 'Yuu', circleId: 1 }] };

    await resumeApp();

    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  test('shows its images after its playing video is removed', async () => {
    await pressControl('radio', 'Video sample');
    routes['GET /circles/1'] = createDetail([{ ...ARTWORK, videoUrl: null }]);

    await resumeApp();

    expect(await screen.findByText('Page 1 of 2')).toBeVisible();
  });
});

test('an enlarged cut is labelled as a circle cut', async () => {
  const routes = {
    'GET /events/1/catalog': createCatalogResponse([{ name: 'Lamp', cutUrl: '/media/cut.png' }]),
  };
  await renderApp({ path: 'events/1/circles/1', routes });
  await pressButton('Enlarge the cut of Lamp');

  await fireEventAsync(await screen.findByTestId('gallery'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

  expect(await screen.findByLabelText('Circle cut')).toBeOnTheScreen();
});

describe("the user's own circle", () => {
  let routes;

  beforeEach(async () => {
    const participations = [{ id: 1, day: 1, spaceCode: 'East A-01a', productCount: 1 }];
    const applications = [createSubmittedApplication({ status: 'accepted', participations })];
    routes = {
      ...createRepresentativeRoutes({ applications, artworks: [ARTWORK] }),
      'GET /participations/1/products': {
        products: [createProduct({ imageUrl: '/media/cover.png', artworkId: 7 })],
      },
    };
    await renderApp({ path: 'my-circle/preview', user: TEST_USER, routes });
    await screen.findByText('New book');
  });

  test('a product opens its image followed by its sample pages', async () => {
    await pressButton(/New book/);

    expect(await screen.findByText('Page 1 of 3')).toBeVisible();
  });

  test('an artwork is removed after its deletion on another phone', async () => {
    await pressButton(/^Night pages/);
    routes['GET /me/artworks'] = { artworks: [] };

    await resumeApp();

    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  test('an artwork is removed after the session expires', async () => {
    await pressButton(/^Night pages/);
    await screen.findByText('Page 1 of 2');
    routes['GET /me/artworks'] = refuseAsUnauthorized;

    await resumeApp();

    await waitFor(() =>
      expect(screen.queryByText('Page 1 of 2', { includeHiddenElements: true })).toBeNull(),
    );
  });
});

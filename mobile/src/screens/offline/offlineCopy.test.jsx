import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createCatalogResponse,
  createChecksResponse,
  createEventsResponse,
  TEST_EVENT,
} from '../../../test/catalogFixtures';
import { createDeferred } from '../../../test/deferred';
import { openDeepLink, resumeApp } from '../../../test/deviceEvents';
import { createTestFileStorage } from '../../../test/fileStorage';
import { pressButton } from '../../../test/interactions';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';
import { listStoredCatalogs } from '../../database/catalogs';
import { readEventList } from '../../database/events';
import { createDatabases } from '../../database/schema';

const MEGABYTE = 1024 ** 2;
const LISTINGS = [
  { name: 'Lamp', cutUrl: '/media/cut1.png' },
  { name: 'Books', cutUrl: '/media/cut2.png' },
];
const COMPLETE_COPY = [
  'product1.png',
  'thumbnails-cut1.jpg',
  'thumbnails-cut2.jpg',
  'thumbnails-product1.jpg',
];

function listDetails({ params }) {
  const circleIds = params.circleIds.split(',').map(Number);
  return {
    circles: circleIds.map((id) => ({
      id,
      bio: '',
      links: [],
      artworks: [],
      products: [{ imageUrl: `/media/product${id}.png` }, { imageUrl: null }],
    })),
  };
}

function createRoutes() {
  return {
    'GET /events': createEventsResponse([TEST_EVENT]),
    'GET /events/1/catalog': createCatalogResponse(LISTINGS),
    'GET /events/1/circle-details': listDetails,
    'GET /events/1/offline-size': {
      cutThumbnailCount: 2,
      cutThumbnailBytes: 2 * MEGABYTE,
      checkedImageCount: 2,
      checkedImageBytes: 2 * MEGABYTE,
    },
    'GET /checks': createChecksResponse([{ participationId: 1 }]),
  };
}

async function openOffer(fileStorage = createTestFileStorage()) {
  const routes = createRoutes();
  const app = await renderApp({
    path: 'events/1/circles',
    routes,
    user: TEST_USER,
    adapters: { fileStorage },
  });
  await screen.findByRole('checkbox', { name: 'Check Lamp', checked: true });
  await pressButton('Save for offline');
  return { ...app, routes, fileStorage };
}

async function saveEvent() {
  const app = await openOffer();
  await pressButton('Download 4.0 MB');
  await screen.findByRole('heading', { name: 'Saved offline' });
  return app;
}

function waitUntilAborted({ signal }) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));
}

test('saves every cut thumbnail and the product images of checked circles', async () => {
  const { fileStorage } = await saveEvent();

  expect(fileStorage.listFileNames()).toEqual(COMPLETE_COPY);
});

test('adds the product images of a circle that is checked later', async () => {
  const { fileStorage, routes, sendLiveUpdate } = await saveEvent();

  routes['GET /checks'] = createChecksResponse([{ participationId: 1 }, { participationId: 2 }]);
  await sendLiveUpdate({ type: 'checks', eventId: 1 });

  await waitFor(() => expect(fileStorage.listFileNames()).toContain('product2.png'));
});

test('says how much storage is missing before it downloads', async () => {
  const fileStorage = createTestFileStorage();
  fileStorage.getFreeByteCount.mockResolvedValue(51 * MEGABYTE);

  await openOffer(fileStorage);

  expect(await screen.findByText(/Free up 3\.0 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download 4.0 MB' })).toBeDisabled();
});

test('a cancelled download can be resumed', async () => {
  const { fileStorage } = await openOffer();
  fileStorage.downloadFile.mockImplementationOnce(waitUntilAborted);
  await pressButton('Download 4.0 MB');
  await screen.findByText('0 of 4');
  await pressButton('Cancel download');

  await pressButton('Resume download');

  await waitFor(() => expect(fileStorage.listFileNames()).toEqual(COMPLETE_COPY));
});

describe('a download that could not be cancelled on a full disk shows as saved', () => {
  beforeEach(async () => {
    const { adapters, fileStorage } = await openOffer();
    fileStorage.downloadFile.mockImplementationOnce(waitUntilAborted);
    await pressButton('Download 4.0 MB');
    await screen.findByText('0 of 4');
    adapters.sqlite.setDiskFull(true);
    await pressButton('Cancel download');
    await screen.findByText(/out of storage/);
    adapters.sqlite.setDiskFull(false);
  });

  test('after the user resumes it', async () => {
    await pressButton('Resume download');

    expect(await screen.findByRole('heading', { name: 'Saved offline' })).toBeOnTheScreen();
  });

  test('after it resumes on returning to the foreground', async () => {
    await resumeApp();

    expect(await screen.findByRole('heading', { name: 'Saved offline' })).toBeOnTheScreen();
  });
});

test('an interrupted download finishes after a restart without the event being opened', async () => {
  const { adapters, fileStorage } = await openOffer();
  fileStorage.downloadFile.mockRejectedValueOnce(new Error('Connection lost'));
  await pressButton('Download 4.0 MB');
  await screen.findByRole('heading', { name: 'Download stopped' });

  await restartApp(adapters, { routes: createRoutes() });

  expect(await screen.findByText('Saved offline')).toBeOnTheScreen();
  expect(fileStorage.listFileNames()).toEqual(COMPLETE_COPY);
});

describe('after catalog.db is found corrupt', () => {
  let app;

  beforeEach(async () => {
    // Background tasks log the unreadable file.
    jest.spyOn(console, 'warn').mockImplementation();
    app = await saveEvent();
    await pressButton('Done');
    await app.adapters.sqlite.corruptDatabase('catalog.db');
    await app.sendLiveUpdate({ type: 'checks', eventId: 1 });
  });

  afterEach(() => console.warn.mockRestore());

  test('the event no longer shows as saved', async () => {
    expect(await screen.findByRole('button', { name: 'Save for offline' })).toBeOnTheScreen();
  });

  test('the image files are deleted', async () => {
    await waitFor(() => expect(app.fileStorage.listFileNames()).toEqual([]));
  });

  test('the open catalog is stored again', async () => {
    const { catalogDatabase } = createDatabases(app.adapters.sqlite);

    await waitFor(async () =>
      expect(await listStoredCatalogs(catalogDatabase)).toMatchObject([{ eventId: 1 }]),
    );
  });

  test('the event list is stored again', async () => {
    const { catalogDatabase } = createDatabases(app.adapters.sqlite);

    await waitFor(async () =>
      expect(await readEventList(catalogDatabase)).toMatchObject({ events: [{ id: 1 }] }),
    );
  });

  test('saving the event again downloads every image', async () => {
    await pressButton('Save for offline');
    await pressButton('Download 4.0 MB');

    await waitFor(() => expect(app.fileStorage.listFileNames()).toEqual(COMPLETE_COPY));
  });
});

describe('Saved events', () => {
  async function saveAndRemoveEvent() {
    const app = await saveEvent();
    await pressButton('Manage saved events');
    await pressButton('Remove Summer Market');
    await pressButton('Remove from this phone');
    await screen.findByText('No saved events');
    return app;
  }

  test('lists an event with its size', async () => {
    await saveEvent();

    await pressButton('Manage saved events');

    expect(await screen.findByText('4.0 MB · 4 images')).toBeOnTheScreen();
  });

  test('removing an event deletes its files', async () => {
    const { fileStorage } = await saveAndRemoveEvent();

    expect(fileStorage.listFileNames()).toEqual([]);
  });

  test('an event can be removed on a full disk', async () => {
    const { adapters, fileStorage } = await saveEvent();
    await pressButton('Manage saved events');
    await pressButton('Remove Summer Market');
    adapters.sqlite.setDiskFull(true);
    jest.spyOn(fileStorage, 'deleteFile').mockImplementation(async () => adapters.sqlite.setDiskFull(false));

    await pressButton('Remove from this phone');

    expect(await screen.findByText('No saved events')).toBeOnTheScreen();
  });

  test('a catalog response that arrives after the removal is not stored', async () => {
    const { adapters, routes } = await saveEvent();
    const catalogResponse = createDeferred();
    routes['GET /events/1/catalog'] = () => catalogResponse.promise;
    await resumeApp();
    await pressButton('Manage saved events');
    await pressButton('Remove Summer Market');
    await pressButton('Remove from this phone');
    await waitFor(() => expect(adapters.fileStorage.listFileNames()).toEqual([]));

    await act(async () => catalogResponse.resolve(createCatalogResponse(LISTINGS)));
    await screen.findByText('No saved events');

    await restartApp(adapters, { path: 'events/1/circles' });
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
  });

  test('an event that is removed while open and then saved again opens offline', async () => {
    const { adapters } = await saveAndRemoveEvent();
    await pressButton('Back');
    await openDeepLink('events/1/circles');
    await screen.findByRole('checkbox', { name: 'Check Lamp' });
    await pressButton('Save for offline');
    await pressButton('Download 4.0 MB');
    await screen.findByRole('heading', { name: 'Saved offline' });

    await restartApp(adapters, { path: 'events/1/circles' });

    expect(await screen.findByRole('checkbox', { name: 'Check Lamp' })).toBeOnTheScreen();
  });

  test('removing an event closes its sample viewer', async () => {
    await saveEvent();
    await pressButton('Done');
    await openDeepLink('events/1/circles/1');
    await pressButton('Enlarge the cut of Lamp');
    await openDeepLink('settings/saved-events');
    await pressButton('Remove Summer Market');
    await pressButton('Remove from this phone');
    await screen.findByText('No saved events');

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Events' })).toBeVisible();
  });

  test('removing an event keeps its checks on the device', async () => {
    const { adapters } = await saveAndRemoveEvent();

    await restartApp(adapters, {
      path: 'events/1/checks',
      routes: { 'GET /events/1/catalog': createCatalogResponse(LISTINGS) },
    });

    expect(await screen.findByRole('checkbox', { name: 'Visited Lamp' })).toBeOnTheScreen();
  });
});

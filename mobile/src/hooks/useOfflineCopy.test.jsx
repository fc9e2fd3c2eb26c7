import { act, waitFor } from '@testing-library/react-native';
import { createCatalogResponse, createChecksResponse } from '../../test/catalogFixtures';
import { TEST_USER } from '../../test/renderApp';
import { renderDataHook } from '../../test/renderDataHook';
import { useCatalog } from './useCatalog';
import { useChecks } from './useChecks';
import { useOfflineCopy } from './useOfflineCopy';
import { useUserData } from './useUserData';

/** Saves an event with one adult product image, and then loses the connection. */
async function saveAdultImage() {
  const routes = {
    'GET /events/1/catalog': createCatalogResponse([{ cutUrl: '/media/cut.png' }]),
    'GET /checks': createChecksResponse([{ participationId: 1 }]),
    'GET /events/1/circle-details': {
      circles: [{ id: 1, products: [{ imageUrl: '/media/adult.png', adult: true }] }],
    },
  };
  const { result, adapters } = await renderDataHook(
    () => ({ ...useUserData(), ...useOfflineCopy(1), catalog: useCatalog(1).catalog, checks: useChecks(1) }),
    { routes, user: TEST_USER },
  );
  await waitFor(() =>
    expect(result.current).toMatchObject({
      catalog: { participationCount: 1 },
      checks: [{ participationId: 1 }],
    }),
  );
  await act(async () => result.current.startDownload());
  await waitFor(() => expect(adapters.fileStorage.listFileNames()).toContain('adult.png'));
  delete routes['GET /events/1/circle-details'];
  return { result, fileStorage: adapters.fileStorage };
}

test('eraseCircleDetails deletes the product images and keeps the cuts', async () => {
  const { result, fileStorage } = await saveAdultImage();

  await act(() => result.current.eraseCircleDetails(TEST_USER.id));

  expect(fileStorage.listFileNames()).toEqual(['thumbnails-cut.jpg']);
});

test('eraseUserData deletes the product images and keeps the cuts', async () => {
  const { result, fileStorage } = await saveAdultImage();

  await act(() => result.current.eraseUserData());

  expect(fileStorage.listFileNames()).toEqual(['thumbnails-cut.jpg']);
});

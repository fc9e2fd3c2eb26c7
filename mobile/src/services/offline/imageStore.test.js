import { createTestFileStorage } from '../../../test/fileStorage';
import { createTestSqlite } from '../../../test/sqlite';
import { createDatabases } from '../../database/schema';
import { createImageStore } from './imageStore';

function createTestStore() {
  const { catalogDatabase } = createDatabases(createTestSqlite());
  const fileStorage = createTestFileStorage();
  const store = createImageStore({ catalogDatabase, fileStorage, apiUrl: 'https://api.example.com' });
  const onProgress = jest.fn();

  async function saveImages(eventId, names) {
    await store.replaceImages(
      eventId,
      'catalog',
      names.map((name) => `/media/${name}`),
    );
    await store.downloadPendingImages(eventId, { signal: new AbortController().signal, onProgress });
  }

  const listDownloadedNames = () => fileStorage.downloadFile.mock.calls.map(([{ fileName }]) => fileName);
  return { store, fileStorage, onProgress, saveImages, listDownloadedNames };
}

test('finds the file of a saved image', async () => {
  const { store, saveImages } = createTestStore();

  await saveImages(1, ['thumbnails/a.jpg']);

  expect(store.findImageUri('/media/thumbnails/a.jpg')).toBe('file:///thumbnails-a.jpg');
});

test('a second attempt downloads only the image that failed', async () => {
  const { fileStorage, saveImages, listDownloadedNames } = createTestStore();
  fileStorage.downloadFile.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(saveImages(1, ['a.png', 'b.png'])).rejects.toMatchObject({ code: 'network' });

  await saveImages(1, ['a.png', 'b.png']);

  expect(listDownloadedNames()).toEqual(['a.png', 'b.png', 'a.png']);
});

test('progress includes the images of earlier attempts', async () => {
  const { onProgress, saveImages } = createTestStore();
  await saveImages(1, ['a.png', 'b.png']);

  await saveImages(1, ['a.png', 'b.png', 'c.png']);

  expect(onProgress).toHaveBeenLastCalledWith({ savedCount: 2, imageCount: 3 });
});

test('an image that the server no longer has is not requested again', async () => {
  const { fileStorage, saveImages, listDownloadedNames } = createTestStore();
  fileStorage.downloadFile.mockResolvedValueOnce(0);
  await saveImages(1, ['a.png']);

  await saveImages(1, ['a.png']);

  expect(listDownloadedNames()).toEqual(['a.png']);
});

test('deletes an image that was replaced', async () => {
  const { fileStorage, saveImages } = createTestStore();
  await saveImages(1, ['old.png']);

  await saveImages(1, ['new.png']);

  expect(fileStorage.listFileNames()).toEqual(['new.png']);
});

test('keeps a file that another event uses', async () => {
  const { fileStorage, saveImages } = createTestStore();
  await saveImages(1, ['own.png', 'shared.png']);
  await saveImages(2, ['shared.png']);

  await saveImages(1, []);

  expect(fileStorage.listFileNames()).toEqual(['shared.png']);
});

test('a failure on a full disk is reported as storage_full', async () => {
  const { fileStorage, saveImages } = createTestStore();
  fileStorage.getFreeByteCount.mockResolvedValueOnce(Infinity).mockResolvedValue(0);
  fileStorage.downloadFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(saveImages(1, ['a.png'])).rejects.toMatchObject({ code: 'storage_full' });
});

test('downloads every image of a list that spans several batches', async () => {
  const { fileStorage, saveImages } = createTestStore();

  await saveImages(
    1,
    Array.from({ length: 100 }, (_, index) => `${index}.png`),
  );

  expect(fileStorage.listFileNames()).toHaveLength(100);
});

test('opening deletes files when no event is saved', async () => {
  const { store, fileStorage } = createTestStore();
  await fileStorage.downloadFile({ fileName: 'orphan.png' });

  await store.openStore();

  expect(fileStorage.listFileNames()).toEqual([]);
});

const CACHE_NAME = 'offline-images';
const objectUrlsByFileName = new Map();

async function deleteFile(fileName) {
  URL.revokeObjectURL(objectUrlsByFileName.get(fileName));
  objectUrlsByFileName.delete(fileName);
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(`/${fileName}`);
}

/** The browser stand-in for the device's file storage. Files persist in Cache Storage and load as object URLs. */
export const fileStorage = {
  async openDirectory() {
    const cache = await caches.open(CACHE_NAME);
    async function loadFile(request) {
      const blob = await (await cache.match(request)).blob();
      objectUrlsByFileName.set(request.url.split('/').at(-1), URL.createObjectURL(blob));
    }
    await Promise.all((await cache.keys()).map(loadFile));
  },

  async getFreeByteCount() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  findFileUri: (fileName) => objectUrlsByFileName.get(fileName) ?? null,

  async downloadFile({ url, fileName, signal }) {
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (response.status === 404) return 0;
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);

    const blob = await response.blob();
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${fileName}`, new Response(blob));
    objectUrlsByFileName.set(fileName, URL.createObjectURL(blob));
    return blob.size;
  },

  deleteFile,
  deleteAllFiles: () => Promise.all(Array.from(objectUrlsByFileName.keys()).map(deleteFile)),
};

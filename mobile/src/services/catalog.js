import { readCatalog, saveCatalogUpdate, saveFullCatalog } from '../database/catalogs';
import { applyCatalogDelta, createCatalogContent } from '../utils/catalog/catalogContent';
import { createCatalog } from '../utils/catalog/createCatalog';
import { requireArrays } from './responseBody';

/**
 * @typedef {import('../database/catalogs').StoredCatalog &
 *   {catalog: import('../utils/catalog/createCatalog').Catalog}} OpenCatalog
 */

const NOT_MODIFIED = 304;
const CATALOG_ARRAYS = ['circles', 'participations', 'products', 'removedParticipationIds'];
/** The part of the progress bar that the transfer fills. Storing fills the rest. */
const TRANSFER_FRACTION = 0.8;

/** A compressed response has no usable total, because `loaded` counts decompressed bytes. */
function getTransferredFraction({ progress, loaded, event }) {
  if (progress) return progress;
  const request = event?.target;
  const byteCount = Number(request?.getResponseHeader('X-Uncompressed-Length'));
  // On Android, `loaded` stays 0 for a text response. The text's length is a lower bound of the received bytes.
  return byteCount > 0 ? Math.min((loaded || request.responseText.length) / byteCount, 1) : null;
}

/**
 * @returns {Promise<{body: import('@meguri/common/schema').Catalog | null, isStale: boolean}>} `body` is null if
 *   `sinceVersion` is current. `isStale` means that the server has a later version than `body`.
 */
async function fetchCatalog(api, eventId, { sinceVersion, allowStale, signal, onProgress }) {
  const response = await api.get(`/events/${eventId}/catalog`, {
    params: { sinceVersion, allowStale },
    signal,
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
    onDownloadProgress: (progressEvent) => {
      const fraction = getTransferredFraction(progressEvent);
      if (fraction) onProgress?.(fraction * TRANSFER_FRACTION);
    },
  });
  if (response.status === NOT_MODIFIED && sinceVersion !== undefined) return { body: null, isStale: false };

  const hasLayout = response.data?.full || response.data?.spaces;
  const body = requireArrays(
    response,
    hasLayout ? [...CATALOG_ARRAYS, 'spaces', 'landmarks'] : CATALOG_ARRAYS,
  );
  return { body, isStale: Number(response.headers['x-current-version']) > body.catalogVersion };
}

/** @returns {Promise<OpenCatalog | null>} Null if the event is not stored. */
export async function openStoredCatalog(catalogDatabase, eventId) {
  const storedCatalog = await readCatalog(catalogDatabase, eventId);
  return storedCatalog && { ...storedCatalog, catalog: createCatalog(storedCatalog.content) };
}

/** @returns {Promise<OpenCatalog>} */
export async function storeFullCatalog(catalogDatabase, response, onProgress) {
  const content = createCatalogContent(response);
  const { catalogVersion, products } = response;
  const openCatalog = { content, catalogVersion, savedAt: Date.now(), catalog: createCatalog(content) };
  await saveFullCatalog(catalogDatabase, openCatalog, products, (fraction) =>
    onProgress?.(TRANSFER_FRACTION + fraction * (1 - TRANSFER_FRACTION)),
  );
  return openCatalog;
}

/** @returns {Promise<OpenCatalog | null>} Null if the database no longer holds `current`. */
export async function storeCatalogDelta(catalogDatabase, current, delta) {
  const content = delta ? applyCatalogDelta(current.content, delta) : current.content;
  const next = {
    content,
    catalogVersion: delta?.catalogVersion ?? current.catalogVersion,
    savedAt: Date.now(),
    catalog: content === current.content ? current.catalog : createCatalog(content),
  };
  const isSaved = await saveCatalogUpdate(catalogDatabase, current, next, delta);
  return isSaved ? next : null;
}

/**
 * Downloads and stores what changed since `current`, or everything. A failure leaves the stored catalog whole.
 * @param {{current?: OpenCatalog | null, allowStale?: boolean, signal?: AbortSignal,
 *   onProgress?: (fraction: number) => void}} [options]
 * @returns {Promise<OpenCatalog>}
 */
export async function downloadCatalog(api, catalogDatabase, eventId, options = {}) {
  const { current, allowStale = true, signal, onProgress } = options;
  const sinceVersion = current?.catalogVersion;
  const { body, isStale } = await fetchCatalog(api, eventId, {
    sinceVersion,
    allowStale,
    signal,
    onProgress,
  });
  if (current && !body?.full) {
    const next = await storeCatalogDelta(catalogDatabase, current, body);
    return next ?? downloadCatalog(api, catalogDatabase, eventId, { allowStale, signal, onProgress });
  }

  const stored = await storeFullCatalog(catalogDatabase, body, onProgress);
  if (!isStale) return stored;
  // `stored` is at most a minute old, so it is usable if this request fails. The next refresh repeats it.
  return downloadCatalog(api, catalogDatabase, eventId, { current: stored, allowStale: false, signal }).catch(
    () => stored,
  );
}

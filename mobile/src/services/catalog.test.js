import fc from 'fast-check';
import { createApiClient } from '@meguri/common/api/client';
import { createCatalogResponse, createDeltaResponse } from '../../test/catalogFixtures';
import { createTestSqlite } from '../../test/sqlite';
import { deleteCatalog, listStoredCatalogs, readProducts } from '../database/catalogs';
import { listFreshCircleIds, readCircleDetail, replaceCircleDetails } from '../database/circleDetails';
import { createDatabases } from '../database/schema';
import { downloadCatalog, openStoredCatalog, storeCatalogDelta, storeFullCatalog } from './catalog';

const EVENT_ID = 1;
const DETAIL_SCOPE = { userId: null, eventId: EVENT_ID };
const spaceCodes = ['East A-1', 'East A-2', 'West B-1'];
const APPLE = { id: 1, name: 'Apple', spaceCodes: ['East A-1'], products: [{ title: 'Zine' }] };
const BERRY = { id: 2, name: 'Berry', spaceCodes: ['East A-2'] };
const FULL_RESPONSE = createCatalogResponse([APPLE, BERRY], { spaceCodes });
const STALE_RESPONSE = {
  data: createCatalogResponse([BERRY], { spaceCodes, catalogVersion: 9 }),
  headers: { 'x-current-version': '10' },
};

let sqlite;
let catalogDatabase;
let current;

beforeEach(async () => {
  sqlite = createTestSqlite();
  ({ catalogDatabase } = createDatabases(sqlite));
  current = await storeFullCatalog(catalogDatabase, FULL_RESPONSE);
});

/** Refreshes `current` from a server that sends `responses`, each `{status, data}`, in order. */
async function refreshCatalog(...responses) {
  const sinceVersions = [];
  const httpAdapter = async (config) => {
    sinceVersions.push(config.params.sinceVersion);
    return { status: 200, headers: {}, ...responses.shift() };
  };
  const api = createApiClient({ httpAdapter, getLanguage: () => 'en' });
  return { ...(await downloadCatalog(api, catalogDatabase, EVENT_ID, { current })), sinceVersions };
}

function storeDelta(listings, options) {
  return storeCatalogDelta(
    catalogDatabase,
    current,
    createDeltaResponse(listings, { spaceCodes, ...options }),
  );
}

async function listStoredEntries() {
  const { catalog } = await openStoredCatalog(catalogDatabase, EVENT_ID);
  return catalog
    .searchParticipations()
    .map(catalog.getEntry)
    .map((entry) => `${entry.name} ${entry.spaceCode}`);
}

describe('a refresh', () => {
  test('asks for the changes since the stored version', async () => {
    const { sinceVersions } = await refreshCatalog({ status: 304, data: '' });

    expect(sinceVersions).toEqual([1]);
  });

  test('keeps the catalog object on 304', async () => {
    const { catalog } = await refreshCatalog({ status: 304, data: '' });

    expect(catalog).toBe(current.catalog);
  });

  test('replaces everything when the response is marked as full', async () => {
    await refreshCatalog({ data: createCatalogResponse([BERRY], { catalogVersion: 9 }) });

    expect(await listStoredEntries()).toEqual(['Berry East A-02']);
    expect(await readProducts(catalogDatabase, EVENT_ID, APPLE.id)).toEqual([]);
  });

  test('follows a stale full catalog with the changes since its version', async () => {
    const { catalogVersion, sinceVersions } = await refreshCatalog(STALE_RESPONSE, {
      data: createDeltaResponse([APPLE], { spaceCodes, catalogVersion: 10 }),
    });

    expect(sinceVersions).toEqual([1, 9]);
    expect(catalogVersion).toBe(10);
  });

  test('keeps a stale full catalog when the request for its changes fails', async () => {
    const { catalogVersion } = await refreshCatalog(STALE_RESPONSE, { data: '<html>' });

    expect(catalogVersion).toBe(9);
  });

  test('downloads everything when the open catalog is no longer stored', async () => {
    await deleteCatalog(catalogDatabase, EVENT_ID);

    await refreshCatalog({ status: 304, data: '' }, { data: FULL_RESPONSE });

    expect(await listStoredEntries()).toEqual(['Apple East A-01', 'Berry East A-02']);
  });

  test.each([
    ['is cut off halfway', JSON.stringify(FULL_RESPONSE).slice(0, 600)],
    ['is unparsable, which XMLHttpRequest reports as null', null],
    ['lacks a circle', { ...FULL_RESPONSE, circles: [] }],
    ['lacks the layout', { ...FULL_RESPONSE, spaces: null }],
    [
      'fails at the last insert',
      { ...createCatalogResponse([BERRY]), products: [{ title: 'No participation' }] },
    ],
  ])('leaves the previous catalog whole when the response %s', async (_, data) => {
    await expect(refreshCatalog({ data })).rejects.toHaveProperty('code');

    expect(await listStoredEntries()).toEqual(['Apple East A-01', 'Berry East A-02']);
    expect(await readProducts(catalogDatabase, EVENT_ID, APPLE.id)).toMatchObject([{ title: 'Zine' }]);
  });
});

describe('a delta', () => {
  test('that changes only products keeps the catalog object', async () => {
    const next = await storeDelta([{ ...APPLE, products: [{ title: 'Zine', soldOut: true }] }]);

    expect(next.catalog).toBe(current.catalog);
  });

  test('that changes only products stores them', async () => {
    await storeDelta([{ ...APPLE, products: [{ title: 'Zine', soldOut: true }] }]);

    expect(await readProducts(catalogDatabase, EVENT_ID, APPLE.id)).toMatchObject([{ soldOut: true }]);
  });

  test('that renames a circle updates its search keys', async () => {
    const { catalog } = await storeDelta([{ ...APPLE, name: 'リンゴ' }]);

    expect(['りんご', 'apple'].map((query) => catalog.searchParticipations({ query }))).toEqual([[1], []]);
  });

  test('that changes only a reading updates its search keys', async () => {
    const { catalog } = await storeDelta([{ ...APPLE, nameKana: 'あっぷる' }]);

    expect(catalog.searchParticipations({ query: 'あっぷる' })).toEqual([1]);
  });

  test('that swaps two spaces keeps the participation IDs', async () => {
    const { catalog } = await storeDelta([
      { ...APPLE, spaceCodes: BERRY.spaceCodes },
      { ...BERRY, spaceCodes: APPLE.spaceCodes },
    ]);

    expect(catalog.getEntry(APPLE.id)).toMatchObject({ name: 'Apple', spaceCode: 'East A-02' });
  });

  test('with a new layout updates the circles that did not change', async () => {
    await storeDelta([], { hasLayout: true, spaceCodes: ['North C-1', 'North C-2'] });

    expect(await listStoredEntries()).toEqual(['Apple North C-01', 'Berry North C-02']);
  });

  test('marks only the details of its circles as stale', async () => {
    await replaceCircleDetails(catalogDatabase, DETAIL_SCOPE, [1, 2], [{ id: 1 }, { id: 2 }]);

    await storeDelta([APPLE]);

    expect(await listFreshCircleIds(catalogDatabase, DETAIL_SCOPE)).toEqual([2]);
  });

  test('deletes the cached profile of a withdrawn circle', async () => {
    await replaceCircleDetails(catalogDatabase, DETAIL_SCOPE, [1], [{ id: 1, bio: 'Hello' }]);

    await storeDelta([], { removedParticipationIds: [APPLE.id] });

    expect(await readCircleDetail(catalogDatabase, DETAIL_SCOPE, 1)).toBeNull();
  });

  test('applies to a catalog that version 0.2.0 stored with its reading columns', async () => {
    await catalogDatabase.runTransaction((connection) =>
      connection.runAsync(
        `UPDATE catalog_entries SET entry_table_json = json_set(
           entry_table_json, '$.columns.nameKana', json_array('', ''), '$.columns.repNameKana', json_array('', ''))`,
      ),
    );
    current = await openStoredCatalog(catalogDatabase, EVENT_ID);

    await storeDelta([{ ...APPLE, name: 'Apricot' }]);

    expect(await listStoredEntries()).toEqual(['Apricot East A-01', 'Berry East A-02']);
  });

  test('gives the same stored catalog as a full download, for any changes', async () => {
    const participationIds = [1, 2, 3, 4, 5, 6];
    const listing = fc.record({
      id: fc.constantFrom(...participationIds),
      name: fc.string({ unit: 'grapheme', maxLength: 3 }),
      day: fc.constantFrom(1, 2),
      spaceCodes: fc.subarray(spaceCodes.slice(0, 2)),
      products: fc.array(fc.record({ title: fc.string() }), { maxLength: 2 }),
    });
    const listings = fc.uniqueArray(listing, { selector: ({ id }) => id, maxLength: 6 });
    const readCatalogSnapshot = async () => [
      (await openStoredCatalog(catalogDatabase, EVENT_ID)).content.entryTable,
      await Promise.all(participationIds.map((id) => readProducts(catalogDatabase, EVENT_ID, id))),
    ];

    const property = fc.asyncProperty(
      listings,
      listings,
      fc.subarray(participationIds),
      async (initial, changed, ids) => {
        const changedIds = changed.map(({ id }) => id);
        const removedParticipationIds = ids.filter((id) => !changedIds.includes(id));
        const unchanged = initial.filter(({ id }) => !ids.includes(id) && !changedIds.includes(id));
        current = await storeFullCatalog(catalogDatabase, createCatalogResponse(initial, { spaceCodes }));
        await storeDelta(changed, { removedParticipationIds });
        const afterDelta = await readCatalogSnapshot();

        await storeFullCatalog(
          catalogDatabase,
          createCatalogResponse([...changed, ...unchanged], { spaceCodes }),
        );

        expect(afterDelta).toEqual(await readCatalogSnapshot());
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

test.each([
  "UPDATE catalog_entries SET entry_table_json = '{\"columns'",
  "UPDATE catalog_halls SET layout_json = '{\"spaces' WHERE hall = 'West'",
])('opening fails after %s', async (statement) => {
  await catalogDatabase.runTransaction((connection) => connection.runAsync(statement));

  await expect(openStoredCatalog(catalogDatabase, EVENT_ID)).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

test.each([
  ['iOS', { loaded: 500 }],
  ['Android', { loaded: 0 }],
  ['Android without compression', { loaded: 0, progress: 0 }],
])('a download reports half of the transfer as 0.4 on %s', async (_, progressEvent) => {
  const request = { responseText: 'x'.repeat(500), getResponseHeader: () => '1000' };
  const httpAdapter = async (config) => {
    config.onDownloadProgress({ ...progressEvent, event: { target: request } });
    return { status: 200, headers: {}, data: FULL_RESPONSE };
  };
  const api = createApiClient({ httpAdapter, getLanguage: () => 'en' });
  const onProgress = jest.fn();

  await downloadCatalog(api, catalogDatabase, EVENT_ID, { onProgress });

  expect(onProgress).toHaveBeenNthCalledWith(1, 0.4);
});

test('the size of a stored catalog counts UTF-8 bytes', async () => {
  const [before] = await listStoredCatalogs(catalogDatabase);

  await storeDelta([{ ...APPLE, products: [{ title: 'Zine新刊' }] }]);

  expect(await listStoredCatalogs(catalogDatabase)).toMatchObject([
    { eventId: 1, eventName: 'Summer Market', byteCount: before.byteCount + 6 },
  ]);
});

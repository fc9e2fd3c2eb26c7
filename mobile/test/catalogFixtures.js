import { formatSpaceCode } from '@meguri/common/spaceCodes';
import { createCatalogContent } from '../src/utils/catalog/catalogContent';
import { createCatalog } from '../src/utils/catalog/createCatalog';

/** @type {import('@meguri/common/schema').Event} */
export const TEST_EVENT = {
  id: 1,
  name: 'Summer Market',
  startDate: '2037-08-14',
  endDate: '2037-08-15',
  venueName: 'Harbor Hall',
  timeZone: 'Asia/Tokyo',
  bannerUrl: null,
  status: 'published',
  applicationsEnabled: false,
  applyOpensAt: null,
  applyClosesAt: null,
  singleFeeYen: 7000,
  doubleFeeYen: 14000,
  cutWidth: 635,
  cutHeight: 903,
  genres: ['Comics', 'Poetry'],
  terms: '',
  paymentDeadline: null,
  layoutVersion: 1,
  catalogVersion: 1,
  circleCount: 0,
};

export function createEventsResponse(events) {
  return { serverTime: new Date().toISOString(), events };
}

/** Creates a row of spaces, with IDs from 1, from codes such as `East A-01a` in space order. */
function createSpaces(codes) {
  return codes.map((code, index) => {
    const [, hall, block, number, side = null] = code.match(/^(.+) (.+)-(\d+)([a-z])?$/);
    const space = { id: index + 1, day: null, hall, block, number: Number(number), side };
    return { ...space, code: formatSpaceCode([space]), x: index * 10, y: 0, w: 10, h: 8, rotation: 0 };
  });
}

/**
 * Creates a full `GET /events/1/catalog` response. Each listing is one participation, with `id` and `circleId`
 * from 1 by default: `{name, repNameKana, day, spaceCodes: ['East A-01a'], products: [{title}], ...}`.
 * `spaceCodes` lists the whole layout, by default the listings' spaces.
 * @returns {import('@meguri/common/schema').Catalog}
 */
export function createCatalogResponse(
  listings,
  { spaceCodes, landmarks = [], event, catalogVersion = 1 } = {},
) {
  const layoutCodes = spaceCodes ?? [...new Set(listings.flatMap((listing) => listing.spaceCodes ?? []))];
  const circlesById = new Map();
  const participations = [];
  const allProducts = [];

  listings.forEach((listing, index) => {
    const {
      id = index + 1,
      circleId = id,
      day = 1,
      cutUrl = null,
      spaceCodes = [],
      products = [],
      ...circle
    } = listing;
    const names = { name: `Circle ${circleId}`, nameKana: '', repName: '', repNameKana: '' };
    circlesById.set(circleId, { id: circleId, ...names, genre: 'Comics', ...circle });
    participations.push({
      id,
      circleId,
      day,
      cutUrl,
      spaceIds: spaceCodes.map((code) => layoutCodes.indexOf(code) + 1),
    });
    products.forEach((product, productIndex) => {
      const defaults = { priceYen: 500, hasSample: false, adult: false, soldOut: false };
      allProducts.push({ id: id * 100 + productIndex, participationId: id, ...defaults, ...product });
    });
  });

  return {
    event: { ...TEST_EVENT, ...event, catalogVersion },
    catalogVersion,
    layoutVersion: 1,
    full: true,
    circles: [...circlesById.values()],
    participations,
    products: allProducts,
    removedParticipationIds: [],
    spaces: createSpaces(layoutCodes),
    landmarks,
  };
}

/** Creates a `sinceVersion` response, by default version 2 without a layout. */
export function createDeltaResponse(listings, { removedParticipationIds = [], hasLayout, ...options } = {}) {
  const response = createCatalogResponse(listings, { catalogVersion: 2, ...options });
  const layout = hasLayout ? {} : { spaces: null, landmarks: null };
  return { ...response, ...layout, full: false, removedParticipationIds };
}

/** Creates the object that `useCatalog` returns. The parameters are those of `createCatalogResponse`. */
export function createTestCatalog(listings, options) {
  return createCatalog(createCatalogContent(createCatalogResponse(listings, options)));
}

/** Creates a `GET /checks` response from partial checks, in order, and partial shopping items. */
export function createChecksResponse(checks = [], items = []) {
  const updatedAt = '2020-01-01T00:00:00.000Z';
  const checkDefaults = {
    checked: true,
    colorLabel: 'red',
    memo: '',
    visited: false,
    day: 1,
    circleName: null,
    withdrawnAt: null,
  };
  const itemDefaults = { productId: null, priceYen: 500, quantity: 1, status: 'planned', deleted: false };
  return {
    serverTime: new Date().toISOString(),
    checks: checks.map((check, index) => ({
      ...checkDefaults,
      updatedAt,
      sortOrder: (index + 1) * 10,
      ...check,
    })),
    items: items.map((item, index) => ({ ...itemDefaults, updatedAt, id: `item-${index + 1}`, ...item })),
  };
}

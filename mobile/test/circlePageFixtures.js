import { createCatalogResponse, createChecksResponse } from './catalogFixtures';
import { createMessage, createMessagePage } from './messageFixtures';

export const CIRCLE_PATH = 'events/1/circles/1';
export const REPRESENTATIVE_ID = '00000000-0000-4000-8000-000000000002';

export const CIRCLE_DETAIL = {
  id: 1,
  ownerUserId: REPRESENTATIVE_ID,
  name: '星屑ランプ',
  bio: 'We draw cities at night.',
  links: [],
  iconUrl: null,
  products: [],
  artworks: [{ id: 7, circleId: 1, title: 'Lanterns', imageUrls: ['/media/page.png'], videoUrl: null }],
  withheldAdultCount: 0,
};

/** @type {import('@meguri/common/schema').Block} */
export const REPRESENTATIVE_BLOCK = {
  userId: REPRESENTATIVE_ID,
  displayName: 'Yamada',
  circleId: 1,
  circleName: '星屑ランプ',
  createdAt: '2027-01-05T03:00:00Z',
};

/** Creates the routes of `CIRCLE_PATH`: a checked circle with a representative and one message. */
export function createCirclePageRoutes(overrides) {
  const listing = {
    name: '星屑ランプ',
    repName: 'Yamada',
    spaceCodes: ['East B-09a'],
    products: [{ title: 'Art book' }],
  };
  return {
    'GET /events/1/catalog': createCatalogResponse([listing]),
    'GET /checks': createChecksResponse([{ participationId: 1 }]),
    'GET /circles/1': CIRCLE_DETAIL,
    'GET /circles/1/messages': createMessagePage([createMessage()]),
    'GET /blocks': { blocks: [] },
    ...overrides,
  };
}

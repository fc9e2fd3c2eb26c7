import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { createCatalogResponse, createChecksResponse } from './catalogFixtures';
import { renderApp, TEST_USER } from './renderApp';

/** The drawing is hidden from screen readers, so queries for its parts need this option. */
export const IN_DRAWING = { includeHiddenElements: true };

const MAP_LISTINGS = [
  { id: 1, name: 'Stardust Lamp', spaceCodes: ['East A-14a'], cutUrl: '/media/lamp.png' },
  {
    id: 2,
    name: 'Sakura Books',
    spaceCodes: ['East A-14b'],
    products: [{ title: 'Postcard', soldOut: true }],
  },
  { id: 3, name: 'Mountain Coffee', spaceCodes: ['West B-01a'] },
  { id: 4, name: 'Saturn Records', spaceCodes: ['West B-01a'], day: 2 },
  { id: 5, name: 'Night Flight', spaceCodes: ['East A-14a'], day: 2 },
  { id: 6, name: 'Unplaced Press' },
];
const SPACE_CODES = ['East A-14a', 'East A-14b', 'East A-15a', 'West B-01a', 'West B-01b'];

function fireLayout(element, height) {
  return fireEventAsync(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

/**
 * Opens the Map tab as `user`, at 390 by 760 points. East is then one row of three spaces, centered at y 430:
 * A-14a at x 130, A-14b at x 195 and the vacant A-15a at x 260.
 */
export async function renderMap({ checks, items, blocks = [], query = '', user = TEST_USER } = {}) {
  const routes = {
    'GET /events/1/catalog': createCatalogResponse(MAP_LISTINGS, { spaceCodes: SPACE_CODES }),
    'GET /checks': createChecksResponse(checks, items),
    'GET /blocks': { blocks },
    'POST /auth/login': { token: 'new-token', user: TEST_USER },
  };
  const app = await renderApp({ path: `events/1/map${query}`, routes, user });
  await fireLayout(await screen.findByTestId('map-viewport'), 760);
  await fireLayout(screen.getByTestId('map-top-edge'), 100);
  await screen.findByRole('img', { name: /^Map of/ });
  return { ...app, routes };
}

export async function findCardText(text) {
  return within(await screen.findByTestId('map-card')).findByText(text);
}

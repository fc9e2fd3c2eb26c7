import { screen } from '@testing-library/react-native';
import { createCatalogResponse, createChecksResponse } from './catalogFixtures';
import { renderApp, TEST_USER } from './renderApp';

export const LISTINGS = [
  { id: 1, name: 'Lamp', spaceCodes: ['East A-01a'], products: [{ title: 'Postcard', soldOut: true }] },
  { id: 2, name: 'Books', spaceCodes: ['East A-02a'] },
  { id: 3, name: 'Coffee', spaceCodes: ['East A-03a'] },
  { id: 4, name: 'Records', spaceCodes: ['East A-04a'], day: 2 },
];

/** Opens My checks, signed in. `PUT /checks` has no route by default, so edits stay queued. */
export async function renderMyChecks({ checks, items, blocks = [] } = {}) {
  const routes = {
    'GET /events/1/catalog': createCatalogResponse(LISTINGS),
    'GET /checks': createChecksResponse(checks, items),
    'GET /blocks': { blocks },
  };
  return { routes, ...(await renderApp({ path: 'events/1/checks', routes, user: TEST_USER })) };
}

export function listRowNames() {
  return screen
    .queryAllByRole('checkbox', { name: /^Visited / })
    .map((checkbox) => checkbox.props.accessibilityLabel.replace('Visited ', ''));
}

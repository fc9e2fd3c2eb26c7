import { screen } from '@testing-library/react-native';
import { createCatalogResponse, createChecksResponse } from '../../test/catalogFixtures';
import { pressButton } from '../../test/interactions';
import { renderApp, TEST_USER } from '../../test/renderApp';
import { createTestSqlite } from '../../test/sqlite';

async function renderWithUnreadableChecks(path) {
  const sqlite = createTestSqlite();
  await sqlite.corruptDatabase('user.db');
  const routes = {
    'GET /events/1/catalog': createCatalogResponse([{ spaceCodes: ['East A-01a'] }]),
    'GET /checks': createChecksResponse(),
  };
  await renderApp({ path, routes, user: TEST_USER, adapters: { sqlite } });
  return sqlite;
}

beforeEach(() => {
  // Background tasks log the unreadable file.
  jest.spyOn(console, 'warn').mockImplementation();
});

test.each(['circles', 'map', 'checks'])(
  'the %s tab shows an error when the stored checks are unreadable',
  async (tab) => {
    await renderWithUnreadableChecks(`events/1/${tab}`);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  },
);

test('no toast repeats the error', async () => {
  await renderWithUnreadableChecks('events/1/checks');
  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.getAllByText(/Your data on this phone is damaged/)).toHaveLength(1);
});

test('"Try again" reads the stored checks again', async () => {
  const sqlite = await renderWithUnreadableChecks('events/1/checks');
  await screen.findByRole('button', { name: 'Try again' });
  await sqlite.deleteDatabase('user.db');
  await sqlite.openDatabase('user.db');

  await pressButton('Try again');

  expect(await screen.findByText('Nothing checked yet')).toBeVisible();
});

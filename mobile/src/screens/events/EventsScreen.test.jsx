import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createEventsResponse, TEST_EVENT } from '../../../test/catalogFixtures';
import { OPEN_EVENT } from '../../../test/circleFixtures';
import { createDeferred } from '../../../test/deferred';
import { resumeApp } from '../../../test/deviceEvents';
import { refuseWith } from '../../../test/httpStub';
import { pressButton } from '../../../test/interactions';
import { flushQueryUpdates } from '../../../test/queries';
import { renderApp, restartApp } from '../../../test/renderApp';
import { readEventList } from '../../database/events';
import { createDatabases } from '../../database/schema';

function renderEvents(events) {
  return renderApp({ routes: { 'GET /events': createEventsResponse(events) } });
}

test('shows "No events yet" when nothing is published', async () => {
  await renderEvents([]);

  expect(await screen.findByText('No events yet')).toBeVisible();
});

test('lists an event with its dates and venue', async () => {
  await renderEvents([TEST_EVENT]);

  const [, row] = await screen.findAllByRole('button', { name: /Summer Market/ });
  expect(row).toHaveTextContent(/Fri 14 – Sat 15 August 2037.*Harbor Hall/);
});

test('marks the card and the row of an event whose application window is open', async () => {
  await renderEvents([OPEN_EVENT]);

  expect(await screen.findAllByText('Applications open')).toHaveLength(2);
});

test('lists a finished event under "Past events"', async () => {
  await renderEvents([{ ...TEST_EVENT, status: 'finished' }]);

  expect(await screen.findByText('Past events')).toBeVisible();
  expect(screen.queryByText('Coming up')).toBeNull();
});

test('"Try again" loads the events after a failure', async () => {
  const routes = {};
  await renderApp({ routes });
  await screen.findByText('No connection');
  routes['GET /events'] = createEventsResponse([TEST_EVENT]);

  await pressButton('Try again');

  expect(await screen.findByText('Coming up')).toBeVisible();
});

test('pulling to refresh shows a new event', async () => {
  const routes = { 'GET /events': createEventsResponse([]) };
  await renderApp({ routes });
  await screen.findByText('No events yet');
  routes['GET /events'] = createEventsResponse([TEST_EVENT]);

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Coming up')).toBeVisible();
});

test('a late response of an earlier refresh does not replace a newer list', async () => {
  const lateResponse = createDeferred();
  const routes = { 'GET /events': createEventsResponse([]) };
  await renderApp({ routes });
  await screen.findByText('No events yet');
  routes['GET /events'] = () => lateResponse.promise;
  await resumeApp();
  routes['GET /events'] = createEventsResponse([TEST_EVENT]);
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await screen.findByText('Coming up');

  await act(async () => lateResponse.resolve(createEventsResponse([])));
  await flushQueryUpdates();

  expect(screen.getByText('Coming up')).toBeVisible();
});

test('a server error during a refresh is shown above the stored events', async () => {
  const routes = { 'GET /events': createEventsResponse([TEST_EVENT]) };
  await renderApp({ routes });
  await screen.findByText('Coming up');
  routes['GET /events'] = refuseWith(500, { code: 'internal', message: 'The server failed.' });

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('The server failed.')).toBeVisible();
  expect(screen.getByText('Coming up')).toBeVisible();
});

test('the stored events show offline when user.db is corrupt', async () => {
  const { adapters } = await renderEvents([TEST_EVENT]);
  await screen.findByText('Coming up');
  await adapters.sqlite.corruptDatabase('user.db');

  await restartApp(adapters);

  expect(await screen.findByText('Coming up')).toBeVisible();
});

test('the event list is stored again when its first write finds catalog.db corrupt', async () => {
  const response = createDeferred();
  const { adapters } = await renderEvents([TEST_EVENT]);
  await screen.findByText('Coming up');
  await restartApp(adapters, { routes: { 'GET /events': () => response.promise } });
  await screen.findByText('Coming up');
  await adapters.sqlite.corruptDatabase('catalog.db');

  await act(async () => response.resolve(createEventsResponse([TEST_EVENT])));

  const { catalogDatabase } = createDatabases(adapters.sqlite);
  await waitFor(async () =>
    expect(await readEventList(catalogDatabase)).toMatchObject({ events: [{ id: 1 }] }),
  );
});

import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createRepresentativeRoutes,
  createSubmittedApplication,
  PAYMENT_INSTRUCTIONS,
} from '../../../test/circleFixtures';
import { createDeferred } from '../../../test/deferred';
import { resumeApp } from '../../../test/deviceEvents';
import { refuseWith } from '../../../test/httpStub';
import { renderApp, restartApp, TEST_USER } from '../../../test/renderApp';

test('signed out, the tab explains what it is for', async () => {
  await renderApp({ path: 'applications' });

  expect(await screen.findByText('Take part as a circle')).toBeVisible();
});

test('an empty list shows "No applications yet"', async () => {
  await renderApp({ path: 'applications', user: TEST_USER, routes: createRepresentativeRoutes() });

  expect(await screen.findByText('No applications yet')).toBeVisible();
});

test('offline, the tab says that it needs a connection', async () => {
  await renderApp({ path: 'applications', user: TEST_USER });

  expect(await screen.findByText('Offline. Applications and payments need a connection.')).toBeVisible();
});

test('a live update changes the status', async () => {
  const routes = createRepresentativeRoutes({ applications: [createSubmittedApplication()] });
  const { sendLiveUpdate } = await renderApp({ path: 'applications', user: TEST_USER, routes });
  await screen.findByText('Payment due');

  routes['GET /applications'] = { applications: [createSubmittedApplication({ status: 'paid' })] };
  await sendLiveUpdate({ type: 'application', applicationId: 1 });

  expect(await screen.findByText('Paid')).toBeVisible();
});

test('a live update during the first download changes the status', async () => {
  const response = createDeferred();
  const listApplications = jest.fn(() => response.promise);
  const routes = { ...createRepresentativeRoutes(), 'GET /applications': listApplications };
  const { sendLiveUpdate } = await renderApp({ path: 'applications', user: TEST_USER, routes });
  await waitFor(() => expect(listApplications).toHaveBeenCalled());

  routes['GET /applications'] = { applications: [createSubmittedApplication({ status: 'paid' })] };
  await sendLiveUpdate({ type: 'application', applicationId: 1 });
  await act(async () => response.resolve({ applications: [createSubmittedApplication()] }));

  expect(await screen.findByText('Paid')).toBeVisible();
});

test.each(['applications', 'applications/1'])('%s says why a refresh failed', async (path) => {
  const routes = createRepresentativeRoutes({ applications: [createSubmittedApplication()] });
  await renderApp({ path, user: TEST_USER, routes });
  await screen.findByText('Payment due');
  routes['GET /applications'] = refuseWith(500, { code: 'internal', message: 'Server error.' });

  await resumeApp();

  expect(await screen.findByText('Server error.')).toBeVisible();
});

test('a partly paid application shows the remainder instead of the fee', async () => {
  const payment = { ...PAYMENT_INSTRUCTIONS, amountYen: 220 };
  const applications = [createSubmittedApplication({ receivedYen: 6780, payment })];
  const routes = createRepresentativeRoutes({ applications });

  await renderApp({ path: 'applications', user: TEST_USER, routes });

  expect(await screen.findByText('¥220')).toBeVisible();
  expect(screen.getByText('Left to pay')).toBeVisible();
});

test('an application with a refund due shows that amount', async () => {
  const applications = [
    createSubmittedApplication({ status: 'paid', payment: null, refundStatus: 'due', refundYen: 1000 }),
  ];
  const routes = createRepresentativeRoutes({ applications });

  await renderApp({ path: 'applications', user: TEST_USER, routes });

  expect(await screen.findByText('¥1,000')).toBeVisible();
  expect(screen.getByText('Refund due')).toBeVisible();
});

describe('after an offline restart', () => {
  const participations = [{ id: 1, day: 1, spaceCode: 'East A-01a', productCount: 0 }];
  const applications = [createSubmittedApplication({ status: 'accepted', participations })];
  let adapters;

  beforeEach(async () => {
    const routes = createRepresentativeRoutes({ applications });
    ({ adapters } = await renderApp({ path: 'applications', user: TEST_USER, routes }));
    await screen.findByText('East A-01a');
  });

  test('an accepted application shows its space', async () => {
    await restartApp(adapters, { path: 'applications' });

    expect(await screen.findByText('East A-01a')).toBeVisible();
  });

  test("another user does not get the first user's applications", async () => {
    await restartApp(adapters, { path: 'applications', user: { ...TEST_USER, id: 'other-user' } });

    expect(await screen.findByText('No connection')).toBeVisible();
  });
});

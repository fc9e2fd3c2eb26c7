import { screen } from '@testing-library/react-native';
import {
  createApplication,
  createRepresentativeRoutes,
  createSubmittedApplication,
} from '../../../test/circleFixtures';
import { pressButton } from '../../../test/interactions';
import { renderApp, TEST_USER } from '../../../test/renderApp';
import { renderApplication } from '../../../test/renderApplication';
import { createTestSqlite } from '../../../test/sqlite';
import { createDatabases } from '../../database/schema';
import { saveUserResource } from '../../database/userData';

test('an unpaid application is cancelled after a confirmation', async () => {
  const routes = await renderApplication();
  const cancelled = createSubmittedApplication({ status: 'cancelled', cancelledAt: '2027-01-03T00:00:00Z' });
  routes['POST /applications/1/cancel'] = () => {
    routes['GET /applications'] = { applications: [cancelled] };
    return cancelled;
  };

  await pressButton('Cancel application');
  await pressButton('Yes, cancel it');

  expect(await screen.findByRole('listitem', { name: /Cancelled/ })).toBeVisible();
});

test('a draft offers "Cancel application"', async () => {
  const routes = createRepresentativeRoutes({ applications: [createApplication()] });

  await renderApp({ path: 'applications/1', user: TEST_USER, routes });

  expect(await screen.findByRole('button', { name: 'Cancel application' })).toBeEnabled();
});

test.each(['applications', 'applications/1'])('a cancelled draft shows no fee at %s', async (path) => {
  const application = createApplication({
    status: 'cancelled',
    cancelledAt: '2027-01-03T00:00:00Z',
    feeYen: 0,
  });
  const routes = createRepresentativeRoutes({ applications: [application] });

  await renderApp({ path, user: TEST_USER, routes });

  await screen.findByText('Summer Market');
  expect(screen.queryByText('¥0')).not.toBeOnTheScreen();
});

test('a paid application cannot be cancelled', async () => {
  await renderApplication({ status: 'paid', paidAt: '2027-01-03T00:00:00Z' });

  expect(screen.queryByText('Cancel application')).toBeNull();
});

test("a link to another user's application shows that it was not found", async () => {
  await renderApp({ path: 'applications/2', user: TEST_USER, routes: createRepresentativeRoutes() });

  expect(await screen.findByText('Not found')).toBeVisible();
});

test.each([{ status: 'paid' }, { status: 'rejected', refundStatus: 'due', refundYen: 7000 }])(
  'a $status application that was stored without payment totals shows its receipt offline',
  async (fields) => {
    const application = createSubmittedApplication({
      ...fields,
      paidAt: '2027-01-03T00:00:00Z',
      receivedYen: undefined,
      manuallyConfirmedYen: undefined,
      refundedYen: undefined,
      canReplaceCut: undefined,
    });
    const sqlite = createTestSqlite();
    const { userDatabase } = createDatabases(sqlite);
    await saveUserResource(userDatabase, TEST_USER.id, 'applications', { value: [application] });

    await renderApp({ path: 'applications/1', user: TEST_USER, adapters: { sqlite } });

    expect(await screen.findByText('¥7,000 paid')).toBeVisible();
  },
);

import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  createRepresentativeRoutes,
  createSubmittedApplication,
  PAYMENT_INSTRUCTIONS,
} from '../../../test/circleFixtures';
import { pressButton } from '../../../test/interactions';
import { renderApp, TEST_USER } from '../../../test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PAID_AT = '2027-01-03T00:00:00Z';

async function renderApplication(fields) {
  const routes = createRepresentativeRoutes({ applications: [createSubmittedApplication(fields)] });
  await renderApp({ path: 'applications/1', user: TEST_USER, routes });
  await screen.findByText('Submitted');
  return routes;
}

test('a reported transfer does not invite a second one', async () => {
  await renderApplication({ transferReportedAt: PAID_AT });

  expect(screen.getByText('Waiting for confirmation')).toBeVisible();
  expect(screen.queryByText('Pay now')).toBeNull();
});

test('a failed payment request offers "Pay now" again', async () => {
  await renderApplication();

  await pressButton('Pay now');

  await screen.findByText('Payment could not start');
  expect(screen.getByRole('button', { name: 'Pay now' })).toBeEnabled();
});

test('the amount is copied as plain digits', async () => {
  const routes = await renderApplication();
  routes['POST /applications/1/pay'] = PAYMENT_INSTRUCTIONS;
  await pressButton('Pay now');

  await pressButton('Copy: Amount');

  expect(setStringAsync).toHaveBeenCalledWith('7000');
});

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

test('a paid application cannot be cancelled', async () => {
  await renderApplication({ status: 'paid', paidAt: PAID_AT });

  expect(screen.queryByText('Cancel application')).toBeNull();
});

test('a rejected application shows the refund that is due', async () => {
  await renderApplication({
    status: 'rejected',
    paidAt: PAID_AT,
    decidedAt: '2027-01-04T00:00:00Z',
    refundStatus: 'due',
    refundYen: 7000,
  });

  expect(screen.getByText('Refund of ¥7,000 due')).toBeVisible();
});

test("a link to another user's application shows that it was not found", async () => {
  await renderApp({ path: 'applications/2', user: TEST_USER, routes: createRepresentativeRoutes() });

  expect(await screen.findByText('Not found')).toBeVisible();
});

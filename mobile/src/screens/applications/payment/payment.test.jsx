import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import {
  createRepresentativeRoutes,
  createSubmittedApplication,
  PAYMENT_INSTRUCTIONS,
} from '../../../../test/circleFixtures';
import { openDeepLink } from '../../../../test/deviceEvents';
import { refuseAsUnauthorized } from '../../../../test/httpStub';
import { dismissSignIn, pressButton, submitSignInForm } from '../../../../test/interactions';
import { renderApp, TEST_USER } from '../../../../test/renderApp';
import { renderApplication } from '../../../../test/renderApplication';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const PAID_AT = '2027-01-03T00:00:00Z';
const OVERPAID = { status: 'paid', paidAt: PAID_AT, receivedYen: 8000, refundYen: 1000 };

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

describe('after a payment request gets a 401 and Sign in is dismissed', () => {
  let routes;

  beforeEach(async () => {
    routes = await renderApplication();
    routes['POST /applications/1/pay'] = refuseAsUnauthorized;
    await pressButton('Pay now');
    await dismissSignIn();
  });

  test('"Pay now" is not offered', () => {
    expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();
  });

  test('signing in shows the transfer details', async () => {
    routes['POST /auth/login'] = { token: 'new-token', user: TEST_USER };
    routes['POST /applications/1/pay'] = PAYMENT_INSTRUCTIONS;

    await pressButton('Sign in');
    await submitSignInForm();

    expect(await screen.findByText('Amount')).toBeVisible();
  });
});

test('retracting a transfer report opens Sign in again after it was dismissed', async () => {
  const routes = await renderApplication({ transferReportedAt: PAID_AT });
  routes['DELETE /applications/1/transfer-report'] = refuseAsUnauthorized;
  await pressButton('I have not made the transfer yet');
  await dismissSignIn();

  await pressButton('I have not made the transfer yet');

  expect(await screen.findByText('Welcome back')).toBeVisible();
});

test('the amount is copied as plain digits', async () => {
  const routes = await renderApplication();
  routes['POST /applications/1/pay'] = PAYMENT_INSTRUCTIONS;
  await pressButton('Pay now');

  await pressButton('Copy: Amount');

  expect(setStringAsync).toHaveBeenCalledWith('7000');
});

describe('a payment that is confirmed behind a deep link', () => {
  async function confirmBehindDeepLink() {
    const routes = createRepresentativeRoutes({ applications: [createSubmittedApplication()] });
    routes['POST /applications/1/pay'] = PAYMENT_INSTRUCTIONS;
    const { sendLiveUpdate } = await renderApp({ path: 'applications/1/payment', user: TEST_USER, routes });
    await screen.findByText('Amount');
    await openDeepLink('privacy');

    routes['GET /applications'] = {
      applications: [createSubmittedApplication({ status: 'paid', paidAt: PAID_AT })],
    };
    await sendLiveUpdate({ type: 'application' });
    await waitFor(() =>
      expect(screen.queryByText('Amount', { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
  }

  test('does not close the linked screen', async () => {
    await confirmBehindDeepLink();

    expect(screen.getByRole('heading', { name: 'Privacy notice' })).toBeVisible();
  });

  test('shows its receipt when the linked screen closes', async () => {
    await confirmBehindDeepLink();

    await pressButton('Back');

    expect(await screen.findByText('¥7,000 paid')).toBeVisible();
  });
});

test('a rejected application shows the refund that is due', async () => {
  await renderApplication({
    status: 'rejected',
    paidAt: PAID_AT,
    decidedAt: '2027-01-04T00:00:00Z',
    receivedYen: 7000,
    refundStatus: 'due',
    refundYen: 7000,
  });

  expect(screen.getByLabelText('Refund due: ¥7,000')).toBeVisible();
  expect(screen.getByText('Refund of ¥7,000 due')).toBeVisible();
});

test('a partial payment shows what was received and what remains', async () => {
  await renderApplication({ receivedYen: 6780, payment: { ...PAYMENT_INSTRUCTIONS, amountYen: 220 } });

  expect(screen.getByLabelText('Received: ¥6,780')).toBeVisible();
  expect(screen.getByLabelText('Left to pay: ¥220')).toBeVisible();
  expect(screen.getByText(/Please transfer the remaining ¥220/)).toBeVisible();
});

test('an excess payment shows its refund due', async () => {
  await renderApplication({ ...OVERPAID, refundStatus: 'due' });

  expect(screen.getByLabelText('Refund due: ¥1,000')).toBeVisible();
});

test('a refunded excess does not show the fee as refunded', async () => {
  await renderApplication({ ...OVERPAID, refundStatus: 'refunded', refundedYen: 1000 });

  expect(screen.getByLabelText('Refunded: ¥1,000')).toBeVisible();
  expect(screen.queryByText('¥7,000 refunded')).toBeNull();
});

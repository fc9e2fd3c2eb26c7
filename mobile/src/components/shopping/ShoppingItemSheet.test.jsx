import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { createChecksResponse } from '../../../test/catalogFixtures';
import { openDeepLink } from '../../../test/deviceEvents';
import { refuseAsUnauthorized } from '../../../test/httpStub';
import { fillField, pressButton, pressButtonTwice, submitSignInForm } from '../../../test/interactions';
import { TEST_USER } from '../../../test/renderApp';
import { renderMyChecks } from '../../../test/renderMyChecks';

jest.mock('expo-crypto', () => jest.requireActual('../../../test/mocks/expoCrypto'));

async function openItemSheet() {
  await pressButton('Lamp');
  await pressButton('Add an item');
}

async function startNewItem(title) {
  const app = await renderMyChecks({ checks: [{ participationId: 1 }] });
  await openItemSheet();
  await fillField('Item', title);
  return app;
}

async function expireSessionAndSignIn({ routes, sendLiveUpdate }, user) {
  const checksResponse = routes['GET /checks'];
  routes['GET /checks'] = refuseAsUnauthorized;
  await sendLiveUpdate({ type: 'checks', eventId: 1 });
  await screen.findByLabelText('Email');
  Object.assign(routes, { 'GET /checks': checksResponse, 'POST /auth/login': { token: 'new-token', user } });
  await submitSignInForm();
}

test("Undo in a check's sheet restores an item that the server had rejected", async () => {
  const { routes } = await startNewItem('Sticker');
  routes['PUT /checks'] = { rejections: [{ index: 0, code: 'item_limit_reached', message: 'Refused.' }] };
  await pressButton('Add to list');
  await screen.findByText('Not synced. Refused.');
  const sheet = within(screen.getByTestId('modal'));
  await fireEventAsync.press(sheet.getByText('Sticker'));
  await pressButton('Remove item');

  await fireEventAsync.press(await sheet.findByText('Undo'));

  expect(await screen.findByRole('checkbox', { name: 'Bought Sticker' })).toBeOnTheScreen();
});

test('an item needs no price', async () => {
  await startNewItem('Free paper');

  await pressButton('Add to list');

  expect(await screen.findByRole('checkbox', { name: 'Bought Free paper' })).toBeOnTheScreen();
});

test('a double tap on Add to list adds one item', async () => {
  await startNewItem('Sticker');

  await pressButtonTwice('Add to list');

  expect(await screen.findAllByRole('checkbox', { name: 'Bought Sticker' })).toHaveLength(1);
});

test('Save restores an item that another phone removed while it was being edited', async () => {
  const checks = [{ participationId: 1 }];
  const item = { participationId: 1, title: 'Sticker' };
  const { routes, sendLiveUpdate } = await renderMyChecks({ checks, items: [item] });
  await pressButton('Lamp');
  await fireEventAsync.press(within(screen.getByTestId('modal')).getByText('Sticker'));
  await fillField('Item', 'Sticker set');
  routes['GET /checks'] = createChecksResponse(checks, [{ ...item, deleted: true }]);
  await sendLiveUpdate({ type: 'checks', eventId: 1 });
  await waitFor(() => expect(screen.queryByText('Sticker')).not.toBeOnTheScreen());

  await pressButton('Save');

  expect(await screen.findByRole('checkbox', { name: 'Bought Sticker set' })).toBeOnTheScreen();
});

test('a price above the limit is refused', async () => {
  await startNewItem('Painting');
  await fillField('Price in yen', '100001');

  await pressButton('Add to list');

  expect(await screen.findByRole('alert')).toHaveTextContent(/100,000/);
});

test('closing the form asks before it discards typed text', async () => {
  await startNewItem('Sticker');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('the question about discarding disappears when the typed text is deleted', async () => {
  await startNewItem('Sticker');
  await pressButton('Close');

  await fillField('Item', '');

  expect(screen.queryByText('Your changes are not saved yet.')).not.toBeOnTheScreen();
});

test('a failed save keeps the typed text', async () => {
  const { adapters } = await startNewItem('Sticker');
  adapters.sqlite.setDiskFull(true);

  await pressButton('Add to list');

  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Sticker');
});

test('typed text is restored after a link has covered the sheet', async () => {
  await startNewItem('Stick');
  await openDeepLink('events/1/circles/2');
  await pressButton('Back');

  await pressButton('Add an item');

  expect(await screen.findByLabelText('Item')).toHaveDisplayValue('Stick');
});

test('typed text is restored after the session has expired', async () => {
  await expireSessionAndSignIn(await startNewItem('Stick'), TEST_USER);

  await openItemSheet();

  expect(await screen.findByLabelText('Item')).toHaveDisplayValue('Stick');
});

test('another user who signs in does not get the typed text', async () => {
  await expireSessionAndSignIn(await startNewItem('Stick'), { ...TEST_USER, id: 'other-user' });

  await openItemSheet();

  expect(await screen.findByLabelText('Item')).toHaveDisplayValue('');
});

test('the text of a saved item is not restored', async () => {
  await startNewItem('Sticker');
  await pressButton('Add to list');

  await pressButton('Add an item');

  expect(await screen.findByLabelText('Item')).toHaveDisplayValue('');
});

test('discarded text is not restored', async () => {
  await startNewItem('Stick');
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Add an item');

  expect(await screen.findByLabelText('Item')).toHaveDisplayValue('');
});

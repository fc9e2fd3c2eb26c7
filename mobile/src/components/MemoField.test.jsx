import { screen, waitFor } from '@testing-library/react-native';
import { changeAppState, openDeepLink } from '../../test/deviceEvents';
import { listRequestBodies } from '../../test/httpStub';
import { fillField, pressButton } from '../../test/interactions';
import { restartApp } from '../../test/renderApp';
import { renderMyChecks } from '../../test/renderMyChecks';

// Otherwise the pause in typing would save the memo, whichever trigger a test is about.
jest.mock('use-debounce', () => {
  const library = jest.requireActual('use-debounce');
  return {
    ...library,
    useDebouncedCallback: (callback) => library.useDebouncedCallback(callback, 3_600_000),
  };
});

const LONG_MEMO = 'a'.repeat(201);

async function typeMemo(text) {
  const device = await renderMyChecks({ checks: [{ participationId: 1, memo: 'Old memo' }] });
  await pressButton('Lamp');
  await fillField('Memo', text);
  return device;
}

function expectSentMemo({ requests }, memo) {
  return waitFor(() =>
    expect(listRequestBodies(requests, 'PUT /checks')[0]).toMatchObject({ edits: [{ memo }] }),
  );
}

test('the memo is saved at once when the app moves to the background', async () => {
  const device = await typeMemo('New book');

  await changeAppState('background');

  await expectSentMemo(device, 'New book');
});

test("a memo over the limit is still in the field after leaving for the circle's page", async () => {
  await typeMemo(LONG_MEMO);

  await pressButton('View circle');

  await screen.findByRole('button', { name: 'Next circle' });
  expect(await screen.findByDisplayValue(LONG_MEMO)).toBeVisible();
});

test('a memo over the limit is still in the field after a restart', async () => {
  const { adapters } = await typeMemo(LONG_MEMO);
  await changeAppState('background');

  await restartApp(adapters, { path: 'events/1/circles/1' });

  expect(await screen.findByDisplayValue(LONG_MEMO)).toBeVisible();
});

test('discarding a memo over the limit restores the saved one', async () => {
  await typeMemo(LONG_MEMO);
  await pressButton('Close');
  await pressButton('Lamp');

  await pressButton('Discard');

  expect(await screen.findByDisplayValue('Old memo')).toBeVisible();
});

test('a memo over the limit is gone after a second screen of its circle has discarded it', async () => {
  await typeMemo(LONG_MEMO);
  await pressButton('View circle');
  await screen.findByRole('button', { name: 'Next circle' });
  await fillField('Memo', `${LONG_MEMO}b`);
  await changeAppState('inactive');
  await openDeepLink('terms');
  await openDeepLink('events/1/circles/1');
  await pressButton('Discard');

  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByDisplayValue('Old memo')).toBeVisible();
});

test('a memo that a full disk refused can be saved later', async () => {
  const device = await typeMemo('New book');
  device.adapters.sqlite.setDiskFull(true);
  await pressButton('Close');
  await pressButton('Lamp');
  await screen.findByText('This memo is not saved yet.');
  device.adapters.sqlite.setDiskFull(false);

  await pressButton('Save');

  await expectSentMemo(device, 'New book');
});

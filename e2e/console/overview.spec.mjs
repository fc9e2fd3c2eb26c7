import { confirmAction } from '../support/console.mjs';
import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';

test('an event without applications shows its circles in place of fees', async ({
  server,
  page,
  openConsole,
}) => {
  const event = await server.importEvent();

  await openConsole({ account: await server.createAdministrator(), path: `/events/${event.id}` });

  await expect(page.getByRole('main').getByRole('group')).toHaveText([
    'Circles3In the catalog',
    'Spaces filled4of 64 across all days',
  ]);
});

test('a published event can be finished', async ({ server, page, openConsole }) => {
  const event = await server.importEvent();
  await openConsole({ account: await server.createAdministrator(), path: `/events/${event.id}` });

  await confirmAction(page.getByRole('main'), 'Finish event');

  expect((await server.api.get(`/events/${event.id}`)).status).toBe('finished');
});

test('the confirmation to publish a finished event says what changes', async ({
  server,
  page,
  openConsole,
}) => {
  const event = await server.importEvent();
  const administrator = await server.createAdministrator();
  await administrator.api.post(`/admin/events/${event.id}/finish`);
  await openConsole({ account: administrator, path: `/events/${event.id}` });

  await getButton(page, 'Publish event').click();

  await expect(page.getByRole('dialog')).toContainText('It is no longer marked as finished.');
});

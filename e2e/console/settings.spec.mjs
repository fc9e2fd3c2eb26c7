import { dispatchVisibilityChange, followSidebarLink, submitDialog } from '../support/console.mjs';
import { expect, test as base } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createImageFile, pickFiles } from '../support/files.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

const test = base.extend({
  timezoneId: 'America/Los_Angeles',
  event: [
    async ({ server, openConsole }, provide) => {
      const { event, organizer } = await createOrganizedEvent(server);
      await openConsole({ account: organizer, path: `/events/${event.id}/settings` });
      await provide({ ...event, organizer });
    },
    { auto: true },
  ],
});

async function saveSettings(page) {
  await expect(page.getByText('You have unsaved changes.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Everything is saved.')).toBeVisible();
}

async function updateAsAdministrator(server, event, fields) {
  const { api } = await server.createAdministrator();
  const path = `/admin/events/${event.id}`;
  await api.put(path, { ...(await api.get(path)), ...fields });
}

test('times are read in the event’s zone, not the browser’s', async ({ server, page, event }) => {
  await page.getByRole('textbox', { name: 'Applications close' }).fill('2099-07-01 00:00');
  await saveSettings(page);

  expect((await server.api.get(`/events/${event.id}`)).applyClosesAt).toBe('2099-06-30T15:00:00Z');
});

test('a chosen banner is saved with the settings', async ({ server, page, event }) => {
  await pickFiles(getButton(page, 'Choose image'), await createImageFile({ width: 1200, height: 600 }));
  await saveSettings(page);

  expect((await server.api.get(`/events/${event.id}`)).bannerUrl).toMatch(/^\/media\//);
});

test('text that is typed during a save stays, as an unsaved change', async ({ page }) => {
  await page.getByLabel('Venue').fill('Lakeside Hall');
  const pendingSave = new Promise((resolve) => page.route('**/admin/events/*', resolve, { times: 1 }));
  await getButton(page, 'Save').click();
  const saveRoute = await pendingSave;

  await page.getByLabel('Terms').fill('No open flames.');
  await saveRoute.continue();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Terms')).toHaveValue('No open flames.');
  await expect(page.getByText('You have unsaved changes.')).toBeVisible();
});

test('the server’s refusal is shown at its field', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Applications close' });
  await field.fill('2020-01-01 00:00');
  await getButton(page, 'Save').click();

  await expect(field).toHaveAccessibleDescription('Applications must close after they open.');
});

test('a deadline without a time is refused, not cleared', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Payment deadline' });
  await field.fill('2099-07-01');
  await getButton(page, 'Save').click();

  await expect(field).toHaveAccessibleDescription('Enter a valid date and time, such as 2027-08-14 18:00.');
});

test('leaving with unsaved changes asks first and can keep them', async ({ page }) => {
  await page.getByLabel('Venue').fill('Lakeside Hall');

  await followSidebarLink(page, 'Circles');
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Venue')).toHaveValue('Lakeside Hall');
});

test('signing out with unsaved changes asks first and can keep them', async ({ page }) => {
  await page.getByLabel('Venue').fill('Lakeside Hall');

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByLabel('Venue')).toHaveValue('Lakeside Hall');
});

test('unsaved changes can be saved after an expired session is renewed', async ({ server, page, event }) => {
  await page.getByLabel('Venue').fill('Lakeside Hall');
  await event.organizer.api.post('/auth/logout');
  await getButton(page, 'Save').click();

  await page.getByLabel('Password').fill(event.organizer.password);
  await submitDialog(page, 'Sign in');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Everything is saved.')).toBeVisible();
  expect((await server.api.get(`/events/${event.id}`)).venueName).toBe('Lakeside Hall');
});

test('an unedited field shows another organizer’s change when the tab becomes visible', async ({
  server,
  page,
  event,
}) => {
  await page.getByLabel('Venue').fill('Lakeside Hall');
  await updateAsAdministrator(server, event, { name: 'Sakura Comic Fair 13' });

  await dispatchVisibilityChange(page);

  await expect(page.getByLabel('Event name')).toHaveValue('Sakura Comic Fair 13');
  await expect(page.getByLabel('Venue')).toHaveValue('Lakeside Hall');
});

test('saving keeps a fee that another organizer changed after the page loaded', async ({
  server,
  page,
  event,
}) => {
  await page.getByLabel('Venue').fill('Lakeside Hall');
  await updateAsAdministrator(server, event, { singleFeeYen: 8000 });

  await saveSettings(page);

  expect(await server.api.get(`/events/${event.id}`)).toMatchObject({
    singleFeeYen: 8000,
    venueName: 'Lakeside Hall',
  });
});

import { confirmAction, submitDialog } from '../support/console.mjs';
import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { waitForMail } from '../support/mail.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

async function submitSignInForm(page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
}

test('signing in leads to the requested page', async ({ server, page, openConsole }) => {
  const { event, organizer } = await createOrganizedEvent(server);
  await openConsole({ path: `/events/${event.id}/circles` });

  await submitSignInForm(page, organizer);

  await expect(page.getByRole('row', { name: '星屑ランプ' })).toBeVisible();
});

test('a wrong password shows an error and keeps the email address', async ({ server, page, openConsole }) => {
  const { email } = await server.signUp();
  await openConsole();

  await submitSignInForm(page, { email, password: 'wrong-password' });

  await expect(page.getByRole('alert')).toContainText('password');
  await expect(page.getByLabel('Email')).toHaveValue(email);
});

test('a mailed code sets a new password and signs in', async ({ server, page, openConsole }) => {
  const { email } = await server.createAdministrator();
  await openConsole({ path: '/reset-password' });
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send code').click();
  const mail = await waitForMail(server, { to: email });

  await page.getByLabel('8-digit code').fill(mail.text.match(/\d{8}/)[0]);
  await page.getByLabel('New password').fill('another-password');
  await getButton(page, 'Set password and sign in').click();

  await expect(getButton(page, 'New event')).toBeVisible();
});

test('requesting another code keeps the email address', async ({ page, openConsole }) => {
  await openConsole({ path: '/reset-password' });
  await page.getByLabel('Email').fill('organizer@example.com');
  await getButton(page, 'Send code').click();

  await getButton(page, 'Request another code').click();

  await expect(page.getByLabel('Email')).toHaveValue('organizer@example.com');
});

test('a revoked session asks the user to sign in again', async ({ server, page, openConsole }) => {
  const administrator = await server.createAdministrator();
  await administrator.api.post('/auth/logout');

  await openConsole({ account: administrator });

  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
});

test('signing out of a revoked session lets another user sign in', async ({ server, page, openConsole }) => {
  const { administrator, organizer } = await createOrganizedEvent(server);
  await administrator.api.post('/auth/logout');
  await openConsole({ account: administrator });

  await submitDialog(page, 'Sign out');
  await submitSignInForm(page, organizer);

  await expect(page.getByText('Fair Office')).toBeVisible();
});

test('the next user of a browser sees none of the previous user’s events', async ({
  server,
  page,
  openConsole,
}) => {
  const { organizer } = await createOrganizedEvent(server);
  await openConsole({ account: organizer });
  await expect(page.getByText('Sakura Comic Fair 12')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await submitSignInForm(page, await server.signUp());

  await expect(page.getByText('No events yet')).toBeVisible();
});

test('signing out does not wait for the server', async ({ server, page, openConsole }) => {
  await openConsole({ account: await server.createAdministrator() });
  const pendingRevocation = new Promise((resolve) => page.route('**/auth/logout', resolve));

  await getButton(page, 'Sign out').click();
  await pendingRevocation;

  expect(await page.evaluate(() => localStorage.getItem('console.session'))).toBe('null');
});

test('a user who organizes no event cannot create one', async ({ server, page, openConsole }) => {
  await openConsole({ account: await server.signUp() });

  await expect(page.getByText('Ask your Meguri administrator to appoint')).toBeVisible();
  await expect(getButton(page, 'New event')).toBeHidden();
});

test('an organizer cannot open another organizer’s event', async ({ server, page, openConsole }) => {
  const { organizer } = await createOrganizedEvent(server);
  const otherEvent = await server.importEvent({ event: { name: 'Autumn Market' } });

  await openConsole({ account: organizer, path: `/events/${otherEvent.id}/applications` });

  await expect(page.getByText('This page is not available')).toBeVisible();
});

test('an organizer has no access to reports', async ({ server, page, openConsole }) => {
  const { organizer } = await createOrganizedEvent(server);

  await openConsole({ account: organizer, path: '/reports' });

  await expect(page.getByText('This page is not available')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Reports' })).toBeHidden();
});

test('an administrator appoints an organizer', async ({ server, page, openConsole }) => {
  const { event, administrator } = await createOrganizedEvent(server);
  const user = await server.signUp({ displayName: 'Mika' });
  await openConsole({ account: administrator, path: `/events/${event.id}/organizers` });

  await getButton(page, 'Add organizer').click();
  await page.getByLabel('Email').fill(user.email);
  await submitDialog(page, 'Add organizer');

  await expect(page.getByText('Mika')).toBeVisible();
  expect((await user.api.get('/admin/events')).events).toHaveLength(1);
});

test('a removed organizer loses the event', async ({ server, page, openConsole }) => {
  const { event, administrator, organizer } = await createOrganizedEvent(server);
  await openConsole({ account: administrator, path: `/events/${event.id}/organizers` });

  await confirmAction(page.getByRole('main'), 'Remove');

  expect((await organizer.api.get('/admin/events')).events).toEqual([]);
});

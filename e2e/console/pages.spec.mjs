import { dispatchVisibilityChange, followSidebarLink } from '../support/console.mjs';
import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

test('a page that failed to load can be retried', async ({ server, page, context, openConsole }) => {
  const { event, organizer } = await createOrganizedEvent(server);
  await openConsole({ account: organizer, path: `/events/${event.id}` });
  await expect(page.getByText('Steps to opening day')).toBeVisible();
  await context.route('**/participations?*', (route) => route.abort(), { times: 1 });
  await followSidebarLink(page, 'Circles');

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('row', { name: '星屑ランプ' })).toBeVisible();
});

test('a page that fails to render can be left through the sidebar', async ({ server, page, openConsole }) => {
  const { event, organizer } = await createOrganizedEvent(server);
  await page.route('**/overview', (route) => route.fulfill({ json: {} }));
  await openConsole({ account: organizer, path: `/events/${event.id}` });
  await expect(page.getByText('Something went wrong.')).toBeVisible();

  await followSidebarLink(page, 'Circles');

  await expect(page.getByRole('row', { name: '星屑ランプ' })).toBeVisible();
});

test.describe('after a failed refresh', () => {
  test.beforeEach(async ({ server, page, openConsole }) => {
    const { event, organizer } = await createOrganizedEvent(server);
    await openConsole({ account: organizer, path: `/events/${event.id}/circles` });
    await expect(page.getByRole('row', { name: '星屑ランプ' })).toBeVisible();
    await page.route('**/participations?*', (route) => route.abort(), { times: 1 });
    await dispatchVisibilityChange(page);
  });

  test('the page keeps its data and says that it may be out of date', async ({ page }) => {
    await expect(page.getByText('may be out of date')).toBeVisible();
    await expect(page.getByRole('row', { name: '星屑ランプ' })).toBeVisible();
  });

  test('a successful retry removes the notice', async ({ page }) => {
    await getButton(page, 'Try again').click();

    await expect(page.getByText('may be out of date')).toBeHidden();
  });
});

test('no page is wider than a 320 px screen', async ({ server, page, openConsole }) => {
  const { event, administrator } = await createOrganizedEvent(server);
  await page.setViewportSize({ width: 320, height: 640 });
  await openConsole({ account: administrator, path: `/events/${event.id}` });

  for (const name of [
    'Applications',
    'Payments',
    'Layout',
    'Placement',
    'Circles',
    'Organizers',
    'Settings',
    'Overview',
    'Reports',
    'Events',
  ]) {
    await getButton(page, 'Menu').click();
    await followSidebarLink(page, name);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name === 'Overview' ? event.name : name);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(320);
  }
});

import { OPEN_APPLICATIONS } from './support/builders.mjs';
import { fillField, getButton, getVisibleText } from './support/controls.mjs';
import { test as base, expect } from './support/fixtures.mjs';
import {
  createArtwork,
  createRepresentative,
  createSubmittedApplication,
  publishApplication,
} from './support/representative.mjs';

const DIMMED_TILE_COLOR = 'rgb(229, 231, 235)';
const TINTED_TILE_COLOR = 'rgb(209, 250, 229)';

const test = base.extend({
  /** The circle 夜間飛行社 of `representative`, published at an event with one artwork. */
  listing: async ({ server }, provide) => {
    const event = await server.importEvent({ event: OPEN_APPLICATIONS });
    const representative = await createRepresentative(server);
    await publishApplication(server, await createSubmittedApplication(representative, event));
    const artwork = await createArtwork(representative, 'Night flight');
    const { circleId } = artwork;
    await provide({
      event,
      representative,
      artwork,
      circleId,
      path: `/events/${event.id}/circles/${circleId}`,
    });
  },
});

async function returnToSettings(page) {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
}

async function openEvent(page) {
  await page.getByRole('tab', { name: 'Events' }).click();
  await getButton(page, /Sakura Comic Fair 12/)
    .first()
    .click();
}

test.describe('a circle whose representative is blocked', () => {
  const getCircleRow = (page) => getButton(page, /夜間飛行社/);
  const getCutImage = (page) => getCircleRow(page).locator('> [aria-hidden]');

  async function openBlockedUsers(page) {
    await getButton(page, 'Back').click();
    await returnToSettings(page);
    await getButton(page, /Blocked users/).click();
  }

  test.beforeEach(async ({ server, listing, openApp }) => {
    const account = await server.signUp({ displayName: 'Aoi' });
    const page = await openApp({ account, path: `/events/${listing.event.id}/circles` });
    await getCircleRow(page).click();
    await getButton(page, 'More').click();
    await getButton(page, 'Block the representative').click();
    await getButton(page, 'Block').click();
    await expect(page.getByText('You blocked this circle’s representative')).toBeVisible();
  });

  test('hides its artworks', async ({ page }) => {
    await expect(getButton(page, /Night flight/)).toBeHidden();
  });

  test('is dimmed in the list', async ({ page }) => {
    await getButton(page, 'Back').click();

    await expect(getCutImage(page)).toHaveCSS('background-color', DIMMED_TILE_COLOR);
  });

  test('is listed under Blocked users', async ({ page }) => {
    await openBlockedUsers(page);

    await expect(getVisibleText(page, '夜間飛行社')).toBeVisible();
  });

  test('is restored by unblocking', async ({ page }) => {
    await openBlockedUsers(page);

    await getButton(page, 'Unblock Haruka').click();

    await expect(page.getByText('Nobody is blocked')).toBeVisible();
    await getButton(page, 'Back').click();
    await openEvent(page);
    await expect(getCutImage(page)).toHaveCSS('background-color', TINTED_TILE_COLOR);
    await getCircleRow(page).click();
    await expect(getButton(page, /Night flight/)).toBeVisible();
  });
});

test('a message and its reply arrive live on the other phone', async ({
  server,
  listing,
  openApp,
  openAppOnSecondPhone,
}) => {
  const attendeePage = await openApp({
    account: await server.signUp({ displayName: 'Aoi' }),
    path: listing.path,
  });
  const circlePage = await openAppOnSecondPhone({ account: listing.representative, path: '/my-circle' });
  await expect(getButton(circlePage, /^Messages/)).toBeVisible();

  await getButton(attendeePage, 'Write a message').click();
  await fillField(attendeePage, 'Your message', '取り置きできますか？');
  await getButton(attendeePage, 'Send').click();
  await getButton(circlePage, /1 unread/).click();
  await getButton(circlePage, 'Reply to Aoi').click();
  await fillField(circlePage, 'Your reply', '14時までお取り置きします。');
  await getButton(circlePage, 'Send').click();

  await expect(attendeePage.getByText('14時までお取り置きします。')).toBeVisible();
});

test('the representative deletes a message from the inbox', async ({ server, listing, openApp }) => {
  const author = await server.signUp({ displayName: 'Aoi' });
  await author.api.post(`/circles/${listing.circleId}/messages`, { body: 'Cheap printing!' });
  const page = await openApp({ account: listing.representative, path: '/my-circle/messages' });

  await getButton(page, 'Options for the message from Aoi').click();
  await getButton(page, 'Delete message').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No messages yet')).toBeVisible();
});

test('a reported artwork reaches the administrators', async ({ server, listing, openApp }) => {
  const page = await openApp({ account: await server.signUp(), path: listing.path });
  await getButton(page, /Night flight/).click();

  await getButton(page, 'Report artwork').click();
  await page.getByRole('radio', { name: 'Copyright infringement' }).click();
  await getButton(page, 'Send report').click();

  const { api } = await server.createAdministrator();
  await expect
    .poll(() => api.get('/admin/reports'))
    .toMatchObject({ reports: [{ targetType: 'artwork', reason: 'copyright' }] });
});

test.describe('an adult artwork', () => {
  test.beforeEach(async ({ listing: { representative, artwork } }) => {
    const { id, title, imageUrls } = artwork;
    await representative.api.put(`/artworks/${id}`, { title, imageUrls, adult: true });
  });

  test('shows after the age confirmation', async ({ server, listing, openApp }) => {
    const page = await openApp({ account: await server.signUp(), path: listing.path });
    await expect(page.getByText('Adult content is hidden.')).toBeVisible();

    await returnToSettings(page);
    await page.getByRole('switch', { name: /Show adult content/ }).click();
    await getButton(page, 'I am 18 or older').click();

    await openEvent(page);
    await getButton(page, /夜間飛行社/).click();
    await expect(getButton(page, 'Night flight, 18+, 1 image')).toBeVisible();
  });

  test('is not available offline after opting out', async ({ server, listing, openApp, context }) => {
    const account = await server.signUp();
    account.user = await account.api.patch('/me', { adultConfirmed: true });
    const page = await openApp({ account, path: listing.path });
    await expect(getButton(page, /Night flight/)).toBeVisible();

    await returnToSettings(page);
    await page.getByRole('switch', { name: /Show adult content/ }).click();
    await expect(page.getByRole('switch', { checked: false })).toBeVisible();

    await context.setOffline(true);
    await openEvent(page);
    await getButton(page, /夜間飛行社/).click();
    await expect(page.getByText('The profile and images need a connection.')).toBeVisible();
  });
});

test('a deletion request removes the circle from the catalog at once', async ({
  listing,
  openApp,
  openAppOnSecondPhone,
}) => {
  const attendeePage = await openAppOnSecondPhone({ path: listing.path });
  await expect(getButton(attendeePage, /Night flight/)).toBeVisible();
  const page = await openApp({ account: listing.representative, path: '/settings/data-deletion' });

  await getButton(page, 'Request data deletion').click();
  await getButton(page, 'Delete my data').click();
  await expect(page.getByText('We received your request on')).toBeVisible();

  await attendeePage.reload();
  await expect(attendeePage.getByText('Not in the catalog')).toBeVisible();
});

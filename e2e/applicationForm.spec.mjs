import { OPEN_APPLICATIONS } from './support/builders.mjs';
import { getButton, getField, getVisibleText } from './support/controls.mjs';
import { createImageFile, pickFiles } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  createRepresentative,
  createSubmittedApplication,
  OWN_CIRCLE,
  publishApplication,
} from './support/representative.mjs';

async function openForm({ server, openApp }) {
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });
  return openApp({ account: await createRepresentative(server), path: `/events/${event.id}/apply` });
}

async function advanceToCutStep(page, days = [1]) {
  await getButton(page, 'Next: space and days').click();
  for (const day of days) await page.getByRole('checkbox', { name: `Day ${day}` }).check();
  await getButton(page, 'Next: circle cut').click();
}

async function advanceFromCutToReview(page) {
  await pickFiles(getButton(page, 'From Files'), await createImageFile());
  await expect(page.getByText('Cut added')).toBeVisible();
  await getButton(page, 'Next: genre').click();
  await page.getByRole('checkbox', { name: 'I agree to the event’s terms' }).click();
  await getButton(page, 'Next: review').click();
  await expect(page.getByText('Step 5 of 6')).toBeVisible();
}

test('a cut of the wrong size is rejected with the required size', async ({ server, openApp }) => {
  const page = await openForm({ server, openApp });
  await advanceToCutStep(page);

  await pickFiles(getButton(page, 'From Photos'), await createImageFile({ width: 636 }));

  await expect(page.getByRole('alert')).toContainText('must be a PNG or JPEG of 635 × 903 pixels');
});

test('a rejected cut is accepted after cropping', async ({ server, openApp }) => {
  const page = await openForm({ server, openApp });
  await advanceToCutStep(page);
  await pickFiles(getButton(page, 'From Photos'), await createImageFile({ width: 801, height: 700 }));

  await getButton(page, 'Crop to 635 × 903').click();
  await page.getByRole('radio', { name: 'Right' }).click();
  await getButton(page, 'Use this cut').click();

  await expect(page.getByText('Cut added')).toBeVisible();
});

test('the review of a single space for two days shows ¥14,000', async ({ server, openApp }) => {
  const page = await openForm({ server, openApp });

  await advanceToCutStep(page, [1, 2]);
  await advanceFromCutToReview(page);

  await expect(page.getByLabel('Fee: ¥14,000')).toContainText('¥14,000');
});

test.describe('in a short window, Next scrolls to', () => {
  test.use({ viewport: { width: 320, height: 480 } });

  async function openDetailsStep({ server, openApp }, circleFields) {
    const event = await server.importEvent({ event: OPEN_APPLICATIONS });
    const account = await createRepresentative(server, circleFields);
    const page = await openApp({ account, path: `/events/${event.id}/apply` });
    await advanceToCutStep(page);
    await pickFiles(getButton(page, 'From Files'), await createImageFile());
    await expect(page.getByText('Cut added')).toBeVisible();
    await getButton(page, 'Next: genre').click();
    return page;
  }

  test('a missing consent', async ({ server, openApp }) => {
    const page = await openDetailsStep({ server, openApp });

    await getButton(page, 'Next: review').click();

    await expect(getVisibleText(page, 'Agree to the event’s terms to apply.')).toBeInViewport();
  });

  test('a missing genre, also at the second press', async ({ server, openApp }) => {
    const page = await openDetailsStep({ server, openApp }, { genre: '' });
    const genreButton = page.getByRole('button', { name: /^Genre at this event/ });
    await getButton(page, 'Next: review').click();
    await page.getByRole('checkbox').check();
    await expect(genreButton).not.toBeInViewport();

    await getButton(page, 'Next: review').click();

    await expect(genreButton).toBeInViewport();
  });
});

test('"Copy from past application" fills in the snapshot, not the profile', async ({ server, openApp }) => {
  const account = await createRepresentative(server);
  const pastEvent = await server.importEvent({ event: { ...OPEN_APPLICATIONS, name: 'Winter Market' } });
  await createSubmittedApplication(account, pastEvent);
  await account.api.put('/me/circle', { name: '朝', nameKana: 'あさ', repName: '昼', repNameKana: 'ひる' });
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });
  const page = await openApp({ account, path: `/events/${event.id}/apply` });

  await getButton(page, 'Copy from past application').click();
  await getButton(page, /Winter Market/).click();

  await expect(getField(page, 'Circle name')).toHaveValue('夜間飛行社');
  await expect(getField(page, 'Circle name reading')).toHaveValue('やかんひこうしゃ');
  await expect(getField(page, 'Representative name')).toHaveValue('月島ゆう');
  await expect(getField(page, 'Representative name reading')).toHaveValue('つきしまゆう');
});

test('text typed while offline survives a restart', async ({ server, openApp, context }) => {
  const page = await openForm({ server, openApp });
  await expect(page.getByText('Step 1 of 6')).toBeVisible();
  await context.setOffline(true);
  await getField(page, 'Circle name').fill('書きかけの名前');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await context.setOffline(false);

  await page.reload();

  await expect(getField(page, 'Circle name')).toHaveValue('書きかけの名前');
});

test('a draft survives a failed upload and a restart', async ({ server, openApp }) => {
  const page = await openForm({ server, openApp });
  await advanceToCutStep(page, [2]);
  await page.route('**/media?*', (route) => route.abort());
  await pickFiles(getButton(page, 'From Photos'), await createImageFile());
  await expect(page.getByText('Not uploaded')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Step 3 of 6')).toBeVisible();
  await getButton(page, 'Back to the previous step').click();
  await expect(page.getByRole('checkbox', { name: 'Day 2' })).toBeChecked();
});

test('a failed upload succeeds on retry', async ({ server, openApp }) => {
  const page = await openForm({ server, openApp });
  await advanceToCutStep(page);
  await page.route('**/media?*', (route) => route.abort(), { times: 1 });
  await pickFiles(getButton(page, 'From Photos'), await createImageFile());

  await getButton(page, 'Try again').click();

  await expect(page.getByText('Cut added')).toBeVisible();
});

test('a new user applies and lists a product that another user sees', async ({
  server,
  openApp,
  openAppOnSecondPhone,
}) => {
  test.slow();
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });
  const credentials = { email: 'yu@example.com', password: 'correct-password' };
  const path = `/events/${event.id}/circles`;
  const page = await openApp({ path });

  await test.step('sign up', async () => {
    await getButton(page, 'Apply as circle').click();
    await page.getByRole('link', { name: 'Create an account' }).click();
    await getField(page, 'Display name').fill('Yu');
    await getField(page, 'Email').fill(credentials.email);
    await getField(page, 'Password').fill(credentials.password);
    await getField(page, 'Password').press('Enter');
  });

  await test.step('apply and report the transfer', async () => {
    await getField(page, 'Circle name').fill(OWN_CIRCLE.name);
    await getField(page, 'Circle name reading').fill(OWN_CIRCLE.nameKana);
    await getField(page, 'Representative name').fill(OWN_CIRCLE.repName);
    await getField(page, 'Representative name reading').fill(OWN_CIRCLE.repNameKana);
    await getField(page, 'Main genre (optional)').fill(OWN_CIRCLE.genre);
    await advanceToCutStep(page);
    await advanceFromCutToReview(page);
    await getButton(page, 'Submit application').click();
    await getButton(page, 'I have made the transfer').click();
    await getButton(page, 'View application').click();
  });

  await test.step('receive the space by a live update', async () => {
    const { applications } = await (await server.signIn(credentials)).api.get('/applications');
    await publishApplication(server, applications[0]);
    await expect(getVisibleText(page, 'East A-02a')).toBeVisible();
  });

  await test.step('add a product', async () => {
    await getButton(page, 'Edit product list').click();
    await getButton(page, 'Add product').click();
    await pickFiles(getButton(page, 'Choose image'), await createImageFile());
    await expect(getButton(page, 'Change image')).toBeVisible();
    await getField(page, 'Title').fill('夜間飛行の記録');
    await getField(page, 'Price in yen').fill('１２００');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Product saved')).toBeVisible();
  });

  const attendeePage = await openAppOnSecondPhone({ account: await server.signUp(), path });
  await getButton(attendeePage, /夜間飛行社/).click();
  await expect(getButton(attendeePage, /^夜間飛行の記録 ¥1,200/)).toBeVisible();
});

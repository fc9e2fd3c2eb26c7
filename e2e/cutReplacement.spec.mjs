import path from 'node:path';
import { OPEN_APPLICATIONS } from './support/builders.mjs';
import { getButton } from './support/controls.mjs';
import { createImageFile, pickFiles } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  createRepresentative,
  createSubmittedApplication,
  publishApplication,
} from './support/representative.mjs';
import { takeDownCircle } from './support/takeDown.mjs';

async function openPublishedApplication({ server, openApp }) {
  const account = await createRepresentative(server);
  const event = await server.importEvent({ event: OPEN_APPLICATIONS });
  const application = await createSubmittedApplication(account, event);
  await publishApplication(server, application);
  return { account, application, page: await openApp({ account, path: `/applications/${application.id}` }) };
}

test('a cropped replacement appears in an attendee’s open catalog', async ({
  server,
  openApp,
  openAppOnSecondPhone,
}) => {
  const { account, application, page } = await openPublishedApplication({ server, openApp });
  const attendeePage = await openAppOnSecondPhone({ path: `/events/${application.eventId}/circles` });
  await expect(attendeePage.getByText('夜間飛行社').first()).toBeVisible();

  await getButton(page, 'Replace circle cut').click();
  await pickFiles(getButton(page, 'From Photos'), await createImageFile({ width: 801, height: 700 }));
  await getButton(page, 'Crop to 635 × 903').click();
  await getButton(page, 'Use this cut').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Cut saved')).toBeVisible();
  const { cutUrl } = await account.api.get(`/applications/${application.id}`);
  expect(cutUrl).not.toBe(application.cutUrl);
  await expect(attendeePage.locator(`img[src*="${path.parse(cutUrl).name}"]`).first()).toBeVisible();
});

test('the file of a taken-down cut is refused', async ({ server, openApp }) => {
  const { application, page } = await openPublishedApplication({ server, openApp });
  await takeDownCircle(server, await server.createAdministrator(), application.circleId);

  await getButton(page, 'Add a new cut').click();
  await pickFiles(getButton(page, 'From Photos'), await createImageFile());

  await expect(page.getByText('This image was removed after a report')).toBeVisible();
});

test('the offer to crop a rejected cut is in view on a small phone', async ({ page, server, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPublishedApplication({ server, openApp });
  await getButton(page, 'Replace circle cut').click();

  await pickFiles(getButton(page, 'From Photos'), await createImageFile({ width: 636 }));

  await expect(getButton(page, 'Crop to 635 × 903')).toBeInViewport({ ratio: 1 });
});

import { findWcagViolations } from '../support/accessibility.mjs';
import { EVENT_PAGE_NAMES, getTopDialog, previewImport, waitUntilLoaded } from '../support/console.mjs';
import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createCsvFile } from '../support/files.mjs';
import {
  createOrganizedEvent,
  createPaidApplication,
  createUnpaidApplication,
} from '../support/organizer.mjs';

/** Each page's buttons that open a dialog or a calendar. */
const DIALOG_BUTTON_NAMES = {
  applications: ['海猫通信'],
  payments: ['Import statement'],
  layout: ['Generate a hall', 'Remove hall', 'Add landmark'],
  circles: ['Profile'],
  settings: ['Calendar: First day'],
};

async function expectNoViolations(page, stateName) {
  await waitUntilLoaded(page);
  expect.soft(await findWcagViolations(page), stateName).toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('the sign-in pages meet WCAG AA', async ({ page, openConsole }) => {
      await openConsole();
      await getButton(page, 'Sign in').click();
      await expectNoViolations(page, 'sign-in with errors');

      await openConsole({ path: '/reset-password' });
      await expectNoViolations(page, 'password reset');
    });

    test('an administrator’s pages meet WCAG AA', async ({ server, page, openConsole }) => {
      const { event, administrator } = await createOrganizedEvent(server);
      const { circleId } = event.findParticipation('星屑ランプ');
      const { api } = await server.signUp();
      await api.post('/reports', { targetType: 'circle', targetId: circleId, reason: 'spam' });
      await api.post('/deletion-requests');

      for (const path of ['/', '/reports', '/deletion-requests', '/unknown']) {
        await openConsole({ account: administrator, path });
        await expectNoViolations(page, path);
      }
    });

    test('an event’s pages and dialogs meet WCAG AA', async ({ server, page, openConsole }) => {
      const { event, organizer } = await createOrganizedEvent(server);
      await createPaidApplication(server, { event, organizer }, { name: '海猫通信' });
      await createUnpaidApplication(server, event, { name: '雨宿り文庫' });
      await openConsole({ account: organizer, path: `/events/${event.id}` });
      await expectNoViolations(page, 'overview');

      for (const pageName of EVENT_PAGE_NAMES) {
        await openConsole({ path: `/events/${event.id}/${pageName}` });
        await expectNoViolations(page, pageName);
        for (const buttonName of DIALOG_BUTTON_NAMES[pageName] ?? []) {
          await getButton(page, buttonName).first().click();
          await expect(getTopDialog(page)).toBeVisible();
          await expectNoViolations(page, buttonName);
          await page.keyboard.press('Escape');
        }
      }
    });
  });
}

test('a list that overflows is a named tab stop', async ({ server, page, openConsole }) => {
  const { event, organizer } = await createOrganizedEvent(server);
  await openConsole({ account: organizer, path: `/events/${event.id}/layout` });
  const overlappingRows = Array.from(
    { length: 40 },
    (_, index) => `West,C,${index + 1},${index * 50},0,90,45`,
  );
  await previewImport(
    page,
    'Import layout',
    createCsvFile(['hall,block,number,x,y,w,h', ...overlappingRows]),
  );
  const list = page.getByRole('group', { name: 'These spaces overlap' });
  await expect(list).toBeVisible();

  await page.getByLabel('Remove the halls that are not in the file, with their landmarks').press('Tab');

  await expect(list).toBeFocused();
});

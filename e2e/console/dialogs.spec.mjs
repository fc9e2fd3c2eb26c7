import { followSidebarLink, getTopDialog, openCircleEditor, submitDialog } from '../support/console.mjs';
import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

/** From the second press on, the browser closes the dialogs itself. */
async function pressEscapeRepeatedly(page) {
  for (let pressCount = 0; pressCount < 5; pressCount += 1) await page.keyboard.press('Escape');

  // Each press opens or closes the prompt, except one that arrives before the dialogs have reopened.
  const prompt = getButton(page, 'Discard changes');
  await expect(async () => {
    if (!(await prompt.isVisible())) await page.keyboard.press('Escape');
    await expect(prompt).toBeVisible({ timeout: 2000 });
  }).toPass();
}

test.beforeEach(async ({ server, page, openConsole }) => {
  const { event, organizer } = await createOrganizedEvent(server);
  await openConsole({ account: organizer, path: `/events/${event.id}` });
  await followSidebarLink(page, 'Circles');
  await openCircleEditor(page, 'Profile');
  await page.getByLabel('Profile text').fill('書きかけ');
});

test('Escape asks before it discards typed text', async ({ page }) => {
  await page.keyboard.press('Escape');
  await submitDialog(page, 'Keep editing');

  await expect(page.getByLabel('Profile text')).toHaveValue('書きかけ');
});

test('discarding returns the focus to the button that opened the dialog', async ({ page }) => {
  await pressEscapeRepeatedly(page);

  await getButton(page, 'Discard changes').click();

  await expect(getButton(page.getByRole('row', { name: '星屑ランプ' }), 'Profile')).toBeFocused();
});

test('typed text can still be discarded after repeated presses of Escape', async ({ page }) => {
  await pressEscapeRepeatedly(page);

  await getButton(page, 'Discard changes').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the browser’s Back button asks before it discards typed text', async ({ page }) => {
  await page.evaluate(() => window.history.back());
  await submitDialog(page, 'Keep editing');

  await expect(page.getByLabel('Profile text')).toHaveValue('書きかけ');
});

test('a dialog cannot be dismissed while it saves, so it shows a failure', async ({ page }) => {
  const pendingSave = new Promise((resolve) => page.route('**/profile', resolve));
  await getButton(page, 'Save').click();
  const saveRoute = await pendingSave;
  await expect(getButton(page, 'Cancel')).toBeDisabled();

  await page.keyboard.press('Escape');
  await saveRoute.abort();

  await expect(getTopDialog(page).getByRole('alert')).toContainText('Meguri could not be reached');
});

import { followSidebarLink, getTopDialog, openCircleEditor, submitDialog } from '../support/console.mjs';
import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

/** Each press opens or closes the prompt, so an odd count leaves it open. */
async function pressEscapeRepeatedly(page) {
  for (let pressCount = 0; pressCount < 5; pressCount += 1) await page.keyboard.press('Escape');
}

test.beforeEach(async ({ server, page, openConsole }) => {
  const { event, organizer } = await createOrganizedEvent(server);
  await openConsole({ account: organizer, path: `/events/${event.id}` });
  await followSidebarLink(page, 'Circles');
});

test.describe('a form with typed text', () => {
  test.beforeEach(async ({ page }) => {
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

  test('Escape still closes the prompt after repeated presses', async ({ page }) => {
    await pressEscapeRepeatedly(page);

    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toHaveCount(1);
  });

  test('a held Escape counts as one press', async ({ page }) => {
    await page.keyboard.down('Escape');
    await page.keyboard.down('Escape');

    await expect(getButton(page, 'Discard changes')).toBeVisible();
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
});

test.describe('a form with typed text above another dialog', () => {
  test.beforeEach(async ({ page }) => {
    await openCircleEditor(page, 'Artworks');
    await getButton(page, 'Add artwork').click();
    await page.getByLabel('Title').fill('書きかけ');
  });

  test('keeps its text after repeated presses of Escape', async ({ page }) => {
    await pressEscapeRepeatedly(page);
    await submitDialog(page, 'Keep editing');

    await expect(page.getByLabel('Title')).toHaveValue('書きかけ');
  });

  test('keeps its text after repeated Back gestures', async ({ page }) => {
    // An Escape that no listener receives is a close request of the browser, as Android's Back gesture is.
    await page.evaluate(() =>
      window.addEventListener('keydown', (keyEvent) => keyEvent.stopPropagation(), true),
    );

    await pressEscapeRepeatedly(page);

    await expect(page.getByLabel('Title')).toHaveValue('書きかけ');
  });
});

test('Escape closes an open select and not its dialog', async ({ page }) => {
  await followSidebarLink(page, 'Layout');
  await getButton(page, 'Add landmark').click();
  await page.getByLabel('Kind').click();
  await expect(page.getByRole('option', { name: 'Restroom' })).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('option', { name: 'Restroom' })).toBeHidden();
  await expect(page.getByLabel('Kind')).toBeFocused();
});

import { expect, test } from '../support/consoleFixtures.mjs';
import { getButton } from '../support/controls.mjs';
import { createOrganizedEvent } from '../support/organizer.mjs';

test.describe('in the dialog for a new event', () => {
  test.beforeEach(async ({ server, page, openConsole }) => {
    await openConsole({ account: await server.createAdministrator() });
    await getButton(page, 'New event').click();
    await page.getByRole('textbox', { name: 'First day' }).fill('2099-12-05');
    await getButton(page, 'Calendar: First day').press('Enter');
    await expect(page.getByRole('button', { name: ' 5 December 2099, selected' })).toBeFocused();
  });

  test('the keyboard chooses a date in the calendar', async ({ page }) => {
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('textbox', { name: 'First day' })).toHaveValue('2099-12-12');
  });

  test('Escape closes only the calendar and returns the focus', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(page.getByRole('grid')).toBeHidden();
    await expect(getButton(page, 'Calendar: First day')).toBeFocused();
  });
});

test.describe('in the Japanese interface of an American browser', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test.beforeEach(async ({ server, page, openConsole }) => {
    const { event, organizer } = await createOrganizedEvent(server);
    await openConsole({ account: organizer, path: `/events/${event.id}/settings` });
    await page.getByLabel('Language').selectOption('ja');
    await page.getByRole('textbox', { name: '申込締切' }).fill('２０９９年７月１日　１８：３０');
  });

  test('full-width text is formatted year first', async ({ page }) => {
    await page.keyboard.press('Tab');

    await expect(page.getByRole('textbox', { name: '申込締切' })).toHaveValue('2099/07/01 18:30');
  });

  test('a date chosen in the calendar keeps the time', async ({ page }) => {
    await getButton(page, '申込締切をカレンダーから選ぶ').click();
    await page.getByRole('button', { name: '2099年7月15日' }).click();

    await expect(page.getByRole('textbox', { name: '申込締切' })).toHaveValue('2099/07/15 18:30');
  });
});

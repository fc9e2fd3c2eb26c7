import { dispatchVisibilityChange, openCircleEditor } from '../support/console.mjs';
import { expect, test } from '../support/consoleCircleFixtures.mjs';
import { getButton } from '../support/controls.mjs';

test('clearing the search lists every circle again', async ({ page }) => {
  await page.getByRole('searchbox').fill('星屑');
  await expect(page.getByText('1–1 of 1')).toBeVisible();

  await getButton(page, 'Clear search').click();

  await expect(page.getByText('1–3 of 3')).toBeVisible();
});

test('clearing a search without results shows the loading state, not an empty event', async ({
  page,
  event,
  openConsole,
}) => {
  await openConsole({ path: `/events/${event.id}/circles?query=none` });
  await expect(page.getByText('No results for “none”')).toBeVisible();
  await page.route('**/participations?*', () => {});

  await getButton(page, 'Clear filters').click();

  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText('No circles yet')).toBeHidden();
});

test('an editor keeps its text when a refresh removes its row from the list', async ({ page }) => {
  await openCircleEditor(page, 'Profile');
  await page.getByLabel('Profile text').fill('書きかけ');
  await page.route('**/participations?*', (route) =>
    route.fulfill({ json: { participations: [], totalCount: 0 } }),
  );

  await dispatchVisibilityChange(page);

  await expect(page.getByText('No circles yet')).toBeVisible();
  await expect(page.getByLabel('Profile text')).toHaveValue('書きかけ');
});

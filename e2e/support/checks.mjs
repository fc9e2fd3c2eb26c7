import { expect } from '@playwright/test';

/** Drags a row of My checks by its handle to the top edge of `target`. */
export async function dragRow(page, name, target) {
  const handle = page.getByRole('button', { name: `Drag to reorder ${name}` });
  const row = page.getByTestId('check-row').filter({ has: handle });
  const restingBox = await row.boundingBox();
  const targetBox = await target.boundingBox();

  await handle.hover();
  await page.mouse.down();
  // The row grows once the drag has started.
  await expect.poll(async () => (await row.boundingBox()).width).toBeGreaterThan(restingBox.width);
  const handleBox = await handle.boundingBox();
  await page.mouse.move(handleBox.x + handleBox.width / 2, targetBox.y, { steps: 30 });
  await page.mouse.up();
}

/** Lists the names of the circles that the server holds as checked, in order. */
export async function listSyncedNames(account, event) {
  const { checks } = await account.api.get(`/checks?eventId=${event.id}`);
  return checks.filter((check) => check.checked).map((check) => check.circleName);
}

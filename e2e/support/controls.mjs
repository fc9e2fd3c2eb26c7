export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens below the current one, which stay in the document. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

const LONG_PRESS_MS = 600;

/** Holds `handle` and drags it to the top edge of `target`. */
export async function dragRow(handle, target) {
  const page = handle.page();
  await handle.hover();
  const { x, y, width } = await target.boundingBox();
  await page.mouse.down();
  // A timer inside the page fires after the app's shorter long-press timers, however slow the machine is.
  await page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), LONG_PRESS_MS);
  await page.mouse.move(x + width / 2, y, { steps: 20 });
  await page.mouse.up();
}

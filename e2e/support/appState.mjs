import { expect } from '@playwright/test';

/** Runs in the browser, where `AppState` follows the document's visibility. */
export function returnToForeground() {
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

/** Retries, because a return to the foreground starts no request while the previous refresh is storing its result. */
export function refreshUntilVisible(locator) {
  return expect(async () => {
    await locator.page().evaluate(returnToForeground);
    await expect(locator).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 30_000 });
}

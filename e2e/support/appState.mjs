/** Runs in the browser, where `AppState` follows the document's visibility. */
export function returnToForeground() {
  for (const value of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

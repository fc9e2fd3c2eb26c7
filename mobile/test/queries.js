import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

/** Renders the pending updates of the query cache, so that a test can assert that nothing changed. */
export function flushQueryUpdates() {
  return act(() => new Promise((resolve) => notifyManager.schedule(resolve)));
}

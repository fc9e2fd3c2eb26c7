import { focusManager } from '@tanstack/react-query';
import { changeAppState } from '../../test/deviceEvents';
import './queryClient';

test.each([
  ['inactive', true],
  ['background', false],
])('the app state %s sets the focus of queries to %s', async (appState, expectedFocus) => {
  await changeAppState(appState);

  expect(focusManager.isFocused()).toBe(expectedFocus);
});

import { focusManager } from '@tanstack/react-query';
import { changeAppState } from '../../test/deviceEvents';
import { renderApp, restartApp } from '../../test/renderApp';
import './queryClient';

test.each([
  ['inactive', true],
  ['background', false],
])('the app state %s sets the focus of queries to %s', async (appState, expectedFocus) => {
  await changeAppState(appState);

  expect(focusManager.isFocused()).toBe(expectedFocus);
});

test('queries regain focus when a recreated activity resumes before the app mounts', async () => {
  const { adapters } = await renderApp();
  await changeAppState('background');

  await restartApp(adapters);

  expect(focusManager.isFocused()).toBe(true);
});

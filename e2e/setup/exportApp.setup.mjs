import { execFileSync } from 'node:child_process';
import { test } from '@playwright/test';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, EXPO_PROJECT_DIRECTORY } from '../../dev/support/expo.mjs';

test('export the development entry point', () => {
  test.skip(Boolean(process.env.E2E_APP_URL), 'E2E_APP_URL names a running app.');

  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify'], {
    cwd: EXPO_PROJECT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
});

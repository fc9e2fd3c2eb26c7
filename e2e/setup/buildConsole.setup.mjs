import { execSync } from 'node:child_process';
import { test } from '@playwright/test';
import { CONSOLE_PROJECT_DIRECTORY } from '../../dev/support/console.mjs';

test('build the back office', () => {
  execSync('npm run build', { cwd: CONSOLE_PROJECT_DIRECTORY });
});

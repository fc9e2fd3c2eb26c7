import { defineConfig } from '@playwright/test';
import {
  APP_EXPORT,
  baseConfig,
  BROWSER_COMMANDS,
  CONSOLE_BUILD,
  createLaunchOptions,
  HEADLESS_SHELL_COMMAND,
} from './support/baseConfig.mjs';

const CONSOLE_SPECS = 'e2e/console/*.spec.mjs';
const CONSOLE_AND_APP_SPECS = ['e2e/console/eventLifecycle.spec.mjs'];

export default defineConfig(baseConfig, {
  use: { launchOptions: createLaunchOptions([HEADLESS_SHELL_COMMAND, ...BROWSER_COMMANDS]) },
  globalSetup: './setup/createEmptyTemplate.mjs',
  projects: [
    { name: 'app', testMatch: '*.spec.mjs', testIgnore: CONSOLE_SPECS, dependencies: [APP_EXPORT] },
    {
      name: 'console',
      testMatch: CONSOLE_SPECS,
      testIgnore: CONSOLE_AND_APP_SPECS,
      dependencies: [CONSOLE_BUILD],
    },
    { name: 'console-and-app', testMatch: CONSOLE_AND_APP_SPECS, dependencies: [CONSOLE_BUILD, APP_EXPORT] },
  ],
});

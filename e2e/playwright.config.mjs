import { defineConfig } from '@playwright/test';
import {
  baseConfig,
  BROWSER_COMMANDS,
  createLaunchOptions,
  HEADLESS_SHELL_COMMAND,
} from './support/baseConfig.mjs';

export default defineConfig(baseConfig, {
  testMatch: '*.spec.mjs',
  use: { launchOptions: createLaunchOptions([HEADLESS_SHELL_COMMAND, ...BROWSER_COMMANDS]) },
  globalSetup: ['./setup/serveApp.mjs', './setup/createEmptyTemplate.mjs'],
});

import { defineConfig } from '@playwright/test';
import {
  APP_EXPORT,
  baseConfig,
  BROWSER_COMMANDS,
  CONSOLE_BUILD,
  createLaunchOptions,
  HEADLESS_SHELL_COMMAND,
} from './support/baseConfig.mjs';

const COLOR_SCHEMES = ['light', 'dark'];
const LANGUAGES = ['en', 'ja'];
const SMALL_VIEWPORT = { width: 320, height: 568 };
const MEDIUM_VIEWPORT = { width: 390, height: 844 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

const projects = [];
for (const colorScheme of COLOR_SCHEMES) {
  for (const locale of LANGUAGES) {
    projects.push({
      name: `console-${colorScheme}-${locale}`,
      testMatch: 'screenshots/console/*.screenshots.mjs',
      dependencies: [CONSOLE_BUILD],
      use: { colorScheme, locale, deviceScaleFactor: 1 },
    });
    for (const viewport of [MEDIUM_VIEWPORT, SMALL_VIEWPORT]) {
      projects.push({
        name: `${colorScheme}-${locale}-${viewport.width}`,
        dependencies: [APP_EXPORT],
        use: { colorScheme, locale, viewport },
      });
    }
  }
}
for (const locale of LANGUAGES) {
  projects.push(
    {
      name: `large-${locale}-320`,
      dependencies: [APP_EXPORT],
      use: { colorScheme: 'light', locale, viewport: SMALL_VIEWPORT, fontScale: 1.3 },
    },
    {
      name: `light-${locale}-430`,
      dependencies: [APP_EXPORT],
      use: {
        colorScheme: 'light',
        locale,
        viewport: LARGE_VIEWPORT,
        safeAreaInsets: { top: 59, bottom: 34 },
      },
    },
  );
}

// The headless shell comes last, because it draws Japanese text without bold.
const launchOptions = createLaunchOptions([...BROWSER_COMMANDS, HEADLESS_SHELL_COMMAND]);

export default defineConfig(baseConfig, {
  testMatch: 'screenshots/*.screenshots.mjs',
  globalSetup: './setup/createDemoTemplate.mjs',
  use: {
    launchOptions,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects,
});

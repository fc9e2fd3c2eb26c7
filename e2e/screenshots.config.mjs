import { defineConfig } from '@playwright/test';
import {
  baseConfig,
  BROWSER_COMMANDS,
  createLaunchOptions,
  HEADLESS_SHELL_COMMAND,
} from './support/baseConfig.mjs';

const COLOR_SCHEMES = ['light', 'dark'];
const LANGUAGES = ['en', 'ja'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const projects = [];
for (const colorScheme of COLOR_SCHEMES) {
  for (const locale of LANGUAGES) {
    projects.push({
      name: `console-${colorScheme}-${locale}`,
      testMatch: 'screenshots/console/*.screenshots.mjs',
      use: { colorScheme, locale, deviceScaleFactor: 1 },
    });
    for (const viewport of VIEWPORTS) {
      projects.push({
        name: `${colorScheme}-${locale}-${viewport.width}`,
        use: { colorScheme, locale, viewport },
      });
    }
  }
}

export default defineConfig(baseConfig, {
  testMatch: 'screenshots/*.screenshots.mjs',
  globalSetup: ['./setup/serveApp.mjs', './setup/createDemoTemplate.mjs'],
  use: {
    // The headless shell comes last, because it draws Japanese text without bold.
    launchOptions: createLaunchOptions([...BROWSER_COMMANDS, HEADLESS_SHELL_COMMAND]),
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects,
});

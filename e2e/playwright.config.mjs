import { defineConfig } from '@playwright/test';
import { baseConfig } from './support/baseConfig.mjs';

export default defineConfig(baseConfig, {
  testMatch: '*.spec.mjs',
  globalSetup: ['./setup/serveApp.mjs', './setup/createEmptyTemplate.mjs'],
});

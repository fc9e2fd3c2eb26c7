import which from 'which';

export const HEADLESS_SHELL_COMMAND = 'chromium-headless-shell';
export const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches CHROMIUM_PATH, or else the first of `commands` that is on PATH. */
export function createLaunchOptions(commands) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${commands.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  return { executablePath, args: ['--disable-gpu'] };
}

/** What the browser tests and the screenshots share. The timeouts allow for a slow, busy machine. */
export const baseConfig = {
  outputDir: '.output/results',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
  },
};

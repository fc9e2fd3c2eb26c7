import { createRequire } from 'node:module';
import { resolveRepositoryPath } from './paths.mjs';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
export const EXPO_PROJECT_DIRECTORY = resolveRepositoryPath('dev');

/** With these settings the Expo CLI needs no internet access. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Describes `expo start` for concurrently. With `lanAddress`, Expo owns the terminal so that it prints its QR code. */
export function createExpoCommand({ port, lanAddress, environment }) {
  const lanEnvironment = lanAddress && {
    EXPO_UNSTABLE_HEADLESS: '0',
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
  };
  return {
    name: 'app',
    command: `node "${EXPO_CLI_PATH}" start --port ${port} ${lanAddress ? '--lan' : '--localhost'}`,
    cwd: EXPO_PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, ...lanEnvironment, ...environment },
    raw: Boolean(lanAddress),
  };
}

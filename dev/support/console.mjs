import { resolveRepositoryPath } from './paths.mjs';

export const CONSOLE_PROJECT_DIRECTORY = resolveRepositoryPath('admin');

/** Describes the back office's development server for concurrently. It forwards API requests to `apiUrl`. */
export function createConsoleCommand({ host, port, apiUrl }) {
  return {
    name: 'console',
    command: `npx vite --host ${host} --port ${port} --strictPort --logLevel warn`,
    cwd: CONSOLE_PROJECT_DIRECTORY,
    env: { API_URL: apiUrl },
  };
}

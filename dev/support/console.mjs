import { execSync } from 'node:child_process';
import { resolveRepositoryPath } from './paths.mjs';

const PROJECT_DIRECTORY = resolveRepositoryPath('admin');

/** Describes the back office's development server for concurrently. It forwards API requests to `apiUrl`. */
export function createConsoleCommand({ host, port, apiUrl }) {
  return {
    name: 'console',
    command: `npx vite --host ${host} --port ${port} --strictPort --logLevel warn`,
    cwd: PROJECT_DIRECTORY,
    env: { API_URL: apiUrl },
  };
}

/** Builds the back office and returns the value for the server's CONSOLE_DIRECTORY. */
export function buildConsole() {
  execSync('npm run build', { cwd: PROJECT_DIRECTORY });
  return resolveRepositoryPath('admin/dist');
}

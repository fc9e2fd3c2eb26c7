import { fileURLToPath } from 'node:url';

export function resolveRepositoryPath(relativePath) {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

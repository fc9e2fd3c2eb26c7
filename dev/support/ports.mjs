import getPort from 'get-port';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const MAX_PORT = 65_535;
const DEFAULT_PORTS = {
  MEGURI_API_PORT: 8080,
  MEGURI_APP_PORT: 8081,
  MEGURI_CONSOLE_PORT: 8082,
  MEGURI_OIDC_PORT: 8083,
};

/** Resolves to the port that the environment variable `variableName` selects, if nothing listens on it. */
export async function requireFreePort(variableName) {
  const port = Number(process.env[variableName] ?? DEFAULT_PORTS[variableName]);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT)
    throw new Error(`${variableName} must be from 1 to ${MAX_PORT}, not "${process.env[variableName]}".`);
  if ((await getPort({ port })) !== port)
    throw new Error(`Port ${port} is in use. Set ${variableName} to another port.`);
  return port;
}

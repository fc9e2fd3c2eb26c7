// `npm run dev:fake`: runs the app alone, on the in-memory fake API.
import concurrently from 'concurrently';
import { writeFakeMedia } from '../fake-api/writeMedia.mjs';
import { createExpoCommand } from '../support/expo.mjs';
import { requireFreePort } from '../support/ports.mjs';

try {
  const port = await requireFreePort('MEGURI_APP_PORT');
  await writeFakeMedia();
  console.log(`Starting Meguri on the fake API at http://localhost:${port}. Test logins: dev/testLogins.mjs`);
  const environment = { EXPO_PUBLIC_FAKE_API: 'true', EXPO_PUBLIC_API_URL: `http://localhost:${port}` };
  await concurrently([createExpoCommand({ port, environment })]).result;
} catch (error) {
  console.error(error.message ?? 'Expo exited with an error.');
  process.exitCode = 1;
}

import createEmptyTemplate from '../../setup/createEmptyTemplate.mjs';
import { createBuilders } from '../../support/builders.mjs';
import { startTestServer } from '../../support/testServer.mjs';

/** One more than the limit of checks. */
const CIRCLE_COUNT = 1001;

/** Starts one server with one event. The tests share both, and each has its own users. */
export default async function startServer() {
  const dropTemplate = await createEmptyTemplate();
  const server = await startTestServer().finally(dropTemplate);
  try {
    const circles = Array.from({ length: CIRCLE_COUNT }, (_, index) => ({
      name: `Circle ${index + 1}`,
      hall: '',
    }));
    const { id: eventId, catalog } = await createBuilders(server).importEvent({ circles });
    const participationIds = catalog.participations.map((participation) => participation.id);
    process.env.SYNC_TEST_SERVER = JSON.stringify({
      url: server.url,
      databaseUrl: server.databaseUrl,
      eventId,
      participationIds,
    });
    globalThis.syncTestServer = server;
  } catch (error) {
    await server.stopServer();
    throw error;
  }
}

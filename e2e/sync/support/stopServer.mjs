export default function stopServer() {
  return globalThis.syncTestServer.stopServer();
}

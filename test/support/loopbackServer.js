import { once } from 'node:events';

/** Serves an Express application on a free loopback port. Resolves to `{ url, stopServer }`. */
export async function listenOnLoopback(application) {
  const server = application.listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function stopServer() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }
  return { url: `http://127.0.0.1:${server.address().port}`, stopServer };
}

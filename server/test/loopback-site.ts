import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A throwaway website on loopback that remembers which paths were asked for. */
export async function startSite(answer: RequestListener, host = '127.0.0.1') {
  const visits: string[] = [];
  const server = createServer((request, response) => {
    visits.push(request.url ?? '');
    answer(request, response);
  });
  await once(server.listen(0, host), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${host}:${port}`,
    port,
    visits,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

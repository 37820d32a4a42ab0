import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { Client } from 'pg';

/** A loopback proxy in front of a database, which can fall silent without closing anything. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets: Socket[] = [];
  const kept = (socket: Socket) => {
    sockets.push(socket);
    return socket.on('error', () => {});
  };

  let passesNew = true;
  const proxy = createServer(client => {
    kept(client);
    if (passesNew) client.pipe(kept(connect(target))).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((proxy.address() as AddressInfo).port));
  return {
    url: url.href,
    silenceOpenConnections: () => sockets.forEach(socket => socket.unpipe()),
    passNewConnections: (passes: boolean) => void (passesNew = passes),
    close() {
      proxy.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

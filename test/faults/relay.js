import { once } from 'node:events';
import net from 'node:net';

/** A TCP server on loopback that hands each connection to `handle`, and can cut them all. */
export async function startTcpServer(handle) {
  const sockets = new Set();
  const server = net.createServer((socket) => {
    sockets.add(socket.on('error', () => {}).on('close', () => sockets.delete(socket)));
    handle(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cut = () => sockets.forEach((socket) => socket.destroy());
  return { port: server.address().port, sockets, cut, close: () => (server.close(), cut()) };
}

/** Stands between a server and its database, so that a test can take the database away. */
export async function startDatabaseRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const relay = await startTcpServer((socket) => {
    if (relay.isDown) return socket.destroy();
    const upstream = net.connect({ host: hostname, port: port || 5432, noDelay: true });
    upstream.on('error', () => {}).on('close', () => socket.destroy());
    socket
      .setNoDelay()
      .on('close', () => upstream.destroy())
      .pipe(upstream)
      .pipe(socket);
  });
  return Object.assign(relay, {
    isDown: false,
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.port}` }).href,
  });
}

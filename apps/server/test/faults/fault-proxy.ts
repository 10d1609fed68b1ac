import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

export type Availability = 'available' | 'failing' | 'hanging';

/** Starts a TCP proxy on loopback. Its `url` is `targetUrl` with the proxy's address. */
export async function startFaultProxy(targetUrl: string, defaultPort?: number) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let availability: Availability = 'available';

  function trackSocket(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const server = createServer({ noDelay: true }, (incoming) => {
    trackSocket(incoming);
    if (availability === 'failing') incoming.destroy();
    if (availability !== 'available') return;

    const outgoing = trackSocket(connect({ host: hostname, port: Number(port || defaultPort), noDelay: true }));
    incoming.on('close', () => outgoing.destroy()).pipe(outgoing);
    outgoing.on('close', () => incoming.end()).pipe(incoming);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** A `hanging` connection stays open and forwards nothing. Any other change closes the open connections. */
  function setAvailability(newAvailability: Availability) {
    availability = newAvailability;
    for (const socket of sockets) {
      if (availability === 'hanging') socket.unpipe();
      else socket.destroy();
    }
  }

  async function close() {
    setAvailability('failing');
    await once(server.close(), 'close');
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return { url: url.href, setAvailability, close };
}

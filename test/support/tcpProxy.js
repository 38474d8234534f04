import { once } from 'node:events';
import net from 'node:net';

/** Forwards a loopback port to the test server at `targetUrl`, as a network that tests can cut. */
export async function startTcpProxy(targetUrl) {
  const sockets = new Set();
  const proxy = { targetUrl, isCut: false };

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (data) => proxy.isCut || destination.write(data));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      if (!proxy.isCut) destination.end();
    });
  }

  const server = net.createServer({ noDelay: true }, (client) => {
    const upstream = net.connect({
      host: '127.0.0.1',
      port: new URL(proxy.targetUrl).port,
      noDelay: true,
    });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Drops all data in both directions without closing any connection. */
    cutNetwork() {
      proxy.isCut = true;
    },
    restoreNetwork() {
      proxy.isCut = false;
      destroySockets();
    },
    close() {
      server.close();
      destroySockets();
    },
  });
}

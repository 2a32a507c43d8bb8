import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A TCP proxy that cuts a connection in place of each server chunk that `shouldCut` selects. */
export async function startProxy(serverUrl: string, shouldCut: (chunk: string) => boolean) {
  const sockets = new Set<Socket>();
  const proxy = createServer((client) => {
    const upstream = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    const cutConnection = () => [client, upstream].forEach((socket) => socket.destroy());
    for (const socket of [client, upstream]) {
      sockets.add(socket.on('error', cutConnection).on('close', cutConnection));
    }
    client.pipe(upstream);
    upstream.on('data', (chunk) =>
      shouldCut(chunk.toString()) ? cutConnection() : client.write(chunk),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    stop() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/**
 * A relay to a test server, for the length of one test. Cutting it drops every connection, open
 * WebSockets included, which a browser's offline mode does not always do.
 */
export async function startCable(server: { url: string }) {
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return void near.destroy();
    const far = connect(Number(new URL(server.url).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
      from.pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    cut();
    relay.close();
  });
  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    /** The open connections fall silent and are never closed, as when a computer loses power. New ones work. */
    freeze() {
      for (const socket of sockets)
        socket
          .unpipe()
          .removeAllListeners('error')
          .on('error', () => undefined);
    },
    mend: () => void (isCut = false),
  };
}

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Socket.IO's acknowledgement of a stored message, as it appears on the wire. */
const ACKNOWLEDGEMENT = /43\d+\[\{"id":"[^"]+","state":"sent"/;

/**
 * One device's network and a load balancer in one. Each connection goes to the next node in turn,
 * alive or not, so a device's socket and its requests are often on different nodes.
 */
export async function startNetwork(nodes: { url: string }[], turn: number) {
  const sockets = new Set<Socket>();
  let isDown = false;
  let onAcknowledgement: (() => void) | undefined;

  const relay = createServer({ noDelay: true }, (near) => {
    if (isDown) return void near.destroy();
    const port = Number(new URL(nodes[turn++ % nodes.length].url).port);
    const far = connect({ port, host: '127.0.0.1', noDelay: true });
    sockets.add(near);
    near.on('error', () => undefined).pipe(far);
    near.on('close', () => {
      sockets.delete(near);
      far.end();
    });
    far.on('error', () => near.destroy()).on('close', () => near.end());
    far.on('data', (chunk) => {
      if (onAcknowledgement && ACKNOWLEDGEMENT.test(chunk.toString('latin1'))) {
        const strike = onAcknowledgement;
        onAcknowledgement = undefined;
        strike();
      }
      if (near.writable) near.write(chunk);
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  /** Drops every connection, and gives whether there was one. */
  function cut(): boolean {
    isDown = true;
    const open = [...sockets].filter((socket) => !socket.destroyed);
    for (const socket of open) socket.destroy();
    return open.length > 0;
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut,
    mend: () => void (isDown = false),
    /** Calls back when the next message has been stored, just before the device would hear so. */
    beforeAcknowledgement: (strike?: () => void) => void (onAcknowledgement = strike),
    stop() {
      cut();
      relay.close();
    },
  };
}

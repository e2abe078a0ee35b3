import type { Socket } from 'socket.io';

type Link = Socket['conn'];

/**
 * Sends the packets of one turn of the event loop in one write. By itself Engine.IO makes a system
 * call for each, and those are a third of the work of delivering a message.
 */
export function gatherWrites({ transport, request: { socket: stream } }: Link): void {
  const send = transport.send.bind(transport);
  const release = (): void => stream.uncork();
  transport.send = (packets) => {
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(release);
    }
    send(packets);
    transport.writable = true;
  };
}

/** An event in Socket.IO's wire format, so that one encoding serves every device that gets it. */
export function encodeEvent(name: string, payload: unknown): string {
  return `2${JSON.stringify([name, payload])}`;
}

// The two packets of Socket.IO's protocol, version 5, that carry this server's traffic. Each starts with
// 4 (an Engine.IO MESSAGE), then 2 (EVENT) or 3 (ACK), then any acknowledgement id, then a JSON array.

/** Engine.IO's check that a link is alive. */
export const PING = '2';

const EVENT_HEAD = /^42(\d{0,15})(?=\[")/;

export interface IncomingEvent {
  name: string;
  payload: unknown;
  /** Empty where the sender wants no acknowledgement. */
  ackId: string;
}

/** Gives nothing for any packet but a well-formed event. */
export function readEvent(packet: string): IncomingEvent | undefined {
  const [head, ackId = ''] = EVENT_HEAD.exec(packet) ?? [];
  if (!head) return undefined;
  try {
    const [name, payload] = JSON.parse(packet.slice(head.length)) as [string, unknown];
    return { name, payload, ackId };
  } catch {
    return undefined;
  }
}

export function eventPacket(name: string, payload: unknown): string {
  return `42${JSON.stringify([name, payload])}`;
}

export function ackPacket(ackId: string, answer: unknown): string {
  return `43${ackId}${JSON.stringify([answer])}`;
}

import { Refusal, type AckOf, type ClientEvent, type OutputOf } from '@sle/core';
import { invalidInput, problemFor } from './failures';
import type { Log } from './log';
import { ackPacket, readEvent } from './socket-packets';
import type { Device } from './sockets';

export type EventHandler<E extends ClientEvent> = (
  payload: OutputOf<E['payload']>,
  device: Device,
) => Promise<AckOf<E>> | AckOf<E>;

export type ServedEvents = Map<string, { event: ClientEvent; handler: EventHandler<ClientEvent> }>;

type Acknowledge = (answer: unknown) => void;

/** Checks each event that a device sends, runs its handler, and acknowledges with the answer or the refusal. */
export class Answerer {
  constructor(
    private readonly served: ServedEvents,
    private readonly log: Log,
  ) {}

  listenTo(device: Device): void {
    // Passing every event and its answer through Socket.IO's layers would cost a node a seventh of its rate.
    device.link.take = (packet) => this.take(device, packet);
    // What the link passes on, such as an event with binary parts.
    device.socket.onAny((name: unknown, ...args: unknown[]) => {
      const acknowledge = typeof args.at(-1) === 'function' ? (args.pop() as Acknowledge) : undefined;
      void this.answer(device, String(name), args[0], acknowledge);
    });
  }

  private take(device: Device, packet: string): boolean {
    const event = device.socket.connected ? readEvent(packet) : undefined;
    if (!event) return false;
    const { name, payload, ackId } = event;
    const acknowledge: Acknowledge = (answer) => device.link.send(ackPacket(ackId, answer));
    // Socket.IO waits a tick too, so events keep their order whichever way they come.
    process.nextTick(() => void this.answer(device, name, payload, ackId ? acknowledge : undefined));
    return true;
  }

  private async answer(
    device: Device,
    name: string,
    given: unknown,
    acknowledge?: Acknowledge,
  ): Promise<void> {
    const served = this.served.get(name);
    try {
      if (!served) throw new Refusal('invalid', 'No such event');
      const payload = served.event.payload.safeParse(given);
      if (!payload.success) throw invalidInput(payload.error.issues);
      const answer = await served.handler(payload.data, device);
      acknowledge?.(answer ?? {});
    } catch (error) {
      const problem = problemFor(error, this.log);
      acknowledge?.({ ...served?.event.refusal?.(problem), error: problem });
    }
  }
}

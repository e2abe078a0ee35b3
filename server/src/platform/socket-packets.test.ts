import fc from 'fast-check';
import { Decoder, Encoder, PacketType } from 'socket.io-parser';
import { expect, test } from 'vitest';
import { ackPacket, eventPacket, readEvent } from './socket-packets';

const MESSAGE = '4';
const payloads = fc.jsonValue({ stringUnit: 'binary' }).map((value) => JSON.parse(JSON.stringify(value)));
const names = fc.string({ unit: 'binary' }).map((name) => `chat:${name}`);

const encoded = (packet) => MESSAGE + new Encoder().encode({ nsp: '/', ...packet })[0];

function decoded(text) {
  const packets = [];
  new Decoder().on('decoded', (packet) => packets.push(packet)).add(text.slice(MESSAGE.length));
  return packets[0];
}

test("events that Socket.IO's own parser writes are read whole", () => {
  fc.assert(
    fc.property(names, payloads, fc.option(fc.nat(), { nil: undefined }), (name, payload, id) => {
      const packet = encoded({ type: PacketType.EVENT, id, data: [name, payload] });
      expect(readEvent(packet)).toEqual({ name, payload, ackId: String(id ?? '') });
    }),
  );
});

test("Socket.IO's own parser reads the events and acknowledgements that are written", () => {
  fc.assert(
    fc.property(names, payloads, fc.nat(), (name, payload, id) => {
      const event = { type: PacketType.EVENT, nsp: '/', data: [name, payload] };
      expect(decoded(eventPacket(name, payload))).toEqual(event);
      expect(decoded(ackPacket(`${id}`, payload))).toEqual({
        type: PacketType.ACK,
        nsp: '/',
        id,
        data: [payload],
      });
    }),
  );
});

test.each([
  '',
  '3',
  '40{}',
  '41',
  '431[{}]',
  '42/other,["a"]',
  '451-["a",{}]',
  '42[1]',
  '42{"a":1}',
  '42["a"',
])('the packet %j is left to Socket.IO', (packet) => expect(readEvent(packet)).toBeUndefined());

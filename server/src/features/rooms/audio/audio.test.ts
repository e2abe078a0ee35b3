import { Socket } from 'node:dgram';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { connectVoice } from '../../../testing/voice-client';
import { audioNetworkFor, readVoiceSettings } from '../settings';
import { Downlink } from './downlink';
import { cleanOffer } from './sdp';
import { Switchboard } from './switchboard';

const LOOPBACK = '127.0.0.1';
const strays = [];

// Notes, and holds back, anything that werift would send beyond this computer.
beforeAll(() => {
  const { send } = Socket.prototype;
  vi.spyOn(Socket.prototype, 'addMembership').mockImplementation((group) => void strays.push(group));
  vi.spyOn(Socket.prototype, 'send').mockImplementation(function (...args) {
    if (args.includes(LOOPBACK)) send.apply(this, args);
    else strays.push(args.slice(1));
  });
});
afterAll(() => vi.restoreAllMocks());

const peer = (userId: string, rest = {}) => ({ peerId: userId, userId, heard: true, deafTo: [], ...rest });

test('audio reaches only those who may hear it, with no STUN or mDNS traffic and no member’s address', async () => {
  const ports = [47_100, 47_199];
  const board = new Switchboard({ listenOn: LOOPBACK, announced: [LOOPBACK], ports });
  const listener = peer('c', { heard: false });
  board.setPeers('room', [peer('a'), peer('b'), listener]);
  const hidden = 'a=candidate:1 1 udp 1 6f1c2d9e-device.local 5000 typ host\r\na=ice-ufrag:';
  const [a, b, c] = await Promise.all(
    [...'abc'].map((id) =>
      connectVoice((offer) => board.connect('room', id, cleanOffer(offer.replace('a=ice-ufrag:', hidden)))),
    ),
  );
  onTestFinished(() => {
    board.setPeers('room', []);
    return Promise.all([a.close(), b.close(), c.close()]);
  });
  const speaking = () => {
    let latest;
    board.reportSpeaking((_, userIds) => (latest = userIds));
    return latest;
  };
  /** How many packets with the label reach the device while `c` gets another 15 from `a`. */
  async function arriving(device, label: number) {
    const passes = async (count: number) => {
      const start = c.heard(1);
      await expect.poll(() => c.heard(1)).toBeGreaterThan(start + count);
    };
    await passes(5);
    const before = device.heard(label);
    await passes(15);
    return device.heard(label) - before;
  }

  [a, b, c].forEach((device, index) => device.talk(index + 1));
  expect(await arriving(c, 2)).toBeGreaterThan(0);
  expect([a.heard(1), a.heard(3), b.heard(3)]).toEqual([0, 0, 0]);
  await expect.poll(speaking).toEqual(['a', 'b']);

  board.setPeers('room', [peer('a'), peer('b', { heard: false }), listener]);
  expect(await arriving(c, 2)).toBe(0);
  await expect.poll(speaking).toEqual(['a']);

  board.setPeers('room', [peer('a'), peer('b'), { ...listener, deafTo: ['b'] }]);
  expect(await arriving(a, 2)).toBeGreaterThan(0);
  expect(await arriving(c, 2)).toBe(0);

  board.setPeers('room', [peer('a'), listener]);
  expect(await arriving(b, 1)).toBe(0);
  expect(await arriving(c, 2)).toBe(0);

  for (const { answer } of [a, b, c]) {
    const offered = [...answer.matchAll(/^a=candidate:.* (\S+ \d+) typ/gm)].map((match) => match[1]);
    expect([...new Set(offered)]).toEqual([expect.stringMatching(/^127\.0\.0\.1 471\d\d$/)]);
  }
  expect(strays).toEqual([]);
});

test('a downlink’s numbers rise in small steps, whatever its speakers send', () => {
  const sources = [{}, {}];
  const sequenceNumber = fc.oneof(fc.nat(60), fc.integer({ min: 65_500, max: 65_535 }), fc.nat(65_535));
  const packet = fc.record({ source: fc.nat(1), sequenceNumber, timestamp: fc.nat() });
  fc.assert(
    fc.property(fc.array(packet, { minLength: 1, maxLength: 100 }), (packets) => {
      const downlink = new Downlink();
      const sent = packets.flatMap(
        (each, index) => downlink.renumber(sources[each.source], each, index * 20) ?? [],
      );
      const steps = sent.map((each, index) => each.sequenceNumber - (sent[index - 1]?.sequenceNumber ?? 0));
      expect(steps.filter((step) => step < 1 || step > 50)).toEqual([]);
    }),
  );
});

test('audio is reachable from where the API is, or at the address that is set', () => {
  const network = (host, env = {}) => audioNetworkFor(readVoiceSettings(env), host);
  expect(network('localhost')).toEqual({ listenOn: LOOPBACK, announced: [LOOPBACK] });
  expect(network('0.0.0.0')).toMatchObject({ listenOn: '0.0.0.0' });
  expect(network('0.0.0.0').announced).toContainEqual(expect.stringMatching(/^[1-9][\d.]+$/));
  expect(network(LOOPBACK, { VOICE_ADDRESS: '203.0.113.7', VOICE_PORTS: '40000-40999' })).toEqual({
    listenOn: '0.0.0.0',
    announced: ['203.0.113.7'],
    ports: [40_000, 40_999],
  });
});

test.each([
  [{ VOICE_ADDRESS: 'example.com' }, /VOICE_ADDRESS: Use the IPv4/],
  [{ VOICE_PORTS: '5000-4000' }, /VOICE_PORTS: Use a range/],
  [{ TURN_URL: 'stun:example.com', TURN_SECRET: 'secret' }, /TURN_URL: Use an address/],
  [{ TURN_URL: 'turn:example.com' }, /TURN_SECRET: Set it together/],
])('the setting %o is refused', (env, message) => {
  expect(() => readVoiceSettings(env)).toThrow(message);
});

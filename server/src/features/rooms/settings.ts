import { createHmac } from 'node:crypto';
import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { DAY_MS, type IceServer } from '@sle/core';
import { z } from 'zod';
import { listSetting, readSettings, type Environment } from '../../platform/settings';
import type { AudioNetwork } from './audio/forwarder';

const RANGE_HINT = 'Use a range of ports from 1024 to 65535, such as 40000-40999';

const portRangeSetting = z
  .string()
  .regex(/^\d+-\d+$/, RANGE_HINT)
  .transform((range) => range.split('-').map(Number) as [number, number])
  .refine(([first, last]) => first >= 1024 && first < last && last <= 65_535, RANGE_HINT);

const settingsSchema = z
  .object({
    VOICE_ADDRESS: listSetting(z.ipv4('Use the IPv4 address at which phones reach this node')),
    VOICE_PORTS: portRangeSetting.optional(),
    TURN_URL: listSetting(z.string().regex(/^turns?:\S+$/, 'Use an address such as turn:example.org:3478')),
    TURN_SECRET: z.string().optional(),
  })
  .refine(({ TURN_URL, TURN_SECRET }) => TURN_URL.length > 0 === Boolean(TURN_SECRET), {
    path: ['TURN_SECRET'],
    error: 'Set it together with TURN_URL',
  });

export type VoiceSettings = z.infer<typeof settingsSchema>;

export function readVoiceSettings(env: Environment): VoiceSettings {
  return readSettings(settingsSchema, env);
}

const LOOPBACK = '127.0.0.1';
const EVERY_ADDRESS = '0.0.0.0';

/** Unless a public address is set, audio is reachable from where the API is, and no further. */
export function audioNetworkFor(
  { VOICE_ADDRESS, VOICE_PORTS: ports }: VoiceSettings,
  host: string,
): AudioNetwork {
  if (VOICE_ADDRESS.length > 0) return { listenOn: EVERY_ADDRESS, announced: VOICE_ADDRESS, ports };
  const address = host === 'localhost' || host === '::1' ? LOOPBACK : host;
  if (isIPv4(address) && address !== EVERY_ADDRESS) return { listenOn: address, announced: [address], ports };
  const own = Object.values(networkInterfaces())
    .flat()
    .flatMap((entry) => (entry?.family === 'IPv4' && !entry.internal ? entry.address : []));
  return { listenOn: EVERY_ADDRESS, announced: own.length > 0 ? own : [LOOPBACK], ports };
}

/** Credentials that last a day, in the form of coturn's `use-auth-secret`. */
export function iceServersFor(
  { TURN_URL, TURN_SECRET }: VoiceSettings,
  userId: string,
  now: Date,
): IceServer[] {
  if (!TURN_SECRET) return [];
  const username = `${Math.floor((now.getTime() + DAY_MS) / 1000)}:${userId}`;
  return [
    {
      urls: TURN_URL,
      username,
      credential: createHmac('sha1', TURN_SECRET).update(username).digest('base64'),
    },
  ];
}

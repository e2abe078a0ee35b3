import { Refusal, routes } from '@sle/core';
import { createApi } from '../http';
import type { DeviceStorage } from '../storage';

const refusal = (reason: string): Refusal => new Refusal('invalid', 'That server cannot be used', { reason });

/** The origin of an address as someone types or pastes it. Throws a `Refusal` unless it is HTTPS. */
export function serverOrigin(typed: string): string {
  const text = typed.trim();
  const address = text.includes('://') ? text : `https://${text}`;
  if (/\s/.test(text) || !URL.canParse(address)) throw refusal('server_address');
  const { protocol, username, password, host } = new URL(address);
  // An e-mail address, or a link that shows one host and leads to another.
  if (username || password) throw refusal('server_address');
  if (protocol !== 'https:') throw refusal('server_not_https');
  return `https://${host.toLowerCase()}`;
}

/** Throws a `Refusal` unless this product's server answers there. The request carries no token. */
export async function checkServer(serverUrl: string): Promise<void> {
  const route = routes.accounts.signInOptions;
  const answer = await createApi({ serverUrl })(route).catch(() => undefined);
  if (!route.response.safeParse(answer).success) throw refusal('server_unknown');
}

export const hostOf = (serverUrl: string): string => serverUrl.replace(/^\w+:\/\//, '');

/**
 * A part of the device's storage for one server's accounts. A server names its own user ids, so
 * without this it could claim an id from another server and be sent that account's unsent work.
 */
export function storageFor(serverUrl: string, device: DeviceStorage): DeviceStorage {
  const prefix = `${serverUrl} `;
  const inside = (key: string): string => prefix + key;
  const outside = (key: string): string => key.slice(prefix.length);
  return {
    getItem: (key) => device.getItem(inside(key)),
    setItem: (key, value) => device.setItem(inside(key), value),
    getAllKeys: async () => (await device.getAllKeys()).filter((key) => key.startsWith(prefix)).map(outside),
    multiGet: async (keys) =>
      (await device.multiGet(keys.map(inside))).map(([key, value]) => [outside(key), value]),
    multiRemove: (keys) => device.multiRemove(keys.map(inside)),
  };
}

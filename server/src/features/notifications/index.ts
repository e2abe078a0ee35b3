import { routes } from '@sle/core';
import type { Context } from '../../platform/context';
import { onMessageStored } from '../chat/send';
import { devicesOf, removeDevice, removeDevicesOf, saveDevice } from './devices';
import { Pusher } from './pusher';
import { loadPushSender } from './sender';

/** Each running server's pusher, through which the recording sender's calls can be read. */
export const pushers = new WeakMap<Context, Pusher>();

export async function startNotifications(context: Context): Promise<void> {
  const pusher = new Pusher(context, await loadPushSender(context.env));
  pushers.set(context, pusher);
  onMessageStored(context, (stored) => pusher.consider(stored));
  context.onClose(() => pusher.settled());

  context.router.serve(routes.notifications.register, async ({ caller, body }) => {
    const { userId } = caller;
    await saveDevice(context, caller, body);
    await context.bus.publish('push:registered', { userId });
    pusher.call((sender) => sender.register(body.token, { userId, platform: body.platform }));
  });
  context.router.serve(routes.notifications.unregister, ({ caller }) => removeDevice(context, caller));

  context.personalData.push({
    export: async (userId) => ({ pushDevices: (await devicesOf(context, [userId])).get(userId) ?? [] }),
    async erase(userId) {
      await removeDevicesOf(context, userId);
      await context.bus.publish('push:forget', { userId });
    },
  });
}

import { z } from 'zod';
import type { Route } from '../api/contract';

export const pushDeviceSchema = z.object({
  token: z
    .string()
    .regex(/^[!-~]{1,1024}$/)
    .describe("The device's token from APNs or FCM"),
  platform: z.enum(['ios', 'android']),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

/** What a chat's alerts share, on the device and from a push sender, so that the newest replaces the last. */
export const chatAlertTag = (conversationId: string): string => `chat/${conversationId}`;

const ALERT_CODE_POINTS = 200;

/** The start of a message, short enough for any push service. */
export function alertBody(text: string): string {
  const points = Array.from(text);
  return points.length > ALERT_CODE_POINTS ? `${points.slice(0, ALERT_CODE_POINTS).join('')}…` : text;
}

export const notificationRoutes = {
  register: {
    method: 'PUT',
    path: '/me/push-token',
    summary: "Register this device's push token, until this sign-in ends",
    access: 'member',
    body: pushDeviceSchema,
  },
  unregister: {
    method: 'DELETE',
    path: '/me/push-token',
    summary: 'Stop pushes to this device',
    access: 'signedIn',
  },
} satisfies Record<string, Route>;

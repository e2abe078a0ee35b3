import { chatAlertTag } from '@sle/core';
import { Listeners } from '../lib/listeners';
import type { NotificationAccess, Notifier, Reminder } from '../lib/notifications/notifier';
import { deviceDateAt } from '../lib/practice/actions';

const opened = new Listeners<[conversationId: string | undefined]>();
const shown = new Map<string, Notification>();
let timers: { at: number; id: ReturnType<typeof setTimeout> }[] = [];

/** Browsers on phones have no `Notification`, or one that only a service worker may use. */
function access(): NotificationAccess {
  if (typeof Notification === 'undefined' || /Android/.test(navigator.userAgent)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function show(tag: string, { title, body }: { title: string; body: string }, conversationId?: string): void {
  const notification = new Notification(title, { body, tag });
  shown.set(tag, notification);
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    opened.emit(conversationId);
  });
}

/** A computer that slept through a reminder's day does not show it on waking. */
function remind(reminder: Reminder): void {
  if (deviceDateAt(Date.now()) === reminder.localDate) show(`reminder/${reminder.localDate}`, reminder);
}

/** A page can notify only while it is open, and has no push token. */
export const notifier: Notifier = {
  readAccess: async () => access(),

  async askForAccess() {
    if (access() === 'undetermined') await Notification.requestPermission();
    return access();
  },

  watchPushToken: () => () => undefined,

  showChatAlert: async (alert) => show(chatAlertTag(alert.conversationId), alert, alert.conversationId),

  dismissChatAlert: async (conversationId) => shown.get(chatAlertTag(conversationId))?.close(),

  async setReminders(reminders) {
    // A hidden page's timers run late, so one that is already due is left to run.
    for (const { at, id } of timers) if (at > Date.now()) clearTimeout(id);
    timers = reminders.map((reminder) => ({
      at: reminder.at,
      id: setTimeout(() => remind(reminder), reminder.at - Date.now()),
    }));
  },

  async clear() {
    await this.setReminders([]);
    for (const notification of shown.values()) notification.close();
    shown.clear();
  },

  onOpened: opened.add,
};

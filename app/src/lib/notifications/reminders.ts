import { addDays, type Progress } from '@sle/core';
import { i18n } from '../i18n';
import { deviceDateAt } from '../practice/actions';
import type { Reminder } from './notifier';

const DAYS_AHEAD = 14;

/** 20:00 on that date, wherever the device is. */
export function reminderTimeOn(localDate: string): number {
  const [year = 0, month = 1, day] = localDate.split('-').map(Number);
  return new Date(year, month - 1, day, 20).getTime();
}

/** A reminder for today and each of the next 14 days, apart from those that are past or whose goal is met. */
export function planReminders(now: number, { week, streak }: Pick<Progress, 'week' | 'streak'>): Reminder[] {
  const isMet = (date: string): boolean =>
    week.some(({ localDate, goalMet }) => goalMet && localDate === date);
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => addDays(deviceDateAt(now), days))
    .filter((localDate) => !isMet(localDate) && reminderTimeOn(localDate) > now)
    .map((localDate) => ({
      localDate,
      at: reminderTimeOn(localDate),
      title: i18n.t('notifications.reminderTitle'),
      // On any later day the streak has grown or ended, and the device cannot know which.
      body: isMet(addDays(localDate, -1))
        ? i18n.t('notifications.keepStreak', { count: streak.current })
        : i18n.t('notifications.reminderBody'),
    }));
}

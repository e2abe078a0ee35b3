import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { Reminder } from '../../lib/notifications/notifier';
import { planReminders } from '../../lib/notifications/reminders';
import { notifier } from '../../services/notifications';
import { useSession } from '../account';
import { usePracticeSummary } from '../practice/summary';

/** Keeps the scheduled reminders in step with the goal, the date, the time zone and the language. */
export function useReminders(wanted: boolean | undefined): void {
  const { now } = useSession();
  const progress = usePracticeSummary().data;
  useTranslation();
  const [returns, noteReturn] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && noteReturn());
    return () => subscription.remove();
  }, []);

  // As text, so that the device is called only when the plan differs. Until it is known, the last one stays.
  const plan = wanted === false ? '[]' : wanted && progress && JSON.stringify(planReminders(now(), progress));
  useEffect(() => {
    // A failure is made good the next time the app returns.
    if (plan) notifier.setReminders(JSON.parse(plan) as Reminder[]).catch(() => undefined);
  }, [plan, returns]);
}

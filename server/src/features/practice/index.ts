import { routes } from '@sle/core';
import type { Context } from '../../platform/context';
import { recheckTodaysGoal } from './goal';
import { practiceData } from './personal-data';
import { readSummary } from './summary';

export function startPractice(context: Context): void {
  context.router.serve(routes.practice.summary, ({ caller }) => readSummary(context, caller));
  context.personalData.push(practiceData(context));
  context.bus.subscribe('user:changed', async ({ userId }, { local }) => {
    if (local) await recheckTodaysGoal(context, userId);
  });
}

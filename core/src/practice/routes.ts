import { z } from 'zod';
import type { Route } from '../api/contract';

export const practiceSummarySchema = z.object({
  localDate: z.string().describe("Today, as YYYY-MM-DD in the profile's time zone"),
  actions: z.int(),
  dailyGoal: z.int(),
  goalMet: z.boolean(),
  streak: z.object({ current: z.int(), longest: z.int() }),
  dueCount: z.int(),
});
export type PracticeSummary = z.infer<typeof practiceSummarySchema>;

export const practiceRoutes = {
  summary: {
    method: 'GET',
    path: '/practice',
    summary: "Today's progress, your streak and how many cards are due",
    access: 'member',
    response: practiceSummarySchema,
  },
} satisfies Record<string, Route>;

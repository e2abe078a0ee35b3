import { z } from 'zod';
import type { Route } from '../api/contract';

export const practiceDaySchema = z.object({ localDate: z.string(), actions: z.int(), goalMet: z.boolean() });
export type PracticeDay = z.infer<typeof practiceDaySchema>;

export const practiceSummarySchema = z.object({
  localDate: z.string().describe("Today, as YYYY-MM-DD in the profile's time zone"),
  actions: z.int(),
  dailyGoal: z.int(),
  goalMet: z.boolean(),
  streak: z.object({ current: z.int(), longest: z.int() }),
  dueCount: z.int(),
  week: z.array(practiceDaySchema).describe('The last seven days, ending with today'),
  latestRun: z
    .object({ length: z.int(), endsOn: z.string() })
    .nullable()
    .describe('The latest unbroken run of met days, even if it has lapsed'),
});
export type PracticeSummary = z.infer<typeof practiceSummarySchema>;

export const practiceRoutes = {
  summary: {
    method: 'GET',
    path: '/practice',
    summary: "Today's progress, the last seven days, your streak and how many cards are due",
    access: 'member',
    response: practiceSummarySchema,
  },
} satisfies Record<string, Route>;

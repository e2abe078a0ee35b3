import { z } from 'zod';
import type { Route } from '../api/contract';
import { idField, idParams, pageOf, pageQuery } from '../api/fields';
import {
  auditEntrySchema,
  feedbackInputSchema,
  feedbackSchema,
  filedReportSchema,
  queuedReportSchema,
  reportInputSchema,
  resolutionSchema,
  suspensionSchema,
} from './schemas';

export const safetyRoutes = {
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report something that you could see',
    access: 'member',
    body: reportInputSchema,
    response: filedReportSchema,
  },
  sendFeedback: {
    method: 'POST',
    path: '/feedback',
    summary: 'Send feedback about the app',
    access: 'active',
    body: feedbackInputSchema,
  },
  queue: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'Open reports from both age groups, oldest first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(queuedReportSchema).extend({ openCount: z.int() }),
  },
  resolve: {
    method: 'POST',
    path: '/moderation/reports/:id/resolve',
    summary: 'Close a report',
    access: 'moderator',
    params: idParams,
    body: resolutionSchema,
  },
  suspensions: {
    method: 'GET',
    path: '/moderation/suspensions',
    summary: 'The accounts that are suspended now',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(suspensionSchema),
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/moderation/suspensions/:userId',
    summary: 'Lift a suspension',
    access: 'moderator',
    params: z.object({ userId: idField }),
  },
  audit: {
    method: 'GET',
    path: '/moderation/actions',
    summary: 'What moderators did and when, newest first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(auditEntrySchema),
  },
  feedback: {
    method: 'GET',
    path: '/moderation/feedback',
    summary: 'Feedback, newest first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(feedbackSchema),
  },
} satisfies Record<string, Route>;

export interface SafetyServerEvents {
  /** To moderators: a report was filed or closed, or a suspension was lifted. */
  'moderation:changed': Record<string, never>;
  /** Something that this device may hold was hidden by a moderator, or erased with its author's account. */
  'content:removed': Record<string, never>;
}

import { inArray, not } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { users } from '../accounts/tables';
import { reports } from './tables';

export const MAIL_JOB = 'mail moderators';

// Mail leaves the server and outlasts erasure, so it says nothing of who or what was reported.
const NOTICE = {
  subject: 'A report is waiting',
  text: 'Something new was reported in Social Language Exchange. In the app, open Settings, then Reports.',
};

/** Makes the moderators' open apps refresh their lists and badge. */
export async function alertModerators({ db, config, sockets }: Context): Promise<void> {
  const moderators = await db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.email, config.MODERATOR_EMAILS));
  sockets.send(
    moderators.map(({ id }) => id),
    'moderation:changed',
    {},
  );
}

/** One mail to each moderator covers all new reports. If none could be sent, the next run tries again. */
export async function mailModerators({ db, config, mailer, log }: Context): Promise<void> {
  const fresh = await db.select({ id: reports.id }).from(reports).where(not(reports.announced)).limit(1000);
  if (fresh.length === 0) return;
  const outcomes = await Promise.allSettled(
    config.MODERATOR_EMAILS.map((to) => mailer.send({ to, ...NOTICE })),
  );
  for (const outcome of outcomes) {
    if (outcome.status === 'rejected') log.warn({ err: outcome.reason }, 'A moderator could not be mailed');
  }
  if (!outcomes.some(({ status }) => status === 'fulfilled')) return;
  const ids = fresh.map(({ id }) => id);
  await db.update(reports).set({ announced: true }).where(inArray(reports.id, ids));
}

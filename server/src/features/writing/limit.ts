import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../platform/db';
import { correctionLimit, limitReached } from '../chat/limits';
import { corrections } from '../chat/tables';
import { writingCorrections } from './tables';

/** One limit over a user's corrections of messages and of entries. Hold the user's turn while calling. */
export async function enforceCorrectionLimit(tx: Database, userId: string, now: Date): Promise<void> {
  const since = new Date(now.getTime() - correctionLimit.windowMs);
  const [oldest] = await tx
    .select({ createdAt: corrections.createdAt })
    .from(corrections)
    .where(and(eq(corrections.authorId, userId), gt(corrections.createdAt, since)))
    .unionAll(
      tx
        .select({ createdAt: writingCorrections.createdAt })
        .from(writingCorrections)
        .where(and(eq(writingCorrections.partnerId, userId), gt(writingCorrections.createdAt, since))),
    )
    .orderBy(sql`created_at desc`)
    .offset(correctionLimit.allowed - 1)
    .limit(1);
  if (oldest) throw limitReached(correctionLimit, oldest.createdAt.getTime(), now);
}

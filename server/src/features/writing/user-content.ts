import { ageGroupAt } from '@sle/core';
import { and, desc, eq, exists, isNotNull, not, or } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { PersonalData, Reportable } from '../../platform/user-content';
import { users } from '../accounts/tables';
import { hasReceived } from '../chat/partners';
import { conversationMembers as members } from '../chat/tables';
import { inTurn } from '../chat/writing';
import { blockedBefore } from '../people/reach';
import { writingCorrections as corrections, writingEntries as entries } from './tables';
import { isPublished, showCorrection } from './views';

export function writingData(context: Context): PersonalData {
  const { db } = context;
  return {
    async export(userId) {
      const shown = await db
        .select({ row: corrections })
        .from(corrections)
        .innerJoin(entries, eq(entries.id, corrections.entryId))
        .where(
          and(or(eq(entries.userId, userId), eq(corrections.partnerId, userId)), not(corrections.hidden)),
        )
        .orderBy(corrections.createdAt);
      return {
        writingEntries: await db
          .select()
          .from(entries)
          .where(eq(entries.userId, userId))
          .orderBy(entries.createdAt),
        writingCorrections: shown.map(({ row }) => showCorrection(row)),
      };
    },
    // Taking their turn waits for an entry or correction of theirs that is being stored.
    erase: (userId) =>
      inTurn(context, userId, async (tx) => {
        await tx.delete(corrections).where(eq(corrections.partnerId, userId));
        await tx.delete(entries).where(eq(entries.userId, userId));
      }),
  };
}

/** A partner's published entry, or through one's own entry a partner's correction of it: by default the newest. */
export function reportableEntries({ db, clock }: Context): Reportable {
  return {
    async find({ userId: reporterId, membership }, targetId, correctionId) {
      // Partnership without the reach rule, since a block does not prevent a report of what came before it.
      const chat = db
        .select()
        .from(members)
        .where(
          and(
            eq(members.userId, reporterId),
            eq(members.partnerId, entries.userId),
            hasReceived(members.userId, members.conversationId),
            hasReceived(members.partnerId, members.conversationId),
            not(blockedBefore(reporterId, entries.userId, entries.createdAt)),
          ),
        );
      const [entry] = await db
        .select({ userId: entries.userId, text: entries.text, adultYear: users.adultYear })
        .from(entries)
        .innerJoin(users, eq(users.id, entries.userId))
        .where(
          and(eq(entries.id, targetId), or(eq(entries.userId, reporterId), and(isPublished, exists(chat)))),
        );
      const now = clock.now();
      if (!entry?.adultYear || ageGroupAt(now, entry.adultYear) !== ageGroupAt(now, membership.adultYear))
        return undefined;
      if (entry.userId !== reporterId)
        return correctionId ? undefined : { userId: entry.userId, texts: [entry.text] };

      const [reported] = await db
        .select()
        .from(corrections)
        .where(
          and(
            eq(corrections.entryId, targetId),
            correctionId ? eq(corrections.id, correctionId) : isNotNull(corrections.partnerId),
            not(corrections.hidden),
          ),
        )
        .orderBy(desc(corrections.createdAt))
        .limit(1);
      if (!reported?.partnerId) return undefined;
      return {
        userId: reported.partnerId,
        texts: reported.note ? [reported.corrected, reported.note] : [reported.corrected],
      };
    },

    async hide(targetId, userId) {
      await db.transaction(async (tx) => {
        const [hidden] = await tx
          .update(entries)
          .set({ hidden: true })
          .where(and(eq(entries.id, targetId), eq(entries.userId, userId)))
          .returning({ id: entries.id });
        // Corrections quote their entry, so they all go with it.
        await tx
          .update(corrections)
          .set({ hidden: true })
          .where(
            and(eq(corrections.entryId, targetId), hidden ? undefined : eq(corrections.partnerId, userId)),
          );
      });
    },
  };
}

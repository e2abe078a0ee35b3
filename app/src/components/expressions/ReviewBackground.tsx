import { useEffect } from 'react';
import { useSession } from '../../hooks/account';
import { useReviewQueue } from '../../hooks/expressions/review';
import { gradeCourier } from '../../lib/expressions/grades';
import { useTabBadge } from '../../stores/tab-badges';

/** Sends stored grades from any screen, and keeps the due count on the Practice tab. */
export function ReviewBackground(): null {
  const session = useSession();
  useEffect(() => session.outbox.register('grade', gradeCourier(session)), [session]);
  useTabBadge('Practice', useReviewQueue().data?.dueCount ?? 0);
  return null;
}

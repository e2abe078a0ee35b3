import { useEffect } from 'react';
import { useSession } from '../../hooks/account';
import { useModerationUpdates, useOpenReportCount } from '../../hooks/safety/moderation';
import { followRemovals } from '../../lib/safety/removals';
import { useTabBadge } from '../../stores/tab-badges';

/** Drops removed content, and keeps the number of open reports on a moderator's Settings tab. */
export function SafetyBackground(): null {
  const session = useSession();
  useEffect(() => followRemovals(session), [session]);
  useModerationUpdates();
  useTabBadge('Settings', useOpenReportCount());
  return null;
}

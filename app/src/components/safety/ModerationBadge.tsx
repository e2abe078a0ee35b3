import { useModerationUpdates, useOpenReportCount } from '../../hooks/safety/moderation';
import { useTabBadge } from '../../stores/tab-badges';

/** Keeps the number of open reports on a moderator's Settings tab. */
export function ModerationBadge(): null {
  useModerationUpdates();
  useTabBadge('Settings', useOpenReportCount());
  return null;
}

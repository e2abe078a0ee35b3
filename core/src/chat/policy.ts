import { isTwoWayMatch, type MatchReasons } from '../discover/match';
import type { ChatPolicy } from '../people/profile';

/** Whether a preference lets someone who matches in this way start a conversation. */
export function acceptsNewChat(policy: ChatPolicy, match: MatchReasons): boolean {
  return policy === 'everyone' || (policy === 'exchange' && isTwoWayMatch(match));
}

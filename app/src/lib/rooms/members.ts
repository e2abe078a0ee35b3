import { isHeard, isOnStage, type ShownRoomMember } from '@sle/core';

type Status =
  'away' | 'handRaised' | 'invited' | 'listener' | 'mutedByHost' | 'muted' | 'talking' | 'speaker';

/** The one thing most worth saying about a member. */
export function statusOf(member: ShownRoomMember, talking = false): Status {
  if (!member.connected) return 'away';
  if (member.handRaised) return 'handRaised';
  if (!isOnStage(member)) return member.invited ? 'invited' : 'listener';
  if (!isHeard(member)) return member.mutedByHost ? 'mutedByHost' : 'muted';
  return talking ? 'talking' : 'speaker';
}

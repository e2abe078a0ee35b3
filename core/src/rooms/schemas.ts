import { z } from 'zod';
import { textField } from '../api/fields';
import { languageField } from '../catalog/fields';
import { roomLimits, roomRoles } from './state';

export const roomInputSchema = z.object({
  topic: textField(3, roomLimits.topic),
  langCode: languageField,
  maxSpeakers: z
    .int()
    .min(roomLimits.minSpeakers)
    .max(roomLimits.maxSpeakers)
    .default(roomLimits.maxSpeakers),
});
export type RoomInput = z.infer<typeof roomInputSchema>;

export const roomSummarySchema = z.object({
  id: z.string(),
  hostId: z.string(),
  creatorId: z.string().describe('Who wrote the topic, and whom a report on the room is about'),
  topic: z.string(),
  langCode: z.string(),
  maxSpeakers: z.int(),
  state: z.enum(['open', 'closed']),
  channelName: z.string().describe('Changes when the audio has moved, and has to be connected again'),
  createdAt: z.string(),
  closedAt: z.string().nullable(),
  speakerCount: z.int(),
  listenerCount: z.int(),
  full: z.boolean(),
});
export type RoomSummary = z.infer<typeof roomSummarySchema>;

const shownMemberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  role: z.enum(roomRoles),
  invited: z.boolean(),
  handRaised: z.boolean(),
  muted: z.boolean(),
  mutedByHost: z.boolean(),
  connected: z.boolean(),
  joinedAt: z.string(),
});
export type ShownRoomMember = z.infer<typeof shownMemberSchema>;

export const roomViewSchema = roomSummarySchema.extend({
  version: z.int().describe('Rises with each change, so that a late copy can be ignored'),
  members: z.array(shownMemberSchema),
});
/** A room as one member sees it. */
export type RoomView = z.infer<typeof roomViewSchema>;

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

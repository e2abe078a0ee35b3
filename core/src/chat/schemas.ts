import { z } from 'zod';
import { clientIdField, idField, textField, timeField, utcOffsetField } from '../api/fields';
import { diffSchema } from '../corrections/diff';
import { publicProfileSchema } from '../people/profile';
import { chatLimits } from './limits';

const targetTypeField = z.enum(['message', 'writing']);

/** When queued work was done, which decides the practice day that it counts on. */
const queuedFields = {
  queuedAt: timeField.optional(),
  utcOffsetMinutes: utcOffsetField.optional(),
};

export const messageInputSchema = z.object({
  clientId: clientIdField,
  conversationId: idField,
  text: textField(1, chatLimits.message),
  ...queuedFields,
});

export type MessageInput = z.infer<typeof messageInputSchema>;

export const correctionInputSchema = z.object({
  clientId: clientIdField,
  targetType: targetTypeField,
  targetId: idField,
  corrected: textField(1, chatLimits.corrected),
  note: textField(0, chatLimits.note).nullish(),
  ...queuedFields,
});

export type CorrectionInput = z.infer<typeof correctionInputSchema>;

export const correctionSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  conversationId: z.string().nullable().describe('Null for a correction of a writing entry'),
  targetType: targetTypeField,
  targetId: z.string(),
  authorId: z.string(),
  original: z.string(),
  corrected: z.string(),
  note: z.string().nullable(),
  diff: diffSchema,
  createdAt: z.string(),
});

export type Correction = z.infer<typeof correctionSchema>;

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  clientId: z.string(),
  seq: z.int().describe('Its place in the conversation, from 1'),
  rev: z.int().describe("The conversation's revision when it was sent or last changed"),
  text: z.string(),
  state: z
    .enum(['sent', 'hidden'])
    .describe('Hidden by a moderator or erased with its account: it has no text'),
  createdAt: z.string(),
  corrections: z.array(correctionSchema).describe('Oldest first'),
});

export type Message = z.infer<typeof messageSchema>;

export const partnerSchema = publicProfileSchema.pick({
  userId: true,
  displayName: true,
  avatarUrl: true,
  online: true,
  languages: true,
  correctionStyle: true,
});

export type Partner = z.infer<typeof partnerSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  partner: partnerSchema.nullable().describe('Null once they have deleted their account'),
  lastMessage: messageSchema.nullable(),
  unread: z.int().describe("The partner's messages and corrections that you have not read"),
  correctedSeqs: z
    .array(z.int())
    .describe('The `seq` of your first 20 messages with corrections that you have not read'),
  readOnly: z.boolean().describe('The partner is out of reach, so nothing can be sent'),
  readSeq: z.int().describe('Your read mark'),
  seenSeq: z.int().describe("The partner's read mark; 0 until they have written, and while it is not shared"),
  muted: z.boolean().describe('It sends you no notifications and stays out of the total unread count'),
  rev: z.int().describe('Rises by one with each message that is sent, corrected, hidden or erased'),
});

export type Conversation = z.infer<typeof conversationSchema>;

export const receivedCorrectionSchema = correctionSchema.extend({
  author: partnerSchema.pick({ userId: true, displayName: true, languages: true }),
  seq: z.int().nullable().describe("The corrected message's place in its conversation"),
});

export type ReceivedCorrection = z.infer<typeof receivedCorrectionSchema>;

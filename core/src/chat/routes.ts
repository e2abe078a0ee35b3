import { z } from 'zod';
import type { Route } from '../api/contract';
import { idField, idParams, pageOf, pageQuery } from '../api/fields';
import { conversationSchema, correctionInputSchema, correctionSchema, messageSchema } from './schemas';

export const chatRoutes = {
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'Start a conversation with someone, or get the one you have',
    access: 'member',
    body: z.object({ userId: idField }),
    response: conversationSchema,
  },
  conversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'Your conversations, most recently active first',
    access: 'member',
    query: pageQuery,
    response: pageOf(conversationSchema).extend({ totalUnread: z.int().describe('Over all pages') }),
  },
  conversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One of your conversations',
    access: 'member',
    params: idParams,
    response: conversationSchema,
  },
  messages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: "A conversation's messages, newest first",
    access: 'member',
    params: idParams,
    query: pageQuery,
    response: pageOf(messageSchema),
  },
  changedMessages: {
    method: 'GET',
    path: '/conversations/:id/changes',
    summary: 'The messages sent or corrected after a revision, oldest change first',
    access: 'member',
    params: idParams,
    query: pageQuery.extend({ since: z.coerce.number<number>().int().min(0).default(0) }),
    response: pageOf(messageSchema),
  },
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Move your read mark forward; reaching the newest message also clears corrections',
    access: 'member',
    params: idParams,
    body: z.object({ seq: z.int().min(0) }),
    response: conversationSchema,
  },
  correct: {
    method: 'POST',
    path: '/corrections',
    summary: "Correct a partner's message",
    access: 'member',
    body: correctionInputSchema,
    response: correctionSchema,
  },
} satisfies Record<string, Route>;

import type { Route } from '../api/contract';
import { pageOf, pageQuery } from '../api/fields';
import { roomInputSchema, roomSummarySchema, roomViewSchema } from './schemas';

export const roomRoutes = {
  create: {
    method: 'POST',
    path: '/rooms',
    summary: 'Open a voice room, which you then join with `room:join`',
    access: 'member',
    body: roomInputSchema,
    response: roomViewSchema,
  },
  list: {
    method: 'GET',
    path: '/rooms',
    summary: 'The open voice rooms that you may join, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(roomSummarySchema),
  },
} satisfies Record<string, Route>;

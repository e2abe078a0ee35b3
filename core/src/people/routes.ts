import { z } from 'zod';
import type { ClientEvent, Route } from '../api/contract';
import { idField, idParams, pageOf, pageQuery } from '../api/fields';
import { ownProfileSchema, preferencesSchema, profileInputSchema, publicProfileSchema } from './profile';

const userIdObject = z.object({ userId: idField });

export const blockSchema = z.object({
  userId: z.string(),
  displayName: z.string().nullable(),
  createdAt: z.string(),
});
export type Block = z.infer<typeof blockSchema>;

export const peopleRoutes = {
  saveProfile: {
    method: 'PUT',
    path: '/me/profile',
    summary: 'Create or edit your profile',
    access: 'active',
    body: profileInputSchema,
    response: ownProfileSchema,
  },
  savePreferences: {
    method: 'PATCH',
    path: '/me/preferences',
    summary: 'Change some of your preferences',
    access: 'member',
    body: preferencesSchema.partial(),
    response: ownProfileSchema,
  },
  confirmAdulthood: {
    method: 'POST',
    path: '/me/adulthood',
    summary: 'Confirm, in the year it happens, that you have turned 18',
    access: 'member',
    response: ownProfileSchema,
  },
  user: {
    method: 'GET',
    path: '/users/:id',
    summary: "Someone's profile",
    access: 'member',
    params: idParams,
    response: publicProfileSchema,
  },
  block: { method: 'POST', path: '/blocks', summary: 'Block someone', access: 'member', body: userIdObject },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Unblock someone',
    access: 'member',
    params: userIdObject,
  },
  blocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'The people you have blocked, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(blockSchema),
  },
} satisfies Record<string, Route>;

export const peopleEvents = {
  presence: { name: 'presence', payload: z.object({ state: z.enum(['foreground', 'background']) }) },
} satisfies Record<string, ClientEvent>;

export interface PeopleServerEvents {
  presence: { userId: string; online: boolean };
}

import { z } from 'zod';
import type { Route } from '../api/contract';
import { pageOf, pageQuery } from '../api/fields';
import { languageField } from '../catalog/languages';
import { publicProfileSchema } from '../people/profile';
import { matchReasonsSchema } from './match';

const matchSchema = z.object({ profile: publicProfileSchema, score: z.int(), reasons: matchReasonsSchema });
export type Match = z.infer<typeof matchSchema>;

const discoverQuery = pageQuery.extend({
  lang: z
    .union([languageField, z.literal('')])
    .optional()
    .describe('Keeps people who speak this language'),
  online: z.enum(['true', 'false', '']).optional().describe('`true` keeps people who are online now'),
});
export type DiscoverQuery = z.infer<typeof discoverQuery>;

export const discoverRoutes = {
  matches: {
    method: 'GET',
    path: '/discover',
    summary: 'Possible partners, by match score, then most recently active, then id',
    access: 'member',
    query: discoverQuery,
    response: pageOf(matchSchema),
  },
} satisfies Record<string, Route>;

import { z } from 'zod';
import type { Route } from '../api/contract';
import { pageOf, pageQuery } from '../api/fields';
import { interestField } from '../catalog/interests';
import { languageFilterField } from '../catalog/fields';
import { learningLevels, publicProfileSchema } from '../people/profile';
import { matchReasonsSchema } from './match';

const matchSchema = z.object({
  profile: publicProfileSchema,
  score: z.int(),
  reasons: matchReasonsSchema,
  chatting: z.boolean().describe('Whether your conversation with them has a message'),
});
export type Match = z.infer<typeof matchSchema>;

const flagField = z.enum(['true', 'false', '']).optional();

function listField<Item extends string>(
  item: z.ZodType<Item, string>,
): z.ZodType<Item[] | undefined, string | undefined> {
  return z
    .string()
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(item))
    .optional();
}

const discoverQuery = pageQuery.extend({
  lang: languageFilterField.describe('Keeps people who speak this language'),
  online: flagField.describe('`true` keeps people who are online now'),
  learnsMine: flagField.describe('`true` keeps people who are learning a language that you speak'),
  level: listField(z.enum(learningLevels)).describe(
    'Comma-separated. Keeps people who are learning at one of these levels; with `learnsMine`, in your language',
  ),
  interest: listField(interestField).describe('Comma-separated. Keeps people with any of these interests'),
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

import { z } from 'zod';
import type { Route } from '../api/contract';
import { languageSchema } from './languages';

export * from './interests';
export * from './languages';
export * from './scripts';

export const catalogRoutes = {
  catalog: {
    method: 'GET',
    path: '/catalog',
    summary: 'The languages and interests that a profile can list',
    access: 'public',
    response: z.object({ languages: z.array(languageSchema), interests: z.array(z.string()) }),
  },
} satisfies Record<string, Route>;

import { z } from 'zod';
import type { Route } from '../api/contract';

const languageSchema = z.object({ code: z.string(), name: z.string(), nativeName: z.string() });

export const catalogRoutes = {
  catalog: {
    method: 'GET',
    path: '/catalog',
    summary: 'The languages and interests that a profile can list',
    access: 'public',
    response: z.object({ languages: z.array(languageSchema), interests: z.array(z.string()) }),
  },
} satisfies Record<string, Route>;

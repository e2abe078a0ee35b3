import { z } from 'zod';
import type { Route } from '../api/contract';
import { clientIdField } from '../api/fields';
import { languageFilterField } from '../catalog/fields';
import {
  exportFormats,
  importLimits,
  importPreviewSchema,
  importProgressSchema,
  importQuery,
  importReportSchema,
  previewQuery,
} from './schemas';

export const transferRoutes = {
  preview: {
    method: 'POST',
    path: '/expressions/import/preview',
    summary: 'How a file would be imported, without saving anything',
    access: 'member',
    query: previewQuery,
    upload: { maxBytes: importLimits.bytes },
    response: importPreviewSchema,
  },
  import: {
    method: 'POST',
    path: '/expressions/import',
    summary: 'Import expressions from CSV, TSV, or the text export of Anki or Quizlet',
    access: 'member',
    query: importQuery,
    upload: { maxBytes: importLimits.bytes },
    response: importReportSchema,
  },
  progress: {
    method: 'GET',
    path: '/expressions/import/progress',
    summary: 'How many rows of a running import are saved',
    access: 'member',
    query: z.object({ clientId: clientIdField }),
    response: importProgressSchema,
  },
  export: {
    method: 'GET',
    path: '/expressions/export',
    summary: 'Your expressions as CSV, or as a text file that Anki imports',
    access: 'member',
    query: z.object({ format: z.enum(exportFormats).default('csv'), lang: languageFilterField }),
  },
} satisfies Record<string, Route>;

import { z } from 'zod';
import { clientIdField, textField, timeField, utcOffsetField } from '../api/fields';
import { languageField } from '../catalog/fields';
import { foldForSearch } from '../text/fold';
import { grades } from './sm2';

export const expressionLimits = {
  text: 2000,
  meaning: 2000,
  example: 2000,
  reading: 2000,
  mistake: 2000,
  note: 500,
} as const;

export const expressionSources = ['manual', 'chat', 'translate', 'import'] as const;
export type ExpressionSource = (typeof expressionSources)[number];

/** What a person types. An empty or null example or reading means there is none. */
export const expressionFieldsSchema = z.object({
  text: textField(1, expressionLimits.text),
  meaning: textField(1, expressionLimits.meaning),
  example: textField(0, expressionLimits.example).nullish(),
  reading: textField(0, expressionLimits.reading).nullish(),
  langCode: languageField,
});
export type ExpressionFields = z.infer<typeof expressionFieldsSchema>;

export const expressionInputSchema = expressionFieldsSchema.extend({
  clientId: clientIdField.optional(),
  source: z.enum(expressionSources),
  correction: z
    .object({
      original: textField(1, expressionLimits.mistake),
      note: textField(0, expressionLimits.note).nullish(),
    })
    .nullish()
    .describe('The mistake, when `text` is its corrected form'),
});
export type ExpressionInput = z.infer<typeof expressionInputSchema>;

export const expressionChangesSchema = expressionFieldsSchema.partial();
export type ExpressionChanges = z.infer<typeof expressionChangesSchema>;

export const reviewInputSchema = z.object({
  clientId: clientIdField,
  grade: z.enum(grades),
  reviewedAt: timeField.optional().describe('Now, if missing or in the future'),
  utcOffsetMinutes: utcOffsetField.optional(),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const cardSchema = z.object({
  id: z.string().describe("The same as its expression's id"),
  ease: z.number(),
  intervalDays: z.int(),
  repetitions: z.int(),
  dueAt: z.string(),
});
export type Card = z.infer<typeof cardSchema>;

export const expressionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  text: z.string(),
  meaning: z.string(),
  example: z.string().nullable(),
  reading: z.string().nullable(),
  langCode: z.string(),
  source: z.enum(expressionSources),
  correction: z.object({ original: z.string(), note: z.string().nullable() }).nullable(),
  createdAt: z.string(),
  position: z.int().describe('Rises in the order of saving'),
  card: cardSchema,
});
export type Expression = z.infer<typeof expressionSchema>;

/** Two expressions are duplicates when their keys are equal. */
export function duplicateKey({ langCode, text, reading, meaning }: ExpressionFields): string {
  return JSON.stringify([langCode, text, reading ?? '', meaning].map((part) => part.normalize('NFC')));
}

/** What a search looks through. Folded text holds no line break, so a match cannot span two fields. */
export function searchTextOf({ text, reading, meaning, example }: ExpressionFields): string {
  return [text, reading, meaning, example].map((field) => foldForSearch(field ?? '')).join('\n');
}

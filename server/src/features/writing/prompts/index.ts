import { DAY_MS, primaryLanguage, textField, type TodaysPrompt, type WritingPrompt } from '@sle/core';
import { z } from 'zod';
import ar from './ar.json';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import hi from './hi.json';
import it from './it.json';
import ja from './ja.json';
import ko from './ko.json';
import pt from './pt.json';
import ru from './ru.json';
import zh from './zh.json';

/** A language's prompts by topic. A topic has the same name in every language, which pairs translations. */
const fileSchema = z
  .record(z.string().regex(/^[a-z-]{1,40}$/), textField(1, 200))
  .refine((topics) => Object.keys(topics).length >= 30, 'A language needs at least 30 prompts');

const files = new Map(
  Object.entries({ ar, de, en, es, fr, hi, it, ja, ko, pt, ru, zh }).map(([langCode, file]) => [
    langCode,
    Object.entries(fileSchema.parse(file)).map(([topic, text]) => ({
      id: `${langCode}.${topic}`,
      text,
      langCode,
    })),
  ]),
);

export function findPrompt(id: string): WritingPrompt | undefined {
  return [...files.values()].flat().find((prompt) => prompt.id === id);
}

/** Prompts take turns by date, so partners answer the same one and none repeats within 30 days. */
export function promptFor(
  lang: string,
  interfaceLang: string,
  localDate: string,
): Omit<TodaysPrompt, 'localDate' | 'entry'> {
  const own = primaryLanguage(interfaceLang);
  const prompts = files.get(primaryLanguage(lang)) ?? files.get(own) ?? files.get('en') ?? [];
  const prompt = prompts[(Date.parse(localDate) / DAY_MS) % prompts.length];
  if (!prompt) throw new Error(`No writing prompt for ${localDate}`);
  const translated =
    prompt.langCode === own ? undefined : findPrompt(prompt.id.replace(prompt.langCode, own));
  return { ...prompt, translation: translated?.text ?? null };
}

import { primaryLanguage, splitSentences } from '@sle/core';
import type { Corrector, Translator } from './engines';
import type { LocalModel } from './model/local-model';

// The model takes seconds for a sentence, so it reads chat messages and leaves essays to the rules.
const MODEL_READS = { characters: 300, sentences: 3 };

export function modelTranslator(model: LocalModel<'translation'>): Translator {
  return {
    id: `model 1 ${model.name}`,
    concurrency: 1,
    detectsSource: false,
    status: () => model.status(),
    translate: async (job) =>
      job.source && primaryLanguage(job.source) === primaryLanguage(job.target) ? job.text : model.run(job),
    close: () => model.close(),
  };
}

/** The rules, and then the model once it is downloaded. It measures better than the rules only in English. */
export function withCorrectionModel(rules: Corrector, model: LocalModel<'correction'>): Corrector {
  const helps = (text: string, lang: string): boolean =>
    primaryLanguage(lang) === 'en' &&
    text.length <= MODEL_READS.characters &&
    splitSentences(text).length <= MODEL_READS.sentences &&
    model.status().state === 'ready';
  return {
    ...rules,
    variant: (text, lang) => (helps(text, lang) ? `model 1 ${model.name}` : undefined),
    async correct(text, lang) {
      const corrected = await rules.correct(text, lang);
      return helps(text, lang) ? model.run({ text: corrected }) : corrected;
    },
    close() {
      model.close();
      return rules.close();
    },
  };
}

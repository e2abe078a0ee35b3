import { join } from 'node:path';
import { primaryLanguage } from '@sle/core';
import { EngineError, type Corrector } from '../engines';
import type { AssistSettings } from '../settings';
import { onDemandWorker } from '../workers';
import type { Proofreading } from './proofread.worker';

/** Harper for English and Hunspell for the rest, which need nothing downloaded. */
export function createRuleCorrector(settings: AssistSettings): Corrector {
  const worker = onDemandWorker<Proofreading, string | null>('proofread');
  const dictionaries = join(settings.MODELS_DIR, 'dictionaries');
  return {
    id: 'rules 1',
    concurrency: 1,
    checks: (lang) => (primaryLanguage(lang) === 'en' ? 'grammar' : 'spelling'),
    async correct(text, lang) {
      const signal = AbortSignal.timeout(settings.ENGINE_TIMEOUT_SECONDS * 1000);
      const corrected = await worker.run({ text, lang: primaryLanguage(lang), dictionaries }, { signal });
      if (corrected === null) throw new EngineError('unsupported_language');
      return corrected;
    },
    close: () => worker.destroy(),
  };
}

// Compares an engine's edits with human ones, on FOLDER/corrections-<lang>.jsonl of {original, corrected} essays.
// The engine is LLM_URL's if that is set, a transformers.js candidate with --model, and otherwise the
// server's own: the rules, and CORRECTION_MODEL if it is in MODELS_DIR.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findLanguage, splitSentences, withSpacingOf } from '@sle/core';
import { median, report } from '../../bench/support/measure';
import { applyEdits, editsBetween } from '../../server/src/features/assist/edits';
import { createLlm } from '../../server/src/features/assist/llm';
import { withCorrectionModel } from '../../server/src/features/assist/local-engines';
import { LocalModel } from '../../server/src/features/assist/model/local-model';
import { createRuleCorrector } from '../../server/src/features/assist/rules';
import { readAssistSettings } from '../../server/src/features/assist/settings';
import { systemClock } from '../../server/src/platform/clock';
import { childrenOf, options, positionals } from './support';

const [folder] = positionals;
assert(folder, 'Usage: npm run measure:corrections -- FOLDER [--lang es] [--essays N] [--model OWNER/NAME]');
const settings = readAssistSettings({ ENGINE_TIMEOUT_SECONDS: '120', ...process.env });

/** An instruction-tuned encoder and decoder, such as FLAN-T5. */
async function candidate(model: string) {
  const { env, pipeline } = await import('@huggingface/transformers');
  env.cacheDir = env.localModelPath = settings.MODELS_DIR;
  env.allowRemoteModels = settings.MODEL_DOWNLOAD === 'on';
  const session_options = { intraOpNumThreads: settings.MODEL_THREADS };
  const generate = await pipeline('text2text-generation', model, { dtype: 'q8', session_options });
  return {
    id: model,
    close: () => generate.dispose(),
    async correct(text: string, lang: string) {
      const prompt = `Correct the grammar and spelling of this ${findLanguage(lang).name} sentence: ${text}`;
      const [{ generated_text }] = await generate(prompt, { max_new_tokens: text.length });
      return applyEdits(text, editsBetween(text, generated_text), lang);
    },
  };
}

const engine = options.model
  ? await candidate(options.model)
  : settings.LLM_URL
    ? createLlm(settings.LLM_URL, settings)
    : withCorrectionModel(
        createRuleCorrector(settings),
        new LocalModel(
          { env: process.env, clock: systemClock, log: console },
          settings,
          'correction',
          settings.CORRECTION_MODEL,
        ),
      );
const essays = readFileSync(join(folder, `corrections-${options.lang}.jsonl`), 'utf8')
  .trim()
  .split('\n')
  .slice(0, Number(options.essays ?? Infinity))
  .map((line) => JSON.parse(line));

const editsOfWords = (original: string, corrected: string) =>
  editsBetween(original, corrected).filter(({ start, end, text }) =>
    /\S/.test(original.slice(start, end) + text),
  );
const isSame = (a, b) => a.start === b.start && a.end === b.end && a.text === b.text;
const meets = (a, b) => (a.start < b.end && b.start < a.end) || a.start === b.start;

const count = { human: 0, found: 0, otherwise: 0, needless: 0, failed: 0 };
const times = [];
for (const { original, corrected } of essays) {
  let suggested = '';
  for (const sentence of splitSentences(original)) {
    const start = performance.now();
    const answer = await engine.correct(sentence.trim(), options.lang).catch(() => void count.failed++);
    times.push(performance.now() - start);
    suggested += answer === undefined ? sentence : withSpacingOf(sentence, answer);
  }
  const human = editsOfWords(original, corrected);
  count.human += human.length;
  for (const edit of editsOfWords(original, suggested)) {
    if (human.some((theirs) => isSame(edit, theirs))) count.found++;
    else if (human.some((theirs) => meets(edit, theirs))) count.otherwise++;
    else count.needless++;
  }
}

const name = [engine.id, engine.variant?.('', options.lang)].filter(Boolean).join(' with ');
console.log(`${name}: ${essays.length} texts, ${times.length} sentences, ${count.human} human edits`);
report('Found: the same change in the same place', count.found, 'edits');
report('Another change where the human made one', count.otherwise, 'edits');
report('Needless: a change where the human made none', count.needless, 'edits');
const made = count.found + count.otherwise + count.needless;
report('F0.5 of the exact edits', (1.25 * count.found) / (0.25 * count.human + made), '');
report('Sentences without a valid answer', count.failed, '');
report('Time for a sentence, median', median(times), 'ms');
report('Memory of this process', process.memoryUsage.rss() / 2 ** 20, 'MB');
report(
  'Memory of its largest child',
  Math.max(...childrenOf(process.pid).map(({ megabytes }) => megabytes)),
  'MB',
);
await engine.close();

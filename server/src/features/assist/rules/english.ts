import { Dialect, LocalLinter, SuggestionKind, type Lint, type LintKind } from 'harper.js';
import { binary } from 'harper.js/binary';
import { applyEdits, type Edit } from '../edits';
import { isDeliberate, likeliestSpelling } from './likeness';

// Matters of taste, which a learner would take for mistakes.
const IGNORED_KINDS = [
  'Enhancement',
  'Formatting',
  'Readability',
  'Regionalism',
  'Style',
] satisfies LintKind[];
// `SplitWords` turns "mesage" into "me sage". The others rewrite ordinary chat.
const RULES_OFF = ['SplitWords', 'AvoidCurses', 'OkToOkay', 'RepeatedWords', 'FillerWords', 'Hedging'];
// Harper offers only other words for these, such as "sated" and "teller".
const MEANT: Record<string, string> = {
  im: "I'm",
  ive: "I've",
  Im: "I'm",
  Ive: "I've",
  sayed: 'said',
  telled: 'told',
};
const BEFORE_PARTICIPLE =
  /(?:\b(?:ha(?:ve|s|d|ving)|is|are|am|was|were|be|been|being|g[eo]t)(?:n['’]t)?|['’](?:ve|s))\s+(?:(?:not|never|already|just|ever|\w+ly)\s+)*$/i;
// One fix can uncover the next: "he dont" becomes "he don't", and then "he doesn't".
const PASSES = 3;

interface Finding extends Omit<Edit, 'text'> {
  rule: string;
  kind: string;
  /** What could stand in the range's place. */
  candidates: string[];
}

const linters = new Map<Dialect, Promise<LocalLinter>>();

async function createLinter(dialect: Dialect): Promise<LocalLinter> {
  const linter = new LocalLinter({ binary, dialect });
  await linter.setLintConfig(Object.fromEntries(RULES_OFF.map((rule) => [rule, false])));
  return linter;
}

/** Copies a lint out of WebAssembly's memory and frees it. */
function toFinding(text: string, rule: string, lint: Lint): Finding {
  const [span, suggestions] = [lint.span(), lint.suggestions()];
  const { start, end } = span;
  const candidates = suggestions.map(
    (suggestion) =>
      (suggestion.kind() === SuggestionKind.InsertAfter ? text.slice(start, end) : '') +
      suggestion.get_replacement_text(),
  );
  const finding = { rule, kind: lint.lint_kind(), start, end, candidates };
  for (const held of [span, ...suggestions, lint]) held.free();
  return finding;
}

async function findingsIn(text: string, dialect = Dialect.American): Promise<Finding[]> {
  const linter = linters.get(dialect) ?? createLinter(dialect);
  linters.set(dialect, linter);
  // Phones type a curly apostrophe, which some of Harper's rules do not match.
  const byRule = await (await linter).organizedLints(text.replaceAll('’', "'"), { language: 'plaintext' });
  return Object.entries(byRule).flatMap(([rule, lints]) => lints.map((lint) => toFinding(text, rule, lint)));
}

/** Harper offers "went" and "gone" for "goed" in no fixed order, but knows that "have went" is wrong. */
async function verbForm(before: string, candidates: string[]): Promise<string | undefined> {
  const wantsPast = !BEFORE_PARTICIPLE.test(before);
  for (const form of candidates) {
    const findings = await findingsIn(`They have ${form.toLowerCase()} it.`);
    if (findings.some(({ rule }) => rule === 'SimplePastToPastParticiple') === wantsPast) return form;
  }
  return candidates[0];
}

async function spelling(word: string, candidates: string[]): Promise<string | undefined> {
  if (Object.hasOwn(MEANT, word)) return MEANT[word];
  const fixed = isDeliberate(word) ? undefined : likeliestSpelling(word, candidates);
  if (fixed === undefined) return undefined;
  const inBritain = await findingsIn(word, Dialect.British);
  return inBritain.some(({ rule }) => rule === 'SpellCheck') ? fixed : undefined;
}

async function fixFor(
  text: string,
  { rule, kind, start, end, candidates }: Finding,
): Promise<string | undefined> {
  const found = text.slice(start, end);
  if (rule === 'SpellCheck') return spelling(found, candidates);
  if (rule === 'RegularIrregulars') return verbForm(text.slice(0, start), candidates.toSorted());
  return IGNORED_KINDS.some((ignored) => ignored === kind) || isDeliberate(found) ? undefined : candidates[0];
}

export async function correctEnglish(original: string): Promise<string> {
  let text = original;
  for (let pass = 0; pass < PASSES; pass++) {
    const edits: Edit[] = [];
    for (const finding of await findingsIn(text)) {
      const fix = await fixFor(text, finding);
      if (fix !== undefined) edits.push({ start: finding.start, end: finding.end, text: fix });
    }
    const corrected = applyEdits(text, edits, 'en');
    if (corrected === text) break;
    text = corrected;
  }
  return text;
}

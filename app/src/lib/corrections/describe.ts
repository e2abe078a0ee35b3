import { isBlank, sideOfDiff, type DiffPart } from '@sle/core';
import { i18n } from '../i18n';

function named(text: string): string {
  if (!isBlank(text)) return i18n.t('corrections.spoken.quoted', { text: text.trim() });
  return i18n.t(text.includes('\n') ? 'corrections.spoken.lineBreak' : 'corrections.spoken.space');
}

/** A diff as a screen reader says it: the corrected text, then each change. */
export function describeDiff(diff: readonly DiffPart[]): string {
  const changes = diff.flatMap(({ op, text }, index) => {
    const next = diff[index + 1];
    if (op === 'removed' && next?.op === 'added')
      return i18n.t('corrections.spoken.replaced', { from: named(text), to: named(next.text) });
    if (op === 'same' || diff[index - 1]?.op === 'removed') return [];
    return i18n.t(`corrections.spoken.${op}`, { text: named(text) });
  });
  const summary = i18n.t('corrections.spoken.summary', { text: sideOfDiff(diff, 'corrected') });
  return [summary, ...changes].join('\n');
}

/** Draws text that is only spaces or line breaks, whose change could otherwise not be seen. */
export function withVisibleBlanks(text: string): string {
  return isBlank(text) ? text.replace(/\s/g, (blank) => (blank === '\n' ? '↵\n' : '␣')) : text;
}

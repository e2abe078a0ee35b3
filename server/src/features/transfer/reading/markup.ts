import { compile } from 'html-to-text';

const MEDIA = / ?\[(?:sound:[^[\]]*|\/?anki:[^[\]]*)\]/gi;
const INNERMOST_CLOZE = /\{\{c\d[\d,]*::((?:(?!\{\{c\d|\}\})[^])*)\}\}/g;
const MAX_CLOZE_DEPTH = 5;

/** Removes sounds, and leaves the answer of each `{{c1::answer::hint}}`. */
export function withoutAnkiMarkup(cell: string): string {
  let text = cell.replace(MEDIA, '');
  for (let depth = 0; depth < MAX_CLOZE_DEPTH && text.includes('{{c'); depth++) {
    text = text.replace(INNERMOST_CLOZE, (_, inside: string) => inside.split('::')[0] ?? '');
  }
  return text;
}

/** Asks for more than `a < b` or a lone `<b>`, which can be what a card is about. */
export function looksLikeHtml(cell: string): boolean {
  return /<\/[a-z]+\d?>|<br ?\/?>|<img |&(?:nbsp|amp|lt|gt|quot|#\d+|#x[\da-f]+);/i.test(cell);
}

const BLOCKS = 'div p ul ol li table tr blockquote pre h1 h2 h3 h4 h5 h6'.split(' ');
const SPACE_AROUND_BLOCK = new RegExp(` ?(</?(?:br|${BLOCKS.join('|')})\\b[^<>]*>) ?`, 'gi');
const ONE_LINE = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const convert = compile({
  wordwrap: false,
  // White space is collapsed beforehand, so that what was written as `&#32;` or `&#9;` survives.
  whitespaceCharacters: '',
  limits: { maxDepth: 200, ellipsis: '' },
  selectors: [
    ...[...BLOCKS, 'td', 'th', 'hr'].map((selector) => ({ selector, format: 'block', options: ONE_LINE })),
    ...['img', 'rt', 'rp', 'script', 'style', 'audio'].map((selector) => ({ selector, format: 'skip' })),
    { selector: 'a', format: 'inline' },
  ],
});

export function htmlToText(cell: string): string {
  if (!/[<&]/.test(cell)) return cell;
  return convert(cell.replace(/(?:[ \t\r\n]|&nbsp;)+/g, ' ').replace(SPACE_AROUND_BLOCK, '$1'));
}

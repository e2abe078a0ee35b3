// Chinese, Japanese, Korean and Thai go on after a link without a space, but may also be a part of its path.
const RUNS_ON = /(?<=[a-z\d])[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
const REST_OF_LINK = String.raw`(?:(?!${RUNS_ON.source})[^\s<>、。，！？：；（）「」])+(?<![.,;:!?)»”"'])`;
const DOMAIN =
  /(?<![\w.+-])(?:[a-z\d-]+\.)+(?:com|org|net|edu|gov|io|app|dev|[a-z]{2}(?=\/))(?:\.[a-z]{2})?\b/;
const LINK = String.raw`(?:https?://|\bwww\.)${REST_OF_LINK}|${DOMAIN.source}(?:(?=/)${REST_OF_LINK})?`;
const EMAIL = /(?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+/;
// Neither "amig@s" nor "#1" is one.
const HANDLE = /(?<![\p{Ll}\p{Lu}])[@#][\p{L}_][\p{L}\p{M}\p{N}_]*/u;
const EMOJI =
  /(?:\p{Extended_Pictographic}|\p{Regional_Indicator}|[\d#*]\ufe0f?\u20e3)(?:\p{Emoji_Modifier}|\u200d|\ufe0f|[\u{e0020}-\u{e007f}])*/u;

/** Links, addresses, handles and emoji: what is not language, and so passes through an engine unchanged. */
export const VERBATIM = new RegExp(`${EMAIL.source}|${LINK}|${HANDLE.source}|(?:${EMOJI.source})+`, 'giu');

export function hasWords(text: string): boolean {
  return /\p{L}/u.test(text.replace(VERBATIM, ''));
}

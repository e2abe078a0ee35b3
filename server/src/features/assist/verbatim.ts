const LINK =
  /(?:https?:\/\/|www\.)[^\s<>]*[^\s<>.,;:!?)»”"']|(?<![\w.+-])(?:[\w.+-]+@)?(?:[a-z\d-]+\.)+(?:com|org|net|edu|gov|io|app|dev|[a-z]{2}(?=\/))\b(?:\/[^\s<>]*[^\s<>.,;:!?)])?|(?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+/;
const HANDLE = /[@#][\p{L}\p{N}_]+/u;
const EMOJI =
  /(?:\p{Extended_Pictographic}|\p{Regional_Indicator}|[\d#*]\ufe0f?\u20e3)(?:\p{Emoji_Modifier}|\u200d|\ufe0f|[\u{e0020}-\u{e007f}])*/u;

/** Links, addresses, handles and emoji: what is not language, and so passes through an engine unchanged. */
export const VERBATIM = new RegExp(`${LINK.source}|${HANDLE.source}|(?:${EMOJI.source})+`, 'giu');

export function hasWords(text: string): boolean {
  return /\p{L}/u.test(text.replace(VERBATIM, ''));
}

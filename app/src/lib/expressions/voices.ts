import { primaryLanguage } from '@sle/core';

// Android still uses some withdrawn codes, and platforms disagree on others.
const USUAL_CODES: Record<string, string> = { iw: 'he', in: 'id', ji: 'yi', nb: 'no', fil: 'tl', cmn: 'zh' };

function normalised(tag: string): string {
  const plain = tag.replace(/_/g, '-').toLowerCase();
  const primary = primaryLanguage(plain);
  return (USUAL_CODES[primary] ?? primary) + plain.slice(primary.length);
}

/** A voice for the language: of the same region if there is one, and otherwise of any. */
export function voiceFor<Voice extends { language: string }>(
  voices: readonly Voice[],
  tag: string,
): Voice | undefined {
  // Cantonese voices are listed as the Chinese of Hong Kong.
  const spoken = (voice: Voice): string => normalised(voice.language).replace(/^zh-hk$/, 'yue-hk');
  const wanted = normalised(tag);
  return (
    voices.find((voice) => normalised(voice.language) === wanted) ??
    voices.find((voice) => primaryLanguage(spoken(voice)) === primaryLanguage(wanted))
  );
}

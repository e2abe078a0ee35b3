import { primaryLanguage } from '../catalog/languages';
import { languagesOfKind, type ChatPolicy, type ProfileLanguage } from '../people/profile';

type Languages = readonly ProfileLanguage[];

function canHelp(speaker: Languages, learner: Languages): boolean {
  const spoken = languagesOfKind(speaker, 'speaks').map(({ langCode }) => primaryLanguage(langCode));
  return languagesOfKind(learner, 'learning').some(({ langCode }) =>
    spoken.includes(primaryLanguage(langCode)),
  );
}

/** Whether the recipient's preference lets someone with these languages start a conversation. */
export function acceptsNewChat(
  recipient: { chatPolicy: ChatPolicy; languages: Languages },
  opener: Languages,
): boolean {
  if (recipient.chatPolicy !== 'exchange') return recipient.chatPolicy === 'everyone';
  return canHelp(recipient.languages, opener) && canHelp(opener, recipient.languages);
}

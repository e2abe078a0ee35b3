import { matchReasons, matchTermsOf, type OwnProfile, type PublicProfile } from '@sle/core';
import { i18n } from '../i18n';
import { languageName } from '../languages';

const OPENER_COUNT = 3;

/** First messages drawn from what two people share, topped up with ones that suit anybody. */
export function openersFor(own: OwnProfile, partner: PublicProfile, now: Date): string[] {
  const { theySpeak, theyLearn, sharedInterests } = matchReasons(matchTermsOf(own), partner, now);
  const [interest] = sharedInterests;
  return [
    interest && i18n.t('chat.openers.sharedInterest', { interest: i18n.t(`interests.${interest}`) }),
    theySpeak[0] && i18n.t('chat.openers.theySpeak', { language: languageName(theySpeak[0]) }),
    theyLearn[0] && i18n.t('chat.openers.theyLearn', { language: languageName(theyLearn[0]) }),
    i18n.t('chat.openers.greeting', { name: partner.displayName }),
    i18n.t('chat.openers.practice'),
    i18n.t('chat.openers.week'),
  ]
    .flatMap((opener) => (opener ? [opener] : []))
    .slice(0, OPENER_COUNT);
}

import { matchReasons, matchScore, matchTermsOf, primaryLanguage } from '@sle/core';

function passes(person, mine, { lang, online, learnsMine, level = [], interest = [] }) {
  const studies = person.languages
    .filter(({ kind }) => kind === 'learning')
    .filter(({ langCode }) => !learnsMine || mine.speaks.includes(primaryLanguage(langCode)))
    .filter((study) => level.length === 0 || level.includes(study.level));
  return (
    studies.length > 0 &&
    (!lang || matchTermsOf(person).speaks.includes(primaryLanguage(lang))) &&
    (!online || (person.online && person.activeAt !== null)) &&
    (interest.length === 0 || interest.some((one) => person.interests.includes(one)))
  );
}

/** Discover's order, the slow and obvious way. `activeAt` is null for someone who hides their presence. */
export function plainRanking(people, mine, filters, now: Date) {
  return people
    .filter((person) => passes(person, mine, filters))
    .map(({ userId, languages, interests, activeAt }) => {
      const lastActiveAt = activeAt === null ? null : new Date(activeAt).toISOString();
      const reasons = matchReasons(mine, { languages, interests, lastActiveAt }, now);
      return { userId, reasons, score: matchScore(reasons), activeAt: activeAt ?? 0 };
    })
    .sort((a, b) => b.score - a.score || b.activeAt - a.activeAt || (a.userId < b.userId ? -1 : 1));
}

import { languagesOfKind, type PracticeSummary } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../hooks/account';
import { LanguagePill } from '../languages/LanguagePill';
import { AppText, Card, NumberTile, Row } from '../ui';

export function GreetingCard({
  streak,
  dueCount,
}: Pick<PracticeSummary, 'streak' | 'dueCount'>): ReactElement {
  const { t } = useTranslation();
  const { displayName, languages } = useOwnProfile();
  return (
    <Card>
      <AppText variant="subtitle">{t('practice.greeting', { name: displayName })}</AppText>
      <Row wrap>
        {languagesOfKind(languages, 'learning').map((language) => (
          <LanguagePill key={language.langCode} language={language} />
        ))}
      </Row>
      <Row>
        <NumberTile tone="blue" value={streak.current} label={t('practice.streak')} />
        <NumberTile tone="green" value={streak.longest} label={t('practice.longest')} />
        <NumberTile tone="purple" value={dueCount} label={t('practice.due')} />
      </Row>
    </Card>
  );
}

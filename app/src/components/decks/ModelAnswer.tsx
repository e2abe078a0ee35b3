import type { PracticeCard } from '@sle/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesModel } from '../../lib/decks/compare';
import { languageName } from '../../lib/languages';
import { speak } from '../../services/speech';
import { toast } from '../../stores/overlays';
import { AppText, Banner, Button, Card, Column, UserText } from '../ui';

interface ModelAnswerProps {
  card: PracticeCard;
  langCode: string;
  typed: string;
  /** The user's recording, to play beside the model. */
  children: ReactNode;
}

export function ModelAnswer({ card, langCode, typed, children }: ModelAnswerProps): ReactElement {
  const { t } = useTranslation();
  const play = (): void => {
    speak(card.modelAnswer, langCode).catch(() =>
      toast(t('expressions.playFailed', { language: languageName(langCode) })),
    );
  };
  return (
    <Card icon="checkmark-circle-outline" title={t('decks.modelAnswer')}>
      <UserText aria-live="polite" variant="subtitle" tone="green">
        {card.modelAnswer}
      </UserText>
      {typed !== '' && (
        <>
          <Column gap="none">
            <AppText variant="small" tone="soft">
              {t('decks.yourAnswer')}
            </AppText>
            <UserText>{typed}</UserText>
          </Column>
          {matchesModel(card, typed) ? (
            <Banner tone="green" icon="checkmark" message={t('decks.matches')} />
          ) : (
            card.task !== 'read' && <Banner tone="neutral" message={t('decks.othersMayFit')} />
          )}
        </>
      )}
      <Button variant="tinted" icon="volume-high" label={t('decks.playModel')} onPress={play} />
      {children}
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Deck } from '@sle/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, EmptyState, ProgressBar, Row } from '../ui';
import { CardStep } from './CardStep';

/** Goes through a deck, from its first unanswered card. */
export function DeckRound({ deck: { cards, langCode, theme } }: { deck: Deck }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [place, setPlace] = useState(() =>
    Math.max(
      0,
      cards.findIndex(({ answered }) => !answered),
    ),
  );
  const [count, setCount] = useState(0);
  const card = cards[place];
  if (!card) {
    const restart = (): void => {
      setPlace(0);
      setCount(0);
    };
    return (
      <>
        <EmptyState
          icon="trophy-outline"
          tone="green"
          title={t('decks.finished.title')}
          message={t('decks.finished.message', { count })}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
        <Button variant="ghost" label={t('decks.finished.again')} onPress={restart} />
      </>
    );
  }
  const position = t('decks.position', { number: place + 1, total: cards.length });
  const advance = (answered: boolean): void => {
    setPlace(place + 1);
    if (answered) setCount(count + 1);
  };
  return (
    <>
      <Column>
        <Row>
          <Column grow>
            <AppText bold variant="small">
              {t(`decks.themes.${theme}`)}
            </AppText>
          </Column>
          <AppText variant="small" tone="soft">
            {position}
          </AppText>
        </Row>
        <ProgressBar fraction={place / cards.length} label={position} />
      </Column>
      <CardStep
        key={card.id}
        card={card}
        langCode={langCode}
        isLast={place === cards.length - 1}
        onDone={advance}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { Deck, DeckTheme } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, ProgressBar, type IconName } from '../ui';

const ICONS: Record<DeckTheme, IconName> = {
  vocabulary: 'book-outline',
  pronunciation: 'mic-outline',
  sentence: 'chatbubbles-outline',
  culture: 'earth-outline',
};

export function DeckCard({ deck: { langCode, theme, cards } }: { deck: Deck }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const answered = cards.filter((card) => card.answered).length;
  const progress = t('decks.answered', { answered, total: cards.length });
  return (
    <Card
      icon={ICONS[theme]}
      title={t(`decks.themes.${theme}`)}
      onPress={() => navigate('Deck', { langCode, theme })}
    >
      <AppText tone="soft">{t(`decks.about.${theme}`)}</AppText>
      <View aria-hidden>
        <ProgressBar fraction={answered / cards.length} label={progress} />
      </View>
      <AppText variant="small" tone="soft">
        {progress}
      </AppText>
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Round } from '../../hooks/expressions/round';
import { useShortcuts } from '../../hooks/expressions/shortcuts';
import { AppText, Chip, Column, IconButton, ProgressBar, Row } from '../ui';

interface RoundBarProps {
  round: Round;
  typing: boolean;
  onTyping: (typing: boolean) => void;
}

/** The round's progress, between Undo and the switch for typed answers. */
export function RoundBar({
  round: { current, secondLook, given, total, undo },
  typing,
  onTyping,
}: RoundBarProps): ReactElement {
  const { t } = useTranslation();
  useShortcuts({ z: undo });
  // A new key takes the focus off a pressed button, which would otherwise get the space that flips the card.
  return (
    <Row>
      <IconButton
        key={given.length}
        icon="arrow-undo"
        label={t('expressions.review.undo')}
        disabled={!undo}
        onPress={undo}
      />
      <Column grow>
        <ProgressBar fraction={given.length / total} label={t('expressions.review.progress')} />
      </Column>
      <AppText bold variant="small" tone="soft">
        {t('expressions.review.position', { position: Math.min(given.length + 1, total), total })}
      </AppText>
      {(current ?? secondLook) && (
        <Chip
          key={String(typing)}
          icon={typing ? 'checkmark' : 'text'}
          label={t('expressions.typing.short')}
          aria-label={t('expressions.typing.switch')}
          selected={typing}
          onPress={() => onTyping(!typing)}
        />
      )}
    </Row>
  );
}

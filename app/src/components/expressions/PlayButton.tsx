import type { Expression } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpeak } from '../../hooks/expressions/speak';
import { IconButton } from '../ui';

export function PlayButton({ expression: { text, langCode } }: { expression: Expression }): ReactElement {
  const { t } = useTranslation();
  const speak = useSpeak();
  const play = (): void => speak(text, langCode);
  return (
    <IconButton variant="tinted" icon="volume-high" label={t('expressions.play', { text })} onPress={play} />
  );
}

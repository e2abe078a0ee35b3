import type { Expression } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../../lib/languages';
import { speak } from '../../services/speech';
import { toast } from '../../stores/overlays';
import { IconButton } from '../ui';

export function PlayButton({ expression: { text, langCode } }: { expression: Expression }): ReactElement {
  const { t } = useTranslation();
  const play = (): void => {
    speak(text, langCode).catch(() =>
      toast(t('expressions.playFailed', { language: languageName(langCode) })),
    );
  };
  return (
    <IconButton variant="tinted" icon="volume-high" label={t('expressions.play', { text })} onPress={play} />
  );
}

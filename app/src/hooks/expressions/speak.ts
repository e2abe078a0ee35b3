import { useTranslation } from 'react-i18next';
import { languageName } from '../../lib/languages';
import { speak } from '../../services/speech';
import { toast } from '../../stores/overlays';

/** Reads a text aloud, or says that the device has no voice for its language. */
export function useSpeak(): (text: string, langCode: string) => void {
  const { t } = useTranslation();
  return (text, langCode) =>
    void speak(text, langCode).catch(() =>
      toast(t('expressions.playFailed', { language: languageName(langCode) })),
    );
}

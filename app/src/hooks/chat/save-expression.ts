import { useNavigation } from '@react-navigation/native';
import type { Correction, Partner } from '@sle/core';
import { likelyLanguages } from '../../lib/chat/languages';
import { useOwnProfile } from '../account';

/** Opens the expression editor on a text from a chat. */
export function useSaveFromChat(partner: Partner | null): (text: string, correction?: Correction) => void {
  const navigation = useNavigation();
  const langCodes = likelyLanguages(useOwnProfile().languages, partner?.languages ?? []);
  return (text, correction) =>
    navigation.navigate('ExpressionEditor', { seed: { source: 'chat', text, langCodes, correction } });
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { cardFromCorrection, type CorrectedSentence } from '../../lib/expressions/correction-card';
import { saveExpression } from '../../lib/expressions/edit';
import { toast } from '../../stores/overlays';
import { useSession } from '../account';
import { useLikelyLanguages } from './expressions';

/** Saves a correction as a review card in one step, offline too. `langCodes` has the likeliest language first. */
export function useCardFromCorrection(): (correction: CorrectedSentence, langCodes: string[]) => void {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const [ownLanguage] = useLikelyLanguages();
  return (sentence, langCodes) => {
    const input = cardFromCorrection(sentence, langCodes[0] ?? ownLanguage);
    if (!input) {
      // Too long for one card, so the user picks the words that matter.
      navigation.navigate('ExpressionEditor', {
        seed: { source: 'chat', text: sentence.corrected, langCodes },
      });
      return;
    }
    saveExpression(session, input).then(
      ({ id, isNew }) =>
        toast(t(isNew ? 'expressions.correction.saved' : 'expressions.correction.savedBefore'), {
          label: t('common.edit'),
          onPress: () => navigation.navigate('ExpressionEditor', { expressionId: id }),
        }),
      () => toast(t('common.notStored')),
    );
  };
}

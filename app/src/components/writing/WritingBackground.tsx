import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/account';
import { refreshWriting } from '../../lib/writing/refresh';
import { toast } from '../../stores/overlays';

/** Tells the writer, on any screen, that a partner has corrected an entry. */
export function WritingBackground(): null {
  const { t } = useTranslation();
  const { link, queries, userId } = useSession();
  const navigation = useNavigation();
  useEffect(
    () =>
      link.on('correction:new', ({ targetType, targetId: entryId, authorId }) => {
        if (targetType !== 'writing') return;
        refreshWriting(queries);
        const show = {
          label: t('writing.showEntry'),
          onPress: () => navigation.navigate('WritingEntry', { entryId }),
        };
        if (authorId !== userId) toast(t('writing.partnerCorrected'), show);
      }),
    [link, navigation, queries, t, userId],
  );
  return null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionForm } from '../../components/corrections/CorrectionForm';
import { EmptyState, Loaded, Page } from '../../components/ui';
import { useSession } from '../../hooks/account';
import { useMessageLanguages } from '../../hooks/chat/languages';
import { useCorrectedPartner, useOriginal } from '../../hooks/corrections/target';
import { queueCorrection } from '../../lib/corrections/outbox';
import type { ScreenProps } from '../../navigation/routes';

export function CorrectionEditorScreen({ route, navigation }: ScreenProps<'CorrectionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, messageId } = route.params;
  const query = useOriginal(conversationId, messageId, route.params.original);
  const session = useSession();
  const partner = useCorrectedPartner(conversationId);
  const langCodes = useMessageLanguages(partner, false);
  return (
    <Page>
      <Loaded query={query}>
        {(original) =>
          original === null ? (
            <EmptyState
              icon="chatbubble-outline"
              tone="neutral"
              title={t('corrections.missing')}
              message={t('corrections.missingHint')}
              action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <CorrectionForm
              key={messageId}
              original={original}
              writer={partner}
              langCodes={langCodes}
              onPost={(fields) => queueCorrection(session, { conversationId, messageId, original }, fields)}
            />
          )
        }
      </Loaded>
    </Page>
  );
}

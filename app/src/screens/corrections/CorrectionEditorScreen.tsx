import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionForm } from '../../components/corrections/CorrectionForm';
import { EmptyState, Loaded, Page } from '../../components/ui';
import { useOriginal } from '../../hooks/corrections/target';
import type { ScreenProps } from '../../navigation/routes';

export function CorrectionEditorScreen({ route, navigation }: ScreenProps<'CorrectionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId, messageId } = route.params;
  const query = useOriginal(conversationId, messageId, route.params.original);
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
            <CorrectionForm key={messageId} target={{ conversationId, messageId, original }} />
          )
        }
      </Loaded>
    </Page>
  );
}

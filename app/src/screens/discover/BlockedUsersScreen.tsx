import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockCard } from '../../components/discover/BlockCard';
import { PagedCards } from '../../components/lists/PagedCards';
import { Column, EmptyState } from '../../components/ui';
import { useBlocks } from '../../hooks/discover/blocks';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column grow gap="none">
      <PagedCards
        query={useBlocks()}
        keyOf={({ userId }) => userId}
        // The key keeps a recycled card from showing another person's failed unblock.
        renderCard={(block) => <BlockCard key={block.userId} block={block} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('discover.nobodyBlocked')}
            message={t('discover.nobodyBlockedHint')}
          />
        }
      />
    </Column>
  );
}

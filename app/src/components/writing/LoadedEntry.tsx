import { useNavigation } from '@react-navigation/native';
import type { WritingEntry } from '@sle/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntry } from '../../hooks/writing/entries';
import { EmptyState, Loaded, Page } from '../ui';

/** A page about one entry, with its loading, error and missing states. */
export function LoadedEntry({
  id,
  children,
}: {
  id: string;
  children: (entry: WritingEntry) => ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEntry(id);
  const back = { label: t('common.back'), onPress: () => navigation.goBack() };
  return (
    <Page>
      <Loaded query={query}>
        {(entry) =>
          entry ? (
            children(entry)
          ) : (
            <EmptyState icon="document-outline" tone="neutral" title={t('writing.missing')} action={back} />
          )
        }
      </Loaded>
    </Page>
  );
}

import type { ReactElement } from 'react';
import { useDiscardGuard } from '../../hooks/discard-guard';
import type { SourceChoice } from '../../hooks/transfer/source';
import { Page } from '../ui';
import { ExportCard } from './ExportCard';
import { SourceCard } from './SourceCard';

export function StartPage({ choice }: { choice: SourceChoice }): ReactElement {
  useDiscardGuard(choice.pasted.trim() !== '');
  return (
    <Page>
      <SourceCard choice={choice} />
      <ExportCard />
    </Page>
  );
}

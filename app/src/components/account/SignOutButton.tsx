import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useSession } from '../../hooks/account';
import { DRAFT_PREFIX } from '../../hooks/chat/draft';
import { signOut } from '../../lib/session/lifecycle';
import { confirm } from '../../stores/overlays';
import { Button } from '../ui';

export function SignOutButton({ variant = 'outline' }: { variant?: 'outline' | 'ghost' }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const me = useMe();
  const leave = async (): Promise<void> => {
    const drafts = await session.storage.kept.values<string>(DRAFT_PREFIX);
    const count = session.outbox.entries().length + drafts.filter((draft) => draft.trim()).length;
    const warning = {
      title: t('account.signOutTitle'),
      message: t('account.unsent', { count }),
      action: t('account.signOut'),
    };
    if (count === 0 || (await confirm({ ...warning, destructive: true }))) await signOut(session, me);
  };
  return <Button variant={variant} label={t('account.signOut')} onPress={() => void leave()} />;
}

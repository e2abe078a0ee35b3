import type { Expression } from '@sle/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteExpression } from '../../lib/expressions/edit';
import { toast } from '../../stores/overlays';
import { useSession } from '../account';

/** Deletes without asking, and offers Undo. Resolves to whether the deletion could be stored. */
export function useDeleteExpression(): (expression: Expression) => Promise<boolean> {
  const { t } = useTranslation();
  const session = useSession();
  return useCallback(
    async (expression) => {
      const sayNotStored = (): void => toast(t('common.notStored'));
      const undo = await deleteExpression(session, expression).catch(sayNotStored);
      if (!undo) return false;
      toast(t('expressions.editor.deleted'), {
        label: t('common.undo'),
        onPress: () => void undo().catch(sayNotStored),
      });
      return true;
    },
    [session, t],
  );
}

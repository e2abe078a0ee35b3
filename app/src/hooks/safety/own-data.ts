import { routes } from '@sle/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../lib/session/lifecycle';
import { saveFile } from '../../services/files';
import { toast } from '../../stores/overlays';
import { useSession } from '../account';

const EXPORT_TIMEOUT_MS = 120_000;

export function useExportData(): UseMutationResult<void, Error, void> {
  const { api } = useSession();
  return useMutation({
    async mutationFn() {
      const everything = await api(routes.accounts.exportData, { timeout: EXPORT_TIMEOUT_MS });
      await saveFile({
        name: 'social-language-exchange.json',
        mimeType: 'application/json',
        content: JSON.stringify(everything, null, 2),
      });
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const session = useSession();
  return useMutation({
    mutationFn: () => deleteAccount(session),
    onSuccess: () => toast(t('account.data.deleted')),
  });
}

import { exportFiles, routes, type ExportFormat } from '@sle/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { saveFile } from '../../services/files';
import { useSession } from '../account';

export function useExport(lang: string | undefined): UseMutationResult<void, Error, ExportFormat> {
  const { api } = useSession();
  return useMutation({
    async mutationFn(format: ExportFormat) {
      // As bytes, because reading it as text would drop the byte-order mark that Excel needs.
      const content = await api<typeof routes.transfer.export, ArrayBuffer>(routes.transfer.export, {
        query: { format, lang },
        responseType: 'arraybuffer',
      });
      await saveFile({ ...exportFiles[format], content });
    },
  });
}

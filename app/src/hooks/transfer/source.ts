import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadSource, pastedFile, type ImportSource } from '../../lib/transfer/source';
import { pickFile } from '../../services/files';
import { useSession } from '../account';

export interface SourceChoice {
  source: ImportSource | undefined;
  error: Error | null;
  pasted: string;
  setPasted(text: string): void;
  takeFile(): void;
  takePasted(): void;
  /** Goes back to choosing, with the pasted text still there. */
  drop(): void;
}

export function useSourceChoice(): SourceChoice {
  const { t } = useTranslation();
  const { newId } = useSession();
  const [pasted, setPasted] = useState('');
  const { data, error, mutate, reset } = useMutation({
    gcTime: 0,
    async mutationFn(from: 'file' | 'pasted') {
      const file = from === 'file' ? await pickFile() : pastedFile(t('transfer.source.pasted'), pasted);
      return file && loadSource(newId(), file, from === 'pasted');
    },
  });
  return {
    source: data,
    error,
    pasted,
    setPasted,
    takeFile: () => mutate('file'),
    takePasted: () => mutate('pasted'),
    drop: reset,
  };
}

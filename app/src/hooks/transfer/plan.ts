import { assignRole, routes, type ColumnRole, type ImportPreview, type PreviewQuery } from '@sle/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ImportSource } from '../../lib/transfer/source';
import { useOwnProfile, useSession } from '../account';

/** How a file will be read: what the server made of it, and what the user changed. */
export interface ImportPlan {
  preview: UseQueryResult<ImportPreview>;
  options: PreviewQuery;
  roles: ColumnRole[];
  change(options: PreviewQuery): void;
  assign(column: number, role: ColumnRole): void;
}

export function useImportPlan({ id, bytes }: ImportSource): ImportPlan {
  const { api } = useSession();
  const lang = useOwnProfile().languages.find(({ kind }) => kind === 'learning')?.langCode;
  const [options, setOptions] = useState<PreviewQuery>({ lang });
  const [chosen, setChosen] = useState<ColumnRole[]>();
  const preview = useQuery({
    queryKey: ['transfer', 'preview', id, options],
    queryFn: ({ signal }) => api(routes.transfer.preview, { query: options, body: bytes, signal }),
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
  const guessed = preview.data?.columns.map(({ role }) => role) ?? [];
  const roles = chosen?.length === guessed.length ? chosen : guessed;
  return {
    preview,
    options,
    roles,
    change: (changes) => setOptions({ ...options, ...changes }),
    assign: (column, role) => setChosen(assignRole(roles, column, role)),
  };
}

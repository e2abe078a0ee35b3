import { routes, type ImportProgress, type ImportReport } from '@sle/core';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshExpressions } from '../../lib/expressions/keys';
import type { ImportSource } from '../../lib/transfer/source';
import { useSession } from '../account';
import type { ImportPlan } from './plan';

const POLL_MS = 400;
/** The part of the bar that stands for the upload. */
const UPLOAD_SHARE = 0.2;

export interface ImportRun {
  running: boolean;
  /** From 0 to 1. */
  fraction: number;
  rows: ImportProgress | undefined;
  report: ImportReport | undefined;
  error: Error | null;
  stopped: boolean;
  start(): void;
  stop(): void;
}

export function useImportRun({ bytes }: ImportSource, { options, roles }: ImportPlan): ImportRun {
  const session = useSession();
  const [uploaded, setUploaded] = useState(0);
  const run = useMutation({
    gcTime: 0,
    mutationFn: ({ clientId, control }: { clientId: string; control: AbortController }) =>
      session.api(routes.transfer.import, {
        query: { ...options, columns: roles.join(','), clientId },
        body: bytes,
        signal: control.signal,
        onUploadProgress: ({ loaded }) => setUploaded(Math.min(1, loaded / bytes.byteLength)),
      }),
    onSettled: () => void refreshExpressions(session),
  });
  const clientId = run.isPending ? run.variables.clientId : undefined;
  const { data } = useQuery({
    queryKey: ['transfer', 'progress', clientId],
    queryFn: clientId
      ? ({ signal }) => session.api(routes.transfer.progress, { query: { clientId }, signal })
      : skipToken,
    refetchInterval: POLL_MS,
    gcTime: 0,
  });
  const rows = data?.total ? data : undefined;
  const stopped = run.isError && run.variables.control.signal.aborted;
  return {
    running: run.isPending,
    fraction: rows ? UPLOAD_SHARE + ((1 - UPLOAD_SHARE) * rows.done) / rows.total : UPLOAD_SHARE * uploaded,
    rows,
    report: run.data,
    error: stopped ? null : run.error,
    stopped,
    start() {
      setUploaded(0);
      run.mutate({ clientId: session.newId(), control: new AbortController() });
    },
    stop: () => run.variables?.control.abort(),
  };
}

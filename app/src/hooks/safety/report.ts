import { routes, type FiledReport, type ReportInput } from '@sle/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '../account';

export function useSendReport(): UseMutationResult<FiledReport, Error, ReportInput> {
  const { api } = useSession();
  return useMutation({ mutationFn: (body: ReportInput) => api(routes.safety.report, { body }) });
}

export function useBlockReported(): UseMutationResult<void, Error, string> {
  const { api, queries } = useSession();
  return useMutation({
    mutationFn: (userId: string) => api(routes.people.block, { body: { userId } }),
    onSuccess: () => void queries.invalidateQueries(),
  });
}

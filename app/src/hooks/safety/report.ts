import { routes, type FiledReport, type ReportInput } from '@sle/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '../account';

export function useSendReport(): UseMutationResult<FiledReport, Error, ReportInput> {
  const { api } = useSession();
  return useMutation({ mutationFn: (body: ReportInput) => api(routes.safety.report, { body }) });
}

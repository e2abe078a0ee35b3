import { routes, type TodaysPrompt, type WritingStatus } from '@sle/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { writingKeys } from '../../lib/writing/keys';
import { useSession } from '../account';
import { useRefetchOnReturn } from '../refetch-on-return';

/** Today's prompt, with `entry` once it is answered. Offline it is the last one seen, so check its `localDate`. */
export function useWritingPrompt(langCode: string): UseQueryResult<TodaysPrompt> {
  const { api, persister } = useSession();
  const interfaceLang = useTranslation().i18n.language;
  useRefetchOnReturn(writingKeys.prompts);
  return useQuery<TodaysPrompt>({
    queryKey: [...writingKeys.prompts, langCode, interfaceLang],
    queryFn: ({ signal }) => api(routes.writing.prompt, { query: { lang: langCode, interfaceLang }, signal }),
    persister: persister.persisterFn,
  });
}

/** Undefined until the server has said. */
export function useWritingStatus(): WritingStatus | undefined {
  const { api } = useSession();
  useRefetchOnReturn(writingKeys.status);
  return useQuery({
    queryKey: writingKeys.status,
    queryFn: ({ signal }) => api(routes.writing.status, { signal }),
  }).data;
}

import { routes, type Suggestion } from '@sle/core';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { requestSuggestion } from '../../lib/assist/requests';
import { useOwnProfile, useSession } from '../account';

/** Invalidate it after anything else that spends a suggestion. */
export const allowanceKey = ['suggestion allowance'];

/** Undefined until the server has said. */
export function useRemainingSuggestions(): number | undefined {
  const { api } = useSession();
  return useQuery({ queryKey: allowanceKey, queryFn: () => api(routes.assist.allowance) }).data?.remaining;
}

/** Asks for a corrected form of a text. Without `langCodes`, it is taken to be in one of the user's languages. */
export function useSuggestion(langCodes: readonly string[]): UseMutationResult<Suggestion, Error, string> {
  const { api, queries } = useSession();
  const own = useOwnProfile().languages.map(({ langCode }) => langCode);
  return useMutation({
    mutationFn: (text: string) => requestSuggestion(api, text, langCodes.length > 0 ? langCodes : own),
    onSuccess: ({ remaining }) => void queries.setQueryData(allowanceKey, { remaining }),
    onError: () => void queries.invalidateQueries({ queryKey: allowanceKey }),
  });
}

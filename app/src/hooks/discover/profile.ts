import { routes, type PublicProfile } from '@sle/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { problemOf } from '../../lib/problems';
import { useSession } from '../account';
import { peopleKeys } from './keys';

/** The data is null for someone who does not exist or is out of reach. */
export function usePublicProfile(userId: string): UseQueryResult<PublicProfile | null> {
  const { api } = useSession();
  return useQuery({
    queryKey: peopleKeys.profile(userId),
    async queryFn({ signal }) {
      try {
        return await api(routes.people.user, { params: { id: userId }, signal });
      } catch (error) {
        // `invalid` is a mistyped link.
        if (['not_found', 'invalid'].includes(problemOf(error).code)) return null;
        throw error;
      }
    },
  });
}

export interface Action {
  run: () => void;
  busy: boolean;
  error: Error | null;
}

export function useSayHi(userId: string): Action {
  const { api } = useSession();
  const navigation = useNavigation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api(routes.chat.openConversation, { body: { userId } }),
  });
  const openChat = ({ id }: { id: string }): void =>
    navigation.navigate('Chat', { conversationId: id }, { pop: true });
  return { run: () => mutate(undefined, { onSuccess: openChat }), busy: isPending, error };
}

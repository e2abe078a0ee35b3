import { useMutation } from '@tanstack/react-query';
import { moveToServer } from '../lib/session/lifecycle';
import { checkServer, serverOrigin } from '../lib/session/servers';
import { standardServerUrl } from '../services/server-address';

interface ServerChoice {
  choose(typed: string): void;
  chooseStandard(): void;
  forgetError(): void;
  busy: boolean;
  error: Error | null;
}

export function useServerChoice(onChosen: () => void): ServerChoice {
  const move = useMutation({ mutationFn: moveToServer, onSuccess: onChosen });
  const check = useMutation({
    async mutationFn(typed: string) {
      const serverUrl = serverOrigin(typed);
      await checkServer(serverUrl);
      return serverUrl;
    },
  });
  return {
    // A callback given here is dropped with the screen, so a slow answer cannot undo a Cancel.
    choose: (typed) => check.mutate(typed, { onSuccess: (serverUrl) => move.mutate(serverUrl) }),
    chooseStandard: () => move.mutate(standardServerUrl),
    forgetError: check.reset,
    busy: check.isPending || move.isPending,
    error: check.error ?? move.error,
  };
}

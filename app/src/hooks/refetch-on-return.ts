import { useFocusEffect } from '@react-navigation/native';
import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from './account';

/** A tab stays mounted, so its figures are reloaded each time it comes to the front. */
export function useRefetchOnReturn(queryKey: QueryKey): void {
  const { queries } = useSession();
  useFocusEffect(
    useCallback(
      () => void queries.invalidateQueries({ queryKey }, { cancelRefetch: false }),
      [queries, queryKey],
    ),
  );
}

import { useEffect } from 'react';
import { create } from 'zustand';
import type { TabName } from '../navigation/routes';

export const useTabBadgeStore = create<Partial<Record<TabName, number>>>(() => ({}));

/** Shows a count on a tab for as long as the calling component is mounted. */
export function useTabBadge(tab: TabName, count: number): void {
  useEffect(() => {
    useTabBadgeStore.setState({ [tab]: count });
    return () => useTabBadgeStore.setState({ [tab]: 0 });
  }, [tab, count]);
}

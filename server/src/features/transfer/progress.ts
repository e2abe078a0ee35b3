import type { ImportProgress } from '@sle/core';
import { LRUCache } from 'lru-cache';
import type { Bus } from '../../platform/bus';

declare module '../../platform/bus' {
  interface Topics {
    'import:progress': { key: string; progress: ImportProgress };
  }
}

export interface ProgressBoard {
  post(userId: string, clientId: string, progress: ImportProgress): Promise<void>;
  read(userId: string, clientId: string): ImportProgress;
}

/** How far recent imports have come, known on every node. Each notice replaces the last, so a lost one is harmless. */
export function createProgressBoard(bus: Bus): ProgressBoard {
  const recent = new LRUCache<string, ImportProgress>({ max: 1000 });
  bus.subscribe('import:progress', ({ key, progress }) => void recent.set(key, progress));
  return {
    post: (userId, clientId, progress) =>
      bus.publish('import:progress', { key: userId + clientId, progress }),
    read: (userId, clientId) => recent.get(userId + clientId) ?? { done: 0, total: 0 },
  };
}

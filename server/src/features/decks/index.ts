import type { Context } from '../../platform/context';

export function startDecks(_context: Context): void {}

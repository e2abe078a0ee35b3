import type { Context } from '../../platform/context';

export function startTransfer(_context: Context): void {}

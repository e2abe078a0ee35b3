import type { Context } from '../../platform/context';

export function startWriting(_context: Context): void {}

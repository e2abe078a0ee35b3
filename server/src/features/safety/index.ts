import type { Context } from '../../platform/context';

export function startSafety(_context: Context): void {}

import type { Context } from '../../platform/context';

export function startExpressions(_context: Context): void {}

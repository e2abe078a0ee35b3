import type { Context } from '../../platform/context';

export function startAssist(_context: Context): void {}

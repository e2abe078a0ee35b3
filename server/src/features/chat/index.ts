import type { Context } from '../../platform/context';

export function startChat(_context: Context): void {}

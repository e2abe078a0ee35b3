import type { Context } from '../../platform/context';

export function startDiscover(_context: Context): void {}

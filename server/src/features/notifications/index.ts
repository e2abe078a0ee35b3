import type { Context } from '../../platform/context';

export function startNotifications(_context: Context): void {}

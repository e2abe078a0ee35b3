import type { Context } from '../../platform/context';

export function startRooms(_context: Context): void {}

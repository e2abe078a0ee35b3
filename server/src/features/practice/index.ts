import type { Context } from '../../platform/context';

export function startPractice(_context: Context): void {}

import type { Route } from '../api/contract';

export const roomRoutes = {} satisfies Record<string, Route>;

import type { Route } from '../api/contract';

export const transferRoutes = {} satisfies Record<string, Route>;

import type { Route } from '../api/contract';

export const assistRoutes = {} satisfies Record<string, Route>;

import type { Route } from '../api/contract';

export const discoverRoutes = {} satisfies Record<string, Route>;

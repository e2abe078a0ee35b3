import type { Route } from '../api/contract';

export const writingRoutes = {} satisfies Record<string, Route>;

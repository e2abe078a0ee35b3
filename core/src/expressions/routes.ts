import type { Route } from '../api/contract';

export const expressionRoutes = {} satisfies Record<string, Route>;

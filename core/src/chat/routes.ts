import type { Route } from '../api/contract';

export const chatRoutes = {} satisfies Record<string, Route>;

import type { Route } from '../api/contract';

export const practiceRoutes = {} satisfies Record<string, Route>;

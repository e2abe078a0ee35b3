import type { Route } from '../api/contract';

export const notificationRoutes = {} satisfies Record<string, Route>;

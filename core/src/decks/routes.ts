import type { Route } from '../api/contract';

export const deckRoutes = {} satisfies Record<string, Route>;

import type { Route } from '../api/contract';

export const safetyRoutes = {} satisfies Record<string, Route>;

export type SafetyServerEvents = object;

export const reportTargetTypes = ['user', 'message', 'room', 'writing'] as const;
export type ReportTargetType = (typeof reportTargetTypes)[number];

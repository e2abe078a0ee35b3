export * from './diff';
export * from './emphasis';
export { isBlank } from './tokens';
export * from './unchanged';

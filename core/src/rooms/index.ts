export { noSuchRoom } from './actions';
export * from './events';
export * from './machine';
export * from './routes';
export * from './schemas';
export * from './state';

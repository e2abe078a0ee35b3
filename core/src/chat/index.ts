export * from './events';
export * from './limits';
export * from './routes';
export * from './schemas';

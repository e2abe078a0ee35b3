export * from './events';
export * from './limits';
export * from './policy';
export * from './routes';
export * from './schemas';

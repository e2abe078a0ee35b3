export * from './routes';
export * from './events';

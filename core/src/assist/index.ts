export * from './parts';
export * from './routes';

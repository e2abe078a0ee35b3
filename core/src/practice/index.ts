export * from './days';
export * from './routes';
export * from './streak';
export * from './progress';

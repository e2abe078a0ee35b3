export * from './match';
export * from './routes';
export * from './waking-hours';

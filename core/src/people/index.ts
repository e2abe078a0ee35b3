export * from './age';
export * from './profile';
export * from './routes';

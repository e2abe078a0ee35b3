export * from './characters';
export * from './direction';
export * from './fold';

export * from './expression';
export * from './holding';
export * from './review-log';
export * from './routes';
export * from './sm2';
export * from './words';

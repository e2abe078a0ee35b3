export * from './expression';
export * from './review-log';
export * from './routes';
export * from './sm2';

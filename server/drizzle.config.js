export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './src/features/*/tables.ts',
  out: './migrations',
};

import { startPostgres } from './services';

export default async function setUp() {
  if (process.env.TEST_POSTGRES_URL) return;
  const postgres = await startPostgres({ fsync: 'off' });
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}

import { sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';

export function startOperations({ http, db }: Context): void {
  http.get(
    '/health',
    { schema: { summary: 'Answers 200 once the server is ready', security: [] } },
    async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );
}

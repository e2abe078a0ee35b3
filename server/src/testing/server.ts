import { buildServer } from '../server';
import { accountsOn } from './clients';
import { emptyDatabase } from './databases';

/** Runs with the real time until `set` stops it at a moment. */
export function testClock() {
  let stoppedAt: number | undefined;
  let aheadMs = 0;
  return {
    now: () => new Date((stoppedAt ?? Date.now()) + aheadMs),
    advance: (ms: number) => void (aheadMs += ms),
    set(time: string | Date) {
      stoppedAt = new Date(time).getTime();
      aheadMs = 0;
    },
  };
}

/** The whole server in this process, on a free port and an empty database, with its mail and log kept. */
export async function startTestServer(env: Record<string, string> = {}, clock = testClock()) {
  const database = await emptyDatabase();
  const mails = [];
  const logLines: string[] = [];
  const { context, close } = await buildServer({
    env: { AUTH_CODES_PER_IP_PER_HOUR: '100000', MODEL_DOWNLOAD: 'off', ...database.env, ...env },
    clock,
    mailer: { delivery: 'mail', send: async (mail) => void mails.push(mail) },
    logDestination: {
      write(line) {
        logLines.push(line);
        if (JSON.parse(line).level >= 50) console.error(line);
      },
    },
  });
  const url = await context.http.listen({ host: '127.0.0.1', port: Number(env.PORT ?? 0) });
  return {
    ...accountsOn(url, (email) => mails.findLast((mail) => mail.to === email)?.text),
    context,
    clock,
    mails,
    logLines,
    async stop() {
      await close();
      await database.remove();
    },
  };
}

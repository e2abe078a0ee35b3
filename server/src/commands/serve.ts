import type { Context } from '../platform/context';
import { StartupError, type Environment } from '../platform/settings';
import { buildServer } from '../server';

async function listen({ http, config: { HOST, PORT } }: Context): Promise<string> {
  try {
    return await http.listen({ host: HOST, port: PORT, backlog: 4096 });
  } catch (error) {
    throw new StartupError(`HOST, PORT: Cannot listen on ${HOST}:${PORT} (${(error as Error).message})`);
  }
}

/** Serves until the process is told to stop, and returns the address. `prepare` runs before any request. */
export async function serve(
  env: Environment,
  prepare?: (context: Context) => Promise<void>,
): Promise<string> {
  const { context, close } = await buildServer({ env });
  let address: string;
  try {
    await prepare?.(context);
    address = await listen(context);
  } catch (error) {
    await close();
    throw error;
  }
  let stopping: Promise<void> | undefined;
  const stop = (): Promise<void> => (stopping ??= close().then(() => process.exit(0)));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop());
  console.log(`Social Language Exchange is ready at ${address}/app/`);
  return address;
}

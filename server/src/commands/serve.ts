import { StartupError, type Environment } from '../platform/settings';
import { buildServer } from '../server';

/** Serves until the process is told to stop, and returns the address. */
export async function serve(env: Environment): Promise<string> {
  const { context, close } = await buildServer({ env });
  const { HOST, PORT } = context.config;
  let address: string;
  try {
    address = await context.http.listen({ host: HOST, port: PORT, backlog: 4096 });
  } catch (error) {
    await close();
    throw new StartupError(`HOST, PORT: Cannot listen on ${HOST}:${PORT} (${(error as Error).message})`);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop());
  let stopping: Promise<void> | undefined;
  const stop = (): Promise<void> => (stopping ??= close().then(() => process.exit(0)));
  console.log(`Social Language Exchange is ready at ${address}/app/`);
  return address;
}

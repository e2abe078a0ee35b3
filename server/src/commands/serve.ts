import { setTimeout } from 'node:timers/promises';
import type { Context } from '../platform/context';
import { listen } from '../platform/listen';
import type { Environment } from '../platform/settings';
import { buildServer } from '../server';

// A client that never finishes its request must not hold up a restart.
const DRAIN_MS = 20_000;

/** Serves until the process is told to stop, and returns the address. `prepare` runs before any request. */
export async function serve(
  env: Environment,
  prepare?: (context: Context) => Promise<void>,
): Promise<string> {
  const { context, close } = await buildServer({ env });
  let address: string;
  try {
    await prepare?.(context);
    address = await listen(
      context.http,
      { host: context.config.HOST, port: context.config.PORT },
      'HOST, PORT',
    );
  } catch (error) {
    await close();
    throw error;
  }
  let stopping: Promise<void> | undefined;
  const stop = (): Promise<void> =>
    (stopping ??= Promise.race([close(), setTimeout(DRAIN_MS)]).then(() => process.exit(0)));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stop());
  console.log(`Social Language Exchange is ready at ${address}/app/`);
  return address;
}

import type { FastifyInstance } from 'fastify';
import { StartupError } from './settings';

/** Returns the address. A failure names the settings that chose it. */
export async function listen(
  http: FastifyInstance,
  { host, port }: { host: string; port: number },
  settings: string,
): Promise<string> {
  try {
    return await http.listen({ host, port, backlog: 4096 });
  } catch (error) {
    throw new StartupError(`${settings}: Cannot listen on ${host}:${port} (${(error as Error).message})`);
  }
}

import { fastify } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../../platform/context';
import { listen } from '../../platform/listen';

function measure({ http, sockets }: Context): Registry {
  const register = new Registry();
  collectDefaultMetrics({ register });
  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time taken to answer a REST request',
    labelNames: ['method', 'route', 'status'],
    registers: [register],
  });
  // The route's pattern, never the address, which holds ids and search text.
  http.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    requests.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / 1000);
  });
  new Gauge({
    name: 'connected_users',
    help: 'Users with a socket on this node',
    registers: [register],
    collect() {
      this.set(sockets.connectedUsers().length);
    },
  });
  return register;
}

/** Serves Prometheus metrics on a listener of their own, so that the public port never has them. */
export async function serveMetrics(context: Context, host: string, port: number): Promise<void> {
  const register = measure(context);
  const http = fastify({ forceCloseConnections: true });
  http.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  context.onClose(() => http.close());
  await listen(http, { host, port }, 'METRICS_HOST, METRICS_PORT');
}

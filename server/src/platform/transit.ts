import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { TLSSocket } from 'node:tls';
import proxyAddress from '@fastify/proxy-addr';
import { Refusal } from '@sle/core';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from './config';

const SELF = "'self'";

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: [SELF],
    // React Native for Web and Reanimated write style elements.
    styleSrc: [SELF, "'unsafe-inline'"],
    // Photos, picked files and recordings are held in the page under these schemes.
    imgSrc: [SELF, 'blob:', 'data:'],
    mediaSrc: [SELF, 'blob:'],
    connectSrc: [SELF, 'blob:', 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
};

function refusePlainRequests(http: FastifyInstance, { TRUST_PROXY }: Config): void {
  const isProxy = proxyAddress.compile(TRUST_PROXY);
  const isEncrypted = ({ socket, headers }: IncomingMessage): boolean =>
    socket instanceof TLSSocket ||
    // The last value is the nearest proxy's own; a client can write the ones before it.
    (isProxy(socket.remoteAddress ?? '', 0) &&
      /(^|,) *(https|wss)$/i.test(String(headers['x-forwarded-proto'])));

  http.addHook('onRequest', async (request) => {
    // A load balancer checks each node directly.
    if (isEncrypted(request.raw) || request.routeOptions.url === '/health') return;
    throw new Refusal(
      'forbidden',
      'Use HTTPS. A proxy must be named in TRUST_PROXY and send X-Forwarded-Proto',
    );
  });
  http.server.prependListener('upgrade', (request: IncomingMessage, socket: Duplex) => {
    if (!isEncrypted(request)) socket.destroy();
  });
}

/** Sets the headers that protect the web build and, in production, insists on encryption. */
export function protectTransit(http: FastifyInstance, config: Config): void {
  const production = config.NODE_ENV === 'production';
  // Fastify's plugin for Helmet would build this anew for every request.
  const setHeaders = helmet({
    contentSecurityPolicy,
    // Other hosts under the operator's domain are not ours to pin.
    strictTransportSecurity: production && { includeSubDomains: false },
  });
  http.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
  if (production) refusePlainRequests(http, config);
}

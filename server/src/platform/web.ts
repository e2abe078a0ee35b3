import { extname } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webBuildFolder } from '../paths';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\b/;

/** Serves the web build at `/app/`. An address that is no file is one of the app's own screens. */
export async function serveWebBuild(http: FastifyInstance): Promise<void> {
  await http.register(staticFiles, { root: webBuildFolder, serve: false, preCompressed: true });
  const hidden = { schema: { hide: true } };
  for (const path of ['/', '/app']) http.get(path, hidden, (_request, reply) => reply.redirect('/app/'));
  http.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    const caching = HAS_CONTENT_HASH.test(path) ? { maxAge: '1y', immutable: true } : {};
    return reply.sendFile(extname(path) ? path : 'index.html', caching);
  });
}

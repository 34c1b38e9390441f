import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const open = { config: { access: 'public', rateLimit: false }, schema: { hide: true } } as const;

/** Serves the browser build under /app/. Any path that is not an asset is one of its screens. */
export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(staticFiles, { root, serve: false, suppressWarning: true });
  server.get('/', open, (_, reply) => reply.redirect('/app/'));
  server.get('/app', open, (_, reply) => reply.redirect('/app/'));
  server.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const path = request.params['*'];
    if (path.startsWith('assets/')) {
      return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    }
    return reply.sendFile(/^[\w-]+\.\w+$/.test(path) ? path : 'index.html', { maxAge: 0 });
  });
}

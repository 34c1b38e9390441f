import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { createServer } from './server';

/** Resolves to the address that members use. */
export async function listen(server: FastifyInstance, { settings }: Services): Promise<string> {
  const { host, port } = settings;
  const address = await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Set PORT to another.`)
      : error;
  });
  // With port 0 the system chooses, so the address for links is known only now.
  if (settings.publicUrl.endsWith(':0')) {
    settings.publicUrl = address;
  }
  return settings.publicUrl;
}

export async function startServer(services: Services) {
  const server = await createServer(services);
  return { url: await listen(server, services), close: () => server.close() };
}

import compress from '@fastify/compress';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { Refusal } from '@monitor-fiscal/domain';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type * as z from 'zod';
import { ROUTES } from '../features/routes';
import { packageFile, RELEASE } from '../release';
import type { Services } from '../services';
import { invalidInput, sendError } from './errors';
import { guardEveryRoute } from './guard';
import { mountRoute } from './mount';
import { tlsOptionsFor } from './transport';
import { serveWebApp } from './webApp';

const MAX_BODY_BYTES = 64 * 1024;

const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  connectSrc: ["'self'"],
  manifestSrc: ["'self'"],
  // React Native for Web writes its styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  imgSrc: ["'self'", 'data:'],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

function serveStatus(server: FastifyInstance, { database }: Services): void {
  const config = { access: 'public', rateLimit: false } as const;
  const about = (summary: string) => ({ config, schema: { summary, security: [] } });
  server.get('/health', about('The process is up'), async () => ({ status: 'ok' }));
  server.get('/ready', about('The database answers'), async () => {
    await database.execute('select 1');
    return { status: 'ok' };
  });
  server.get('/openapi.json', about('This description'), async () => server.swagger());
}

export async function createServer(services: Services, webRoot = packageFile('dist', 'web')) {
  const { settings } = services;
  const loggerInstance: FastifyBaseLogger = services.log;
  const server: FastifyInstance = fastify({
    https: tlsOptionsFor(settings),
    trustProxy: settings.tlsProxy ?? false,
    loggerInstance,
    // The default lines hold the URL, and a URL can hold a search or an invite's token.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    frameworkErrors: sendError,
  });

  server.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'request' }) => input => {
    const parsed = schema.safeParse(input);
    return parsed.success
      ? { value: parsed.data }
      : { error: invalidInput(parsed.error, httpPart) };
  });
  // Replies are typed by their schemas and checked against them in every test, not on each call.
  server.setSerializerCompiler(() => reply => JSON.stringify(reply));
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'No such route');
  });

  // Fastify's plug-in for helmet would parse the policy again on every request.
  const secure = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  server.addHook('onRequest', (request, reply, done) =>
    secure(request.raw, reply.raw, () => done()),
  );
  guardEveryRoute(server, services);
  await server.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    // By session where there is one: a whole city hall can sit behind one address.
    keyGenerator: request => request.viewer?.sessionId ?? request.ip,
  });
  await server.register(etag, { weak: true });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Monitor Fiscal', version: RELEASE },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  server.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    services.log.info({ method, route: routeOptions.url, status: reply.statusCode, ms });
    done();
  });
  // A connection busy at shutdown would otherwise be kept alive, and hold the process, for 72 s.
  server.addHook('preClose', async () => {
    server.server.keepAliveTimeout = 1;
  });

  ROUTES.forEach(route => mountRoute(server, route, services));
  serveStatus(server, services);
  await serveWebApp(server, webRoot);
  return server;
}

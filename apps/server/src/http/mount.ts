import { hash } from 'node:crypto';
import { type Endpoint, errorReplySchema } from '@monitor-fiscal/domain';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type { Viewer } from '../features/accounts/viewer';
import type { Download, Route } from '../features/route';
import { RELEASE } from '../release';
import type { Services } from '../services';

const JSON_TYPE = 'application/json; charset=utf-8';

function schemaOf({
  summary,
  access,
  params,
  query,
  body,
  reply,
  status,
}: Endpoint): FastifySchema {
  return {
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(reply && { [status ?? 200]: reply }), default: errorReplySchema },
  };
}

function officialDataTag({ municipality, dataVersion, today }: Viewer, url: string): string {
  const inputs = `${RELEASE} ${municipality.id} ${dataVersion} ${today} ${url}`;
  return `W/"${hash('sha1', inputs, 'base64url')}"`;
}

export function mountRoute(server: FastifyInstance, route: Route, services: Services): void {
  const { endpoint } = route;
  server.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { access: endpoint.access, endpoint },
    schema: schemaOf(endpoint),
    async handler(request, reply) {
      const { viewer, params, query, body } = request;
      // The app keeps its own cache, which it erases on sign-out; no other may hold a copy.
      reply.header('cache-control', 'no-store');
      if (endpoint.officialOnly && viewer) {
        const tag = officialDataTag(viewer, request.url);
        reply.header('etag', tag);
        if (request.headers['if-none-match'] === tag) {
          return reply.status(304).send();
        }
      }

      const admitted = {
        params,
        query,
        body,
        viewer,
        now: services.clock(),
        clientAddress: request.ip,
      };
      const result = await route.handle(admitted, services);
      if (endpoint.file) {
        const file = result as Download;
        const name = file.name.replace(/[^\w.-]/g, '_');
        reply.type(endpoint.file).header('content-disposition', `attachment; filename="${name}"`);
        return reply.send(file.body);
      }
      return endpoint.reply
        ? reply
            .status(endpoint.status ?? 200)
            .type(JSON_TYPE)
            .send(result)
        : reply.status(204).send();
    },
  });
}

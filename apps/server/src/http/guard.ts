import { type Endpoint, Refusal } from '@monitor-fiscal/domain';
import type { FastifyInstance } from 'fastify';
import { type Viewer, viewerIdentifier } from '../features/accounts/viewer';
import type { Services } from '../services';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | undefined;
  }
  interface FastifyContextConfig {
    access?: Endpoint['access'];
    endpoint?: Endpoint;
  }
}

/** The session check and the subscription gate. A route that declares nothing gets both. */
export function guardEveryRoute(server: FastifyInstance, { database, clock }: Services): void {
  const identifyViewer = viewerIdentifier(database);
  server.decorateRequest('viewer', undefined);
  server.addHook('onRequest', async request => {
    const access = request.routeOptions.config.access ?? 'subscribed';
    if (access === 'public' || request.is404) {
      return;
    }
    const token = /^Bearer +(\S{1,200})$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = await identifyViewer(token, clock());
    if (access === 'subscribed' && viewer.organization.subscriptionStatus === 'inactive') {
      throw new Refusal(
        'subscription_inactive',
        'Subscription inactive, contact your administrator',
      );
    }
    if (access === 'admin' && viewer.member.role !== 'admin') {
      throw new Refusal('forbidden', 'Only an admin of the organization can do this');
    }
    request.viewer = viewer;
  });
}

import type { Day, Endpoint, ParsedRequest, ReplyOf } from '@monitor-fiscal/domain';
import type { Database } from '../database/database';
import type { JsonText } from '../database/json';
import type { Db, TransactionMode } from '../database/transaction';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { tenantOf, type Viewer } from './accounts/viewer';

export interface MemberContext {
  /** The request's transaction. It sees this member's tenant and nothing else. */
  db: Db;
  viewer: Viewer;
  /** In the municipality's time zone. */
  today: Day;
  now: Date;
}

export interface AccountsContext<E extends Endpoint> {
  /** Runs one transaction across organizations, on the account tables alone. */
  asAccounts: Database['asAccounts'];
  viewer: E['access'] extends 'public' ? undefined : Viewer;
  now: Date;
  settings: Settings;
  clientAddress: string;
}

export interface Download {
  name: string;
  body: Buffer | string;
}

type Result<E extends Endpoint> = E['file'] extends string
  ? Download
  : ReplyOf<E> | JsonText<ReplyOf<E>>;

/** A request that has passed the guard and its endpoint's schemas. */
export interface AdmittedRequest {
  params: unknown;
  query: unknown;
  body: unknown;
  viewer: Viewer | undefined;
  now: Date;
  clientAddress: string;
}

export interface Route {
  endpoint: Endpoint;
  handle(request: AdmittedRequest, services: Services): Promise<unknown>;
}

const inputOf = <E extends Endpoint>({ params, query, body }: AdmittedRequest) =>
  ({ params, query, body }) as ParsedRequest<E>;

/** The usual route: one transaction under row-level security, read-only for a GET. */
export function memberRoute<E extends Endpoint>(
  endpoint: E,
  handler: (context: MemberContext & ParsedRequest<E>) => Promise<Result<E>>,
  mode: TransactionMode = endpoint.method === 'GET' ? 'read' : 'write',
): Route {
  return {
    endpoint,
    handle(request, { database }) {
      const { viewer, now } = request;
      if (!viewer) {
        throw new Error(`${endpoint.path} is public, so it has no member to act as`);
      }
      return database.asMember(tenantOf(viewer), mode, db =>
        handler({ ...inputOf<E>(request), db, viewer, now, today: viewer.today }),
      );
    },
  };
}

/** For sign-in and membership, which must look across organizations. Only accounts use it. */
export function accountsRoute<E extends Endpoint>(
  endpoint: E,
  handler: (context: AccountsContext<E> & ParsedRequest<E>) => Promise<Result<E>>,
): Route {
  return {
    endpoint,
    handle: (request, { database, settings }) =>
      handler({
        ...inputOf<E>(request),
        asAccounts: database.asAccounts,
        viewer: request.viewer as AccountsContext<E>['viewer'],
        now: request.now,
        clientAddress: request.clientAddress,
        settings,
      }),
  };
}

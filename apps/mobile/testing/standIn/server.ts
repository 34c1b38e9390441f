import { createHash } from 'node:crypto';
import {
  BRASILIA_TIME_ZONE,
  type Day,
  dayIn,
  type Endpoint,
  ERROR_STATUS,
  type ErrorCode,
  type ParsedRequest,
  Refusal,
  type ReplyOf,
} from '@monitor-fiscal/domain';
import type { Me } from '@monitor-fiscal/domain/accounts';
import { AxiosError } from 'axios';
import { fixtureMe } from './me';

export type StandInPart = (standIn: StandIn) => void;

const patternOf = (path: string) => new RegExp(`^${path.replace(/:(\w+)/g, '([^/]+)')}$`);
const namesIn = (path: string) => [...path.matchAll(/:(\w+)/g)].map(match => match[1]);
const asOnTheWire = (query = {}) =>
  Object.fromEntries(
    Object.entries(query)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([key, value]) => [key, Array.isArray(value) ? value.map(String) : String(value)]),
  );

function checked(schema, value) {
  const result = schema?.safeParse(value);
  if (result && !result.success) {
    const [issue] = result.error.issues;
    throw new Refusal('invalid_request', issue.message, issue.path.join('.'));
  }
  return result?.data;
}

/** The API in memory, behind axios. Requests and replies pass through the server's own schemas. */
export class StandIn {
  today: Day;
  me: Me;
  /** Unserved routes and fixtures that break their schema. Any of them fails the test. */
  faults: string[];
  private handlers;
  private calls;
  private trouble;

  constructor(private readonly parts: StandInPart[]) {}

  reset() {
    this.today = dayIn(BRASILIA_TIME_ZONE, new Date());
    this.me = fixtureMe(this.today);
    this.handlers = new Map();
    this.calls = [];
    this.faults = [];
    this.recover();
    this.parts.forEach(part => part(this));
  }

  serve = <E extends Endpoint>(
    endpoint: E,
    handler: (request: ParsedRequest<E>) => ReplyOf<E> | Promise<ReplyOf<E>>,
  ) => void this.handlers.set(endpoint, handler);

  delay = (milliseconds: number) => void (this.trouble.delay = milliseconds);
  goOffline = () => void (this.trouble.offline = true);
  /** Answers every request that the real server could refuse this way. */
  refuse = (code: ErrorCode) => void (this.trouble.refusal = code);
  recover = () => void (this.trouble = {});
  callsTo = (endpoint: Endpoint) => this.calls.filter(call => call.endpoint === endpoint);

  adapter = async config => {
    if (this.trouble.delay) {
      await new Promise(resolve => setTimeout(resolve, this.trouble.delay));
    }
    if (this.trouble.offline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    try {
      return { config, headers: {}, ...(await this.answer(config)) };
    } catch (error) {
      if (!(error instanceof Refusal)) {
        this.faults.push(`${config.method} ${config.url}: ${error}`);
      }
      const { code = 'internal_error', message, field } = error;
      return { config, headers: {}, status: ERROR_STATUS[code], data: { code, message, field } };
    }
  };

  private guard({ access = 'subscribed' }: Endpoint) {
    const { refusal } = this.trouble;
    const inactive =
      refusal === 'subscription_inactive' || this.me.organization.subscriptionStatus === 'inactive';
    if (inactive && access === 'subscribed') {
      throw new Refusal('subscription_inactive', 'Subscription inactive');
    }
    const spared =
      refusal === 'subscription_inactive' || (access === 'public' && ERROR_STATUS[refusal] === 401);
    if (refusal && !spared) {
      throw new Refusal(refusal, 'Simulated');
    }
  }

  private async answer({ method, url, params, data, headers }) {
    if (url === '/health') {
      return { status: 200 };
    }
    const [endpoint] = [...this.handlers.keys()]
      .filter(known => known.method === method.toUpperCase() && patternOf(known.path).test(url))
      .sort((a, b) => namesIn(a.path).length - namesIn(b.path).length);
    if (!endpoint) {
      throw new Error('The stand-in does not serve this');
    }
    this.guard(endpoint);
    const values = patternOf(endpoint.path).exec(url).slice(1).map(decodeURIComponent);
    const request = {
      params: checked(
        endpoint.params,
        Object.fromEntries(namesIn(endpoint.path).map((name, index) => [name, values[index]])),
      ),
      query: checked(endpoint.query, asOnTheWire(params)),
      body: checked(endpoint.body, data && JSON.parse(data)),
    };
    const call = {
      endpoint,
      ...request,
      status: endpoint.status ?? (endpoint.reply || endpoint.file ? 200 : 204),
    };
    this.calls.push(call);
    const reply = await this.handlers.get(endpoint)(request);
    if (endpoint.file) {
      const disposition = `attachment; filename="${url.split('/').pop()}"`;
      return {
        status: 200,
        data: new Blob([reply]),
        headers: { 'content-disposition': disposition },
      };
    }
    const json = JSON.stringify(endpoint.reply?.parse(reply));
    const etag = json && createHash('sha1').update(json).digest('hex');
    if (etag && etag === headers.get('If-None-Match')) {
      call.status = 304;
      return { status: 304 };
    }
    return { status: call.status, data: json, headers: { etag } };
  }
}

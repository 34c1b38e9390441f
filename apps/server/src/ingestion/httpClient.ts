import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import pRetry from 'p-retry';
import type { SourceClient, SourceReply, SourceRequest, Tolerating } from '../sources/client';
import { expectShape, SourceFailure } from '../sources/failure';
import { parseJson } from '../sources/fields';

const MIB = 1024 * 1024;
const REPLY_LIMITS = { timeoutMs: 120_000, maxBytes: 32 * MIB };
const DOWNLOAD_LIMITS = { timeoutMs: 1_800_000, maxBytes: 1024 * MIB };
const DEFAULT_PAUSE_MS = 500;
const RETRIES = 3;
const MAX_REDIRECTS = 5;

interface HttpClientOptions {
  /** With a mirror, `https://host/path` is asked of `<mirror>/host/path`. */
  mirror?: string;
  /** Resolves when the host may be asked again. Without it, there are no pauses. */
  waitForTurn?(host: string, pauseMs: number): Promise<void>;
  signal?: AbortSignal;
}

type Request = SourceRequest & Tolerating & typeof REPLY_LIMITS;

/** Worth another try: the same request may work in a moment. */
class PassingFailure extends SourceFailure {
  constructor(message: string) {
    super('unreachable', message);
  }
}

/** The query is left out: it is long, and may hold a payee's number. */
function nameOf(request: SourceRequest): string {
  const { host, pathname } = new URL(request.url);
  return host + pathname;
}

async function* capped(response: Response, request: Request): AsyncIterable<Uint8Array> {
  let size = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > request.maxBytes) {
      const limit = `${Math.ceil(request.maxBytes / MIB)} MiB`;
      throw new SourceFailure('inconsistent', `${nameOf(request)} sent more than ${limit}`);
    }
    yield chunk;
  }
}

function describeNetworkError(error: unknown, request: Request, answered: boolean): string {
  if (error instanceof Error && error.name === 'TimeoutError') {
    return `did not finish answering in ${request.timeoutMs / 1000} s`;
  }
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  const reason = cause instanceof Error ? cause.message || cause.name : String(cause);
  return `${answered ? 'cut its reply short' : 'could not be reached'} (${reason})`;
}

export function createHttpClient({ mirror, waitForTurn, signal }: HttpClientOptions): SourceClient {
  // Redirects are followed by hand so that each hop is paced, and none leaves the mirror.
  async function send(request: Request, deadline: () => AbortSignal): Promise<Response> {
    let url = new URL(request.url);
    let form = request.form;
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      await waitForTurn?.(url.host, request.pauseMs ?? DEFAULT_PAUSE_MS);
      const target = mirror ? `${mirror}/${url.host}${url.pathname}${url.search}` : url;
      const response = await fetch(target, {
        method: form ? 'POST' : 'GET',
        body: form && new URLSearchParams(form),
        headers: { 'user-agent': 'MonitorFiscal/1', ...request.headers },
        redirect: 'manual',
        signal: deadline(),
      });
      const location = response.headers.get('location');
      if (!location || ![301, 302, 303, 307, 308].includes(response.status)) {
        return response;
      }
      await response.body?.cancel();
      url = new URL(location, url);
      form = response.status >= 307 ? form : undefined;
      if (url.protocol !== 'https:' || !/\.(gov|leg)\.br$/.test(url.hostname)) {
        throw new SourceFailure('changed', `${nameOf(request)} redirected to ${url.origin}`);
      }
    }
    throw new SourceFailure('unreachable', `${nameOf(request)} redirects in a loop`);
  }

  async function attempt<T>(
    request: Request,
    save: (body: AsyncIterable<Uint8Array>) => Promise<T>,
  ) {
    const abort = new AbortController();
    const stop = () => abort.abort(signal?.reason);
    const expire = () => abort.abort(new DOMException('Timed out', 'TimeoutError'));
    let timer: NodeJS.Timeout | undefined;
    let response: Response | undefined;
    signal?.addEventListener('abort', stop);
    try {
      // The clock starts once it is our turn, not while we queue for the host.
      response = await send(request, () => {
        timer ??= setTimeout(expire, request.timeoutMs);
        return abort.signal;
      });
      const { status, headers } = response;
      if (status !== 200 && !request.accept?.includes(status)) {
        const message = `${nameOf(request)} answered HTTP ${status}`;
        const passing = status >= 500 || status === 408 || status === 429;
        throw passing ? new PassingFailure(message) : new SourceFailure('unreachable', message);
      }
      return { status, headers, body: await save(capped(response, request)) };
    } catch (error) {
      signal?.throwIfAborted();
      if (error instanceof SourceFailure) {
        throw error;
      }
      const fault = describeNetworkError(error, request, response !== undefined);
      throw new PassingFailure(`${nameOf(request)} ${fault}`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', stop);
      abort.abort();
    }
  }

  function withRetries<T extends SourceReply>(run: () => Promise<T>): Promise<T> {
    return pRetry(run, {
      retries: RETRIES,
      minTimeout: waitForTurn ? 2000 : 5,
      factor: 3,
      randomize: true,
      shouldRetry: ({ error }) => error instanceof PassingFailure,
      signal,
    });
  }

  const bytes: SourceClient['bytes'] = request =>
    withRetries(() => attempt({ ...REPLY_LIMITS, ...request }, buffer));

  return {
    bytes,
    async json(request, schema) {
      const headers = { accept: 'application/json', ...request.headers };
      const { body } = await bytes({ ...request, headers });
      return expectShape(schema, parseJson(body, nameOf(request)), nameOf(request));
    },
    async download(request, use) {
      const folder = await mkdtemp(join(tmpdir(), 'monitor-fiscal-download-'));
      const path = join(folder, 'reply');
      try {
        const { status, headers } = await withRetries(() =>
          attempt({ ...DOWNLOAD_LIMITS, ...request }, body =>
            pipeline(body, createWriteStream(path)),
          ),
        );
        return await use({ status, headers, path });
      } finally {
        await rm(folder, { recursive: true, force: true });
      }
    },
  };
}

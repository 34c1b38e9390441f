import { type Endpoint, type ErrorCode, errorReplySchema } from '@monitor-fiscal/domain';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { allowsPlainHttp, serverAddress } from '../device/serverAddress';
import { ApiFailure } from './failure';

export const http = axios.create({
  baseURL: serverAddress,
  timeout: 20_000,
  validateStatus: null,
  paramsSerializer: { indexes: null },
});

const SESSION_REFUSALS = ['session_expired', 'member_removed', 'subscription_inactive'] as const;
type SessionRefusal = (typeof SESSION_REFUSALS)[number];

interface SessionLink {
  token: () => string | null;
  onRefusal: (code: SessionRefusal) => void;
}

let session: SessionLink | undefined;

/** The session store calls this once, so that the client need not import it. */
export function connectSession(link: SessionLink): void {
  session = link;
}

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

function fillPath(path: string, params: unknown): string {
  const values: Record<string, unknown> = Object.assign({}, params);
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(values[name])));
}

function reportRefusal(code: ErrorCode, token: string | null) {
  const refusal = SESSION_REFUSALS.find(known => known === code);
  // A late answer to an earlier session must not end the present one.
  if (refusal && token !== null && token === session?.token()) {
    session.onRefusal(refusal);
  }
}

/** Gives a successful response or throws `ApiFailure`. */
export async function send(
  endpoint: Endpoint,
  parts: RequestParts,
  options: Pick<AxiosRequestConfig, 'responseType' | 'signal' | 'timeout'> & { etag?: string } = {},
): Promise<AxiosResponse<unknown>> {
  if (!allowsPlainHttp && !serverAddress.startsWith('https://')) {
    throw new ApiFailure('insecure_address');
  }
  const { etag, ...config } = options;
  const token = endpoint.access === 'public' ? null : (session?.token() ?? null);
  const response = await http
    .request<unknown>({
      ...config,
      method: endpoint.method,
      url: fillPath(endpoint.path, parts.params),
      params: parts.query,
      data: parts.body,
      headers: {
        Authorization: token === null ? false : `Bearer ${token}`,
        'Content-Type': parts.body === undefined ? false : 'application/json',
        'If-None-Match': etag ?? false,
      },
    })
    .catch((error: unknown) => {
      if (!axios.isCancel(error)) {
        onlineManager.setOnline(false);
      }
      throw new ApiFailure('unreachable');
    });
  onlineManager.setOnline(true);
  if (response.status < 400) {
    return response;
  }
  const refusal = errorReplySchema.safeParse(await errorBodyOf(response.data));
  if (!refusal.success) {
    throw new ApiFailure('unexpected_reply', response.status);
  }
  reportRefusal(refusal.data.code, token);
  throw new ApiFailure(refusal.data.code, response.status, refusal.data.field);
}

/** A refused download arrives as a blob like any other. */
async function errorBodyOf(data: unknown): Promise<unknown> {
  return data instanceof Blob ? new Response(data).json().catch(() => null) : data;
}

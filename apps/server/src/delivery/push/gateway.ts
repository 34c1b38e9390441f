import { PUSH_TEXT, type PushToken } from '@monitor-fiscal/domain/tracking';

export const GATEWAY_TIMEOUT_MS = 15_000;

export interface Push {
  id: string;
  memberId: string;
  devices: PushToken[];
}

/** Rejects unless the gateway answers 2xx. A user and password in the address become Basic auth. */
export async function postToGateway(address: string, push: Push, signal?: AbortSignal) {
  const url = new URL(address);
  const credentials = url.username && decodeURIComponent(`${url.username}:${url.password}`);
  url.username = url.password = '';
  const timeout = AbortSignal.timeout(GATEWAY_TIMEOUT_MS);
  const response = await fetch(url, {
    method: 'POST',
    redirect: 'error',
    signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
    headers: {
      'content-type': 'application/json',
      'idempotency-key': push.id,
      ...(credentials && { authorization: `Basic ${Buffer.from(credentials).toString('base64')}` }),
    },
    body: JSON.stringify({ ...push, title: 'Monitor Fiscal', body: PUSH_TEXT.pt }),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`The push gateway answered ${response.status}`);
  }
}

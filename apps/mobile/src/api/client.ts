import type { CallArguments, Endpoint, ReplyOf } from '@monitor-fiscal/domain';
import type { AxiosResponse } from 'axios';
import { ApiFailure } from './failure';
import { send } from './transport';

/** The arguments may be left out when the endpoint requires none. */
export type ArgumentsFor<E extends Endpoint> =
  Record<string, never> extends CallArguments<E> ? [CallArguments<E>?] : [CallArguments<E>];

export function parseReply<E extends Endpoint>(
  endpoint: E,
  { data, status }: AxiosResponse<unknown>,
): ReplyOf<E> {
  const parsed = endpoint.reply?.safeParse(data);
  // A hotel's sign-in page answers 200 to anything, and must not pass for a saved write.
  if (parsed ? !parsed.success : Boolean(data)) {
    throw new ApiFailure('unexpected_reply', status);
  }
  return parsed?.data as ReplyOf<E>;
}

export async function callApi<E extends Endpoint>(
  endpoint: E,
  ...[parts]: ArgumentsFor<E>
): Promise<ReplyOf<E>> {
  return parseReply(endpoint, await send(endpoint, parts ?? {}));
}

export interface Download {
  name: string;
  type: string;
  content: Blob;
}

export async function downloadFile<E extends Endpoint & { file: string }>(
  endpoint: E,
  ...[parts]: ArgumentsFor<E>
): Promise<Download> {
  const { data, headers, status } = await send(endpoint, parts ?? {}, {
    responseType: 'blob',
    timeout: 120_000,
  });
  const name = /filename="([^"/\\]+)"/.exec(String(headers['content-disposition']))?.[1];
  if (!(data instanceof Blob) || !name) {
    throw new ApiFailure('unexpected_reply', status);
  }
  return { name, type: endpoint.file.replace(/;.*/, ''), content: data };
}

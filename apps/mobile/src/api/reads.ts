import type { Endpoint, ReplyOf } from '@monitor-fiscal/domain';
import * as z from 'zod';
import { type ArgumentsFor, parseReply } from './client';
import { type RequestParts, send } from './transport';

/** A GET that a repository describes and a hook performs. */
export interface Read<E extends Endpoint> {
  endpoint: E;
  parts: RequestParts;
}

export const readOf = <E extends Endpoint>(endpoint: E, ...[parts]: ArgumentsFor<E>): Read<E> => ({
  endpoint,
  parts: parts ?? {},
});

export const keyOf = ({ endpoint, parts }: Read<Endpoint>, kind: 'reply' | 'pages') => [
  endpoint.path,
  kind,
  parts.params ?? {},
  parts.query ?? {},
];

/** What the cache holds: the reply with its ETag, so that it revalidates after a restart too. */
export interface Copy<Reply> {
  reply: Reply;
  etag?: string;
}

const copySchema = z.object({ reply: z.unknown(), etag: z.string().optional() });
const verdicts = new WeakMap<object, boolean>();

/** A copy from the device may be damaged, or older than today's schema. */
export function isSoundCopy<E extends Endpoint>(
  endpoint: E,
  copy: unknown,
): copy is Copy<ReplyOf<E>> {
  if (typeof copy !== 'object' || copy === null) {
    return false;
  }
  const verdict =
    verdicts.get(copy) ??
    endpoint.reply?.safeParse(copySchema.safeParse(copy).data?.reply).success === true;
  verdicts.set(copy, verdict);
  return verdict;
}

export async function fetchCopy<E extends Endpoint>(
  { endpoint, parts }: Read<E>,
  held: unknown,
): Promise<Copy<ReplyOf<E>>> {
  const sound = isSoundCopy(endpoint, held) ? held : undefined;
  const response = await send(endpoint, parts, { etag: sound?.etag });
  if (sound && response.status === 304) {
    return sound;
  }
  const etag: unknown = response.headers.etag;
  const copy = {
    reply: parseReply(endpoint, response),
    etag: typeof etag === 'string' ? etag : undefined,
  };
  verdicts.set(copy, true);
  return copy;
}

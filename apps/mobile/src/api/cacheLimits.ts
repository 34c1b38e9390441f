import type { QueryCache } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import * as z from 'zod';

/** Android reads at most 2 MB from storage in one row, and accents take two bytes. */
export const MAX_CACHE_CHARACTERS = 1_500_000;
export const MAX_CACHED_READINGS = 150;
const MAX_CACHED_PAGES = 6;

type StoredQuery = PersistedClient['clientState']['queries'][number];

export const pagesSchema = z.object({
  pages: z.array(z.unknown()).min(1),
  pageParams: z.array(z.unknown()),
});

function forStorage(query: StoredQuery): StoredQuery {
  const list = pagesSchema.safeParse(query.state.data).data;
  const data = list && {
    pages: list.pages.slice(0, MAX_CACHED_PAGES),
    pageParams: list.pageParams.slice(0, MAX_CACHED_PAGES),
  };
  return {
    ...query,
    state: {
      ...query.state,
      data: data ?? query.state.data,
      // Data outlives a failed refresh, and is checked again when next shown.
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchStatus: 'idle',
      isInvalidated: true,
    },
  };
}

/** Newest first, taking turns among endpoints so that a busy module never evicts a quiet one. */
function inOrderOfWorth<Held extends Pick<StoredQuery, 'queryKey' | 'state'>>(
  queries: Held[],
): Held[] {
  const seen = new Map<unknown, number>();
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query, age) => {
      const turn = seen.get(query.queryKey[0]) ?? 0;
      seen.set(query.queryKey[0], turn + 1);
      return { query, turn, age };
    })
    .sort((a, b) => a.turn - b.turn || a.age - b.age)
    .map(({ query }) => query);
}

/** Memory holds as many readings as the device does, besides those on screen or on their way. */
export function forgetSurplus(cache: QueryCache): void {
  const idle = cache.findAll({
    fetchStatus: 'idle',
    predicate: query => query.getObserversCount() === 0 && query.state.status !== 'pending',
  });
  for (const query of inOrderOfWorth(idle).slice(MAX_CACHED_READINGS)) {
    cache.remove(query);
  }
}

export function serializeWithinLimits(client: PersistedClient): string {
  let room = MAX_CACHE_CHARACTERS;
  const queries = inOrderOfWorth(client.clientState.queries)
    .slice(0, MAX_CACHED_READINGS)
    .map(forStorage)
    .filter(query => {
      const size = JSON.stringify(query).length;
      const fits = size <= room;
      room -= fits ? size : 0;
      return fits;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const storedSchema = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({
    queries: z.array(
      z.object({
        queryKey: z.array(z.unknown()),
        queryHash: z.string(),
        state: z.object({ dataUpdatedAt: z.number().min(0).max(8e15) }),
      }),
    ),
  }),
});

/** Checks the envelope. Each reply is checked against its own schema when a screen reads it. */
export function parseStored(text: string): PersistedClient {
  const stored: unknown = JSON.parse(text);
  storedSchema.parse(stored);
  return stored as PersistedClient;
}

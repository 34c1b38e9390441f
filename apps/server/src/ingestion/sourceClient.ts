import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Services } from '../services';
import type { SourceClient } from '../sources/client';
import { createHttpClient } from './httpClient';

/** Books the host's next free moment in the database, so that its limit holds across workers. */
export async function bookHostTurn(database: Database, host: string, pauseMs: number) {
  const pause = sql<string>`make_interval(secs => ${pauseMs / 1000})`;
  const { waitMs } = await database.asJobs(db =>
    db
      .insertInto('hostTurns')
      .values({ host, freeAt: sql`clock_timestamp() + ${pause}` })
      .onConflict(conflict =>
        conflict
          .column('host')
          .doUpdateSet({ freeAt: sql`greatest(host_turns.free_at, clock_timestamp()) + ${pause}` }),
      )
      .returning(
        sql<number>`extract(epoch from free_at - ${pause} - clock_timestamp()) * 1000`.as('waitMs'),
      )
      .executeTakeFirstOrThrow(),
  );
  return Math.max(0, waitMs);
}

export function sourceClientFor(
  { settings, database }: Services,
  signal?: AbortSignal,
): SourceClient {
  const { sourcesMirror: mirror, sourcesMirrorPaced } = settings;
  const waitForTurn = async (host: string, pauseMs: number) =>
    sleep(await bookHostTurn(database, host, pauseMs), undefined, { signal });
  const isPaced = !mirror || sourcesMirrorPaced;
  return createHttpClient({ mirror, signal, waitForTurn: isPaced ? waitForTurn : undefined });
}

import {
  type DatabaseConnection,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  type QueryResult,
} from 'kysely';
import type { Connection, ConnectionPool } from './connection';
import { SnakeCaseCompiler, withFieldNames } from './naming';
import type { Tables } from './tables';

/** One transaction. It refuses queries once the work it was handed to has ended. */
export type Db = Kysely<Tables>;
export type Work<T> = (db: Db) => Promise<T>;

const adapter = new PostgresAdapter();
const compiler = new SnakeCaseCompiler();

class SingleSessionDriver extends DummyDriver {
  constructor(private readonly query: Connection['query']) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return {
      executeQuery: async <R>({
        sql,
        parameters,
      }: {
        sql: string;
        parameters: readonly unknown[];
      }) => {
        const { rows, affected } = await this.query(sql, parameters);
        return { rows: withFieldNames(rows), numAffectedRows: BigInt(affected) } as QueryResult<R>;
      },
      streamQuery() {
        throw new Error('Read in pages: queries are not streamed');
      },
    };
  }

  override async beginTransaction(): Promise<void> {
    throw new Error('Already inside a transaction');
  }
}

export function queryBuilderOn(query: Connection['query']): Db {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => adapter,
      createDriver: () => new SingleSessionDriver(query),
      createIntrospector: db => new PostgresIntrospector(db),
      createQueryCompiler: () => compiler,
    },
  });
}

/** A read sees one snapshot, so a total and its rows agree even while ingestion commits. */
const BEGIN_READ = 'begin isolation level repeatable read, read only';
/** `oneRead` allows a single statement, and so makes a single trip: its commit goes with it. */
const BEGIN = { read: BEGIN_READ, oneRead: BEGIN_READ, write: 'begin' };
export type TransactionMode = keyof typeof BEGIN;
type End = 'commit' | 'rollback';

/** Runs `work` in a transaction that starts with the statements in `setUp`. */
export async function inTransaction<T>(
  pool: ConnectionPool,
  mode: TransactionMode,
  setUp: string,
  work: Work<T>,
): Promise<T> {
  const connection = await pool.acquire();
  const opened = connection.query(`${BEGIN[mode]}; ${setUp}`);
  opened.catch(() => undefined);
  let ending: Promise<unknown> | undefined;
  let failure: unknown;
  const sendEnd = (command: End) => (ending ??= connection.query(command));

  const db = queryBuilderOn(async (text, values) => {
    if (mode === 'write') {
      await opened;
    }
    if (ending) {
      throw new Error('This transaction has ended');
    }
    try {
      const sent = connection.query(text, values);
      if (mode === 'oneRead') {
        sendEnd('commit').catch(() => undefined);
      }
      // A read travels right behind the set-up, but its rows are used only if that succeeded.
      return (await Promise.all([opened, sent]))[1];
    } catch (error) {
      failure ??= error;
      throw error;
    }
  });

  function end(command: End) {
    const sent = sendEnd(command);
    if (mode === 'write') {
      return sent.finally(connection.release);
    }
    // Nothing hangs on how a read ends, so that can travel with the session's next statements.
    sent.catch(() => undefined);
    connection.release();
    return Promise.resolve();
  }

  let result: T;
  try {
    result = await work(db);
    if (failure) {
      // PostgreSQL would answer the commit with a silent rollback.
      throw failure;
    }
  } catch (error) {
    await end('rollback').catch(() => undefined);
    throw error;
  }
  await end('commit');
  return result;
}

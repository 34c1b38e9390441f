import pg from 'pg';
import {
  ACQUIRE_TIMEOUT_MS,
  type Connection,
  type ConnectionPool,
  DatabaseUnavailable,
  type Row,
  sqlStateOf,
  TYPE_PARSERS,
} from './connection';

const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_LENGTH = 4000;
const statementNames = new Map<string, string>();

/** Naming a statement lets each connection parse and plan it once. */
function statementName(text: string): string | undefined {
  const known = statementNames.get(text);
  if (
    known ||
    statementNames.size >= MAX_PREPARED_STATEMENTS ||
    text.length > MAX_PREPARED_LENGTH
  ) {
    return known;
  }
  const name = `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/** Classes 08 and 57P are the server going away; a broken socket has no SQLSTATE at all. */
function isConnectionLoss(error: unknown): boolean {
  const state = sqlStateOf(error);
  return state ? /^(08|57P)/.test(state) : !(error instanceof RangeError);
}

/** Statements issued together leave in one write: system calls are a request's largest cost. */
function batchWrites({ connection: { stream } }: pg.PoolClient): void {
  if (!stream.writableCorked) {
    stream.cork();
    setImmediate(() => stream.uncork());
  }
}

function lease(client: pg.PoolClient): Connection {
  let lost = false;
  return {
    async query(text, values) {
      batchWrites(client);
      try {
        const outcome: pg.QueryResult<Row> | pg.QueryResult<Row>[] = await (values
          ? client.query<Row>({ text, values: [...values], name: statementName(text) })
          : client.query<Row>(text));
        return Array.isArray(outcome)
          ? { rows: outcome.flatMap((each: pg.QueryResult<Row>) => each.rows), affected: 0 }
          : { rows: outcome.rows, affected: outcome.rowCount ?? 0 };
      } catch (error) {
        lost ||= isConnectionLoss(error);
        throw lost ? new DatabaseUnavailable(error) : error;
      }
    },
    release: () => client.release(lost),
  };
}

export function openPostgres(connectionString: string, size: number): ConnectionPool {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(TYPE_PARSERS)) {
    types.setTypeParser(Number(oid), parse);
  }
  const pool = new pg.Pool({
    connectionString,
    types,
    max: size,
    pipeline: true,
    connectionTimeoutMillis: ACQUIRE_TIMEOUT_MS,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
  });
  // A dropped connection also fails the query that was using it, which is where it is handled.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return {
    acquire: () =>
      pool
        .connect()
        .then(lease, (error: unknown) => Promise.reject(new DatabaseUnavailable(error))),
    close: () => pool.end(),
  };
}

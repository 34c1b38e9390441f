export type Row = Record<string, unknown>;

export interface StatementResult {
  rows: Row[];
  affected: number;
}

/** One database session, held exclusively until it is released. */
export interface Connection {
  /** Without `values`, the text may hold several statements. Calls run in the order made. */
  query(text: string, values?: readonly unknown[]): Promise<StatementResult>;
  release(): void;
}

export interface ConnectionPool {
  acquire(): Promise<Connection>;
  close(): Promise<void>;
}

export const ACQUIRE_TIMEOUT_MS = 30_000;

/** The database could not be reached. Nothing is wrong with the request, and it can be retried. */
export class DatabaseUnavailable extends Error {
  override readonly name = 'DatabaseUnavailable';

  constructor(cause: unknown) {
    super(`The database is unavailable: ${cause instanceof Error ? cause.message : cause}`);
  }
}

function exactInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`Too large to be exact: ${text}`);
  }
  return value;
}

const [BIGINT, DATE, TIMESTAMPTZ, NUMERIC] = [20, 1082, 1184, 1700];

/** Both drivers give days as `YYYY-MM-DD`, instants as ISO text, and sums as numbers. */
export const TYPE_PARSERS: Record<number, (text: string) => unknown> = {
  [BIGINT]: exactInteger,
  [DATE]: text => text,
  [TIMESTAMPTZ]: text => new Date(text).toISOString(),
  [NUMERIC]: Number,
};

/** The SQLSTATE of a failed statement. */
export function sqlStateOf(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return /^\d[0-9A-Z]{4}$|^(P0|XX)\d{3}$/.test(code) ? code : undefined;
}

export const isUniqueViolation = (error: unknown): boolean => sqlStateOf(error) === '23505';

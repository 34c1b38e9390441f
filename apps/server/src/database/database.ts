import type { Connection, ConnectionPool } from './connection';
import { openEmbedded } from './embedded/folder';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { inTransaction, type TransactionMode, type Work } from './transaction';

/** Whose rows a member's transaction can see. */
export interface Tenant {
  municipalityId: string;
  orgId: string;
  memberId: string;
}

/**
 * Each `as...` runs one transaction under one role. Never start one inside another: the embedded
 * database has a single session, and the inner one would wait for ever.
 */
export interface Database {
  /** For routes. Row-level security hides every other tenant. */
  asMember<T>(tenant: Tenant, mode: TransactionMode, work: Work<T>): Promise<T>;
  /** For sign-in, invites and staff commands: every organization's accounts, and no user record. */
  asAccounts<T>(work: Work<T>): Promise<T>;
  /** For ingestion and deliveries: every municipality. */
  asJobs<T>(work: Work<T>): Promise<T>;
  /** One statement as the owner, outside any transaction. */
  execute: Connection['query'];
  pool: ConnectionPool;
  embedded: boolean;
  close(): Promise<void>;
}

/** `set` takes no parameters, so anything but a plain id is refused before it reaches the text. */
function quotedId(id: string): string {
  if (!/^[0-9a-f-]+$/.test(id)) {
    throw new Error('A tenant is named by ids alone');
  }
  return `'${id}'`;
}

const tenantSetUp = ({ municipalityId, orgId, memberId }: Tenant) =>
  'set local role monitor_member;' +
  `set local monitor.municipality_id = ${quotedId(municipalityId)};` +
  `set local monitor.org_id = ${quotedId(orgId)};` +
  `set local monitor.member_id = ${quotedId(memberId)}`;

/** Brings the schema up to date, and owns the pool from then on. */
export async function databaseOn(pool: ConnectionPool, embedded: boolean): Promise<Database> {
  try {
    await migrate(pool);
  } catch (error) {
    await pool.close();
    throw error;
  }
  return {
    asMember: async (tenant, mode, work) => inTransaction(pool, mode, tenantSetUp(tenant), work),
    asAccounts: work => inTransaction(pool, 'write', 'set local role monitor_accounts', work),
    asJobs: work => inTransaction(pool, 'write', 'set local role monitor_jobs', work),
    async execute(text, values) {
      const connection = await pool.acquire();
      try {
        return await connection.query(text, values);
      } catch (error) {
        // The text may have begun a transaction, which must not reach the session's next user.
        await connection.query('rollback').catch(() => undefined);
        throw error;
      } finally {
        connection.release();
      }
    },
    pool,
    embedded,
    close: () => pool.close(),
  };
}

interface DatabaseLocation {
  databaseUrl?: string;
  databasePoolSize: number;
  dataDir: string;
}

/** PostgreSQL when there is an address for it, and otherwise the embedded database. */
export async function openPool(where: DatabaseLocation, acceptsGuests = false) {
  return where.databaseUrl
    ? openPostgres(where.databaseUrl, where.databasePoolSize)
    : openEmbedded(where.dataDir, acceptsGuests);
}

export async function openDatabase(where: DatabaseLocation, { acceptsGuests = false } = {}) {
  return databaseOn(await openPool(where, acceptsGuests), !where.databaseUrl);
}

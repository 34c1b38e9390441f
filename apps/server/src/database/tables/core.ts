import type { Day, Instant, SourceId } from '@monitor-fiscal/domain';
import type { Member } from '@monitor-fiscal/domain/accounts';
import type { ColumnType, Generated } from 'kysely';

/** Read as a value, written as JSON text. */
export type Json<T> = ColumnType<T, string, string>;

export interface CoreTables {
  municipalities: {
    id: string;
    name: string;
    state: string;
    cnpj: string;
    timeZone: string;
    fictional: Generated<boolean>;
  };
  organizations: {
    id: string;
    name: string;
    municipalityId: string;
    subscriptionEnds: Day;
    suspended: Generated<boolean>;
    createdAt: Generated<Instant>;
  };
  members: Omit<Member, 'biometricLock'> & {
    biometricLock: Generated<boolean>;
    statusSince: Generated<Instant>;
    createdAt: Generated<Instant>;
  };
  sessions: {
    id: string;
    memberId: string;
    tokenHash: string;
    expiresAt: Instant;
    createdAt: Generated<Instant>;
  };
  sourceSyncs: {
    municipalityId: string;
    sourceId: SourceId;
    lastAttemptAt: Instant;
    lastSuccessAt: Instant | null;
    consecutiveFailures: number;
    dataUpTo: Day | null;
    message: string;
  };
  sourceSlices: {
    municipalityId: string;
    sourceId: SourceId;
    year: number;
    readAt: Instant;
    recordCount: number;
    memo: Json<unknown>;
    /** The FNDE's money to schools is not all held for this year. The town's own is. */
    partial: Generated<boolean>;
    warnings: ColumnType<string[], string | undefined, string>;
  };
  dataVersions: { municipalityId: string; version: string };
  hostTurns: { host: string; freeAt: Instant };
}

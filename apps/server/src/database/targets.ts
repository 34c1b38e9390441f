import { type Bilingual, type Day, type EntityType, type SourceId } from '@monitor-fiscal/domain';
import { executionPct, sourceOfAmendment } from '@monitor-fiscal/domain/amendments';
import { INDICATORS } from '@monitor-fiscal/domain/indicators';
import type { Target } from '@monitor-fiscal/domain/tracking';
import { programName, type ProgramRef } from '@monitor-fiscal/domain/transfers';
import { SOURCE_OF_SYSTEM, workStatusOn } from '@monitor-fiscal/domain/works';
import { sql } from 'kysely';
import { readLatestIndicators } from './indicators';
import type { Db } from './transaction';

export interface TownToday {
  db: Db;
  municipalityId: string;
  today: Day;
}

export interface SourcedTarget {
  target: Target;
  sourceId: SourceId;
}

type Reader = (town: TownToday, ids: string[] | undefined) => Promise<SourcedTarget[]>;

const inBothLanguages = (text: string): Bilingual => ({ pt: text, en: text });

export const nameOfProgram = (program: ProgramRef): Bilingual => ({
  pt: programName(program, 'pt'),
  en: programName(program, 'en'),
});

/** One parameter however many ids there are. Without ids, every row. */
export const idAmong = (ids: string[] | undefined) =>
  ids ? sql<boolean>`id = any(${ids}::uuid[])` : sql.lit(true);

const READERS: Record<EntityType, Reader> = {
  async transfer({ db, municipalityId }, ids) {
    const rows = await db
      .selectFrom('transfers')
      .select(['id', 'sourceId', 'programId', 'program', 'date', 'amountCents', 'withdrawn'])
      .where('municipalityId', '=', municipalityId)
      .where('scope', '<>', 'other')
      .where(idAmong(ids))
      .execute();
    return rows.map(({ sourceId, program, ...row }) => ({
      sourceId,
      target: { ...row, entityType: 'transfer', name: nameOfProgram({ ...row, program }) },
    }));
  },

  async amendment({ db, municipalityId }, ids) {
    const rows = await db
      .selectFrom('amendments')
      .select(['id', 'type', 'year', 'author', 'object', 'committedCents', 'paidCents'])
      .select('withdrawn')
      .where('municipalityId', '=', municipalityId)
      .where(idAmong(ids))
      .execute();
    return rows.map(({ type, year, author, object, ...row }) => ({
      sourceId: sourceOfAmendment(type),
      target: {
        ...row,
        entityType: 'amendment',
        name: inBothLanguages(`${author}, ${year} · ${object}`),
        executionPct: executionPct(row),
      },
    }));
  },

  async work({ db, municipalityId, today }, ids) {
    const rows = await db
      .selectFrom('works')
      .select(['id', 'system', 'name', 'reportedStatus', 'pctComplete', 'plannedEnd', 'withdrawn'])
      .where('municipalityId', '=', municipalityId)
      .where(idAmong(ids))
      .execute();
    return rows.map(({ system, reportedStatus, ...row }) => ({
      sourceId: SOURCE_OF_SYSTEM[system],
      target: {
        ...row,
        entityType: 'work',
        name: inBothLanguages(row.name),
        status: workStatusOn(today, { ...row, reportedStatus }),
      },
    }));
  },

  async indicator({ db, municipalityId }, ids) {
    return (await readLatestIndicators(db, municipalityId))
      .filter(({ id }) => !ids || ids.includes(id))
      .map(({ id, code, sourceId, withdrawn, value, unit, year, throughMonth, verdict }) => ({
        sourceId,
        target: {
          ...{ id, withdrawn, value, unit, year, throughMonth, verdict },
          entityType: 'indicator',
          name: INDICATORS[code].label,
        },
      }));
  },
};

/** The town's records of one type as they stand today: those with these ids, or all of them. */
export async function readTargets(
  town: TownToday,
  entityType: EntityType,
  ids?: string[],
): Promise<SourcedTarget[]> {
  return ids?.length === 0 ? [] : READERS[entityType](town, ids);
}

import type {
  Amendment,
  AmendmentPayment,
  Legislator,
  PlanFacts,
} from '@monitor-fiscal/domain/amendments';
import type { Work, WorkSighting, WorkState } from '@monitor-fiscal/domain/works';
import type { ColumnType } from 'kysely';
import type { Json } from './core';

export type AmendmentRow = Omit<Amendment, 'affiliation' | 'executionPct'>;
export type WorkRow = Omit<Work, 'status'> & WorkState;

export interface ProjectsTables {
  amendments: Omit<AmendmentRow, 'plan'> & {
    plan: ColumnType<PlanFacts | null, string | null | undefined, string | null>;
  };
  amendmentPayments: AmendmentPayment & { municipalityId: string };
  amendmentFiles: { municipalityId: string; year: number; shares: Json<unknown> };
  legislators: Legislator;
  works: WorkRow;
  workSightings: WorkSighting & { municipalityId: string };
}

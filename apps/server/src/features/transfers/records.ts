import { formatDecimal, Refusal } from '@monitor-fiscal/domain';
import type {
  TransferDetail,
  TransferFilter,
  FullTransfer,
  TransferScope,
} from '@monitor-fiscal/domain/transfers';
import { sql } from 'kysely';
import { orNotFound } from '../paging';
import type { MemberContext } from '../route';
import { LISTED_COLUMNS } from './list';
import { NEWEST_FIRST, transfersMatching } from './matching';

const RECORD_COLUMNS = [
  ...LISTED_COLUMNS,
  'sourceId',
  'scope',
  'subProgram',
  'blockId',
  'groupId',
  'groupName',
  'instalmentYear',
  'bankOrder',
  'payeeName',
  'payeeCnpj',
  'bank',
  'branch',
  'account',
  'ordinance',
  'caseNumber',
  'proposalNumber',
  'parts',
  'adjustment',
  'provisional',
  'withdrawn',
  'withdrawnAt',
  'previousAmountCents',
  'correctedAt',
] as const;

const MAX_EXPORTED_ROWS = 20_000;

/** Every row of a filter, in the list's order. A file is whole or refused, never cut short. */
export async function readFullTransfers(
  context: MemberContext,
  filter: TransferFilter,
): Promise<FullTransfer[]> {
  const records = await transfersMatching(context, filter)
    .select(RECORD_COLUMNS)
    .$narrowType<{ scope: TransferScope }>()
    .orderBy(NEWEST_FIRST)
    .limit(MAX_EXPORTED_ROWS + 1)
    .execute();
  if (records.length > MAX_EXPORTED_ROWS) {
    const limit = formatDecimal(MAX_EXPORTED_ROWS, 0);
    throw new Refusal('too_large', `More than ${limit} transfers match; choose a shorter period`);
  }
  return records;
}

const CHECKED_AT = sql<TransferDetail['checkedAt']>`(
  select read_at from source_slices slice
  where (slice.municipality_id, slice.source_id, slice.year)
    = (transfers.municipality_id, transfers.source_id, transfers.year))`;

const ITS_NEIGHBOURS = sql`
  from transfers other
  where (other.municipality_id, other.fund, other.scope)
    = (transfers.municipality_id, transfers.fund, transfers.scope) and not other.withdrawn`;

const ACCOUNT_DAY = sql<TransferDetail['accountDay']>`(
  select json_build_object('count', count(*), 'totalCents', sum(other.amount_cents))
  ${ITS_NEIGHBOURS} and not transfers.withdrawn
    and other.date = transfers.date and other.account = transfers.account
  having count(*) > 1)`;

const REISSUED_AS = sql<TransferDetail['reissuedAs']>`(
  select json_build_object('id', other.id, 'date', other.date)
  ${ITS_NEIGHBOURS} and transfers.withdrawn and other.date >= transfers.date
    and (other.case_number, other.program_id, other.amount_cents)
      = (transfers.case_number, transfers.program_id, transfers.amount_cents)
  order by other.date limit 1)`;

export async function readTransferDetail(
  { db, viewer }: MemberContext,
  id: string,
): Promise<TransferDetail> {
  const transfer = await db
    .selectFrom('transfers')
    .select(RECORD_COLUMNS)
    .select([
      CHECKED_AT.as('checkedAt'),
      ACCOUNT_DAY.as('accountDay'),
      REISSUED_AS.as('reissuedAs'),
    ])
    .where('id', '=', id)
    .where('municipalityId', '=', viewer.municipality.id)
    .where('scope', '!=', 'other')
    .$narrowType<{ scope: TransferScope }>()
    .executeTakeFirst();
  return orNotFound(transfer, 'transfer');
}

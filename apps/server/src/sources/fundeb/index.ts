import { type Day, daysBetween, lastDayOf, makeDay, makeMonth } from '@monitor-fiscal/domain';
import type { TransferRecord } from '@monitor-fiscal/domain/payments';
import * as z from 'zod';
import { SourceFailure } from '../failure';
import { NO_DETAILS, refuseEmptyClosedYear, type TransferReading } from '../payments';
import type { ReadContext, Town, TownRequest } from '../source';
import { stableId } from '../stableId';
import { type FundebLine, readFundebLines } from './api';
import { programOfOrigin } from './programs';

/** Origins reach the Treasury at their own pace, until this long after the month's end. */
const DAYS_TO_FILL_A_MONTH = 15;

const memoSchema = z.object({ months: z.array(z.int()), adjusted: z.boolean() });
type Memo = z.infer<typeof memoSchema>;

/** The Treasury gives no payment day. A period is dated by its end, or by today while it runs. */
function dayOfPeriod(year: number, month: number, period: number, today: Day): Day {
  const start = makeDay(year, month, period * 10 - 9);
  const ends = [makeDay(year, month, period * 10), lastDayOf(makeMonth(year, month)), today];
  const earliest = ends.reduce((a, b) => (a < b ? a : b));
  return earliest < start ? start : earliest;
}

/** One transfer per period and program: one per origin would be twenty a month. */
function toTransfers(lines: FundebLine[], town: Town, { year, today }: ReadContext) {
  const transfers = new Map<string, TransferRecord>();
  const ordered = [...lines].sort((a, b) => (a.origin < b.origin ? -1 : 1));
  for (const { type, origin, month, periods } of ordered) {
    const program = programOfOrigin(origin);
    for (const [index, cents] of periods.entries()) {
      if (!program || cents === 0) {
        continue;
      }
      const period = index + 1;
      const yearMonth = makeMonth(year, month);
      const item = program.programId.replace('fundeb:', '');
      const sourceRef = `fundeb:${town.id}:${yearMonth}:${period}:${type}:${item}`;
      const isFederal = program.scope === 'federal';
      const sofar = transfers.get(sourceRef);
      transfers.set(sourceRef, {
        ...NO_DETAILS,
        ...program,
        ...(isFederal && { instalmentYear: year, instalmentNumber: month }),
        id: stableId('fundeb', town.id, sourceRef),
        sourceId: 'fundeb',
        fund: 'education',
        sourceRef,
        date: dayOfPeriod(year, month, period, today),
        period,
        amountCents: (sofar?.amountCents ?? 0) + cents,
        parts: isFederal ? null : [...(sofar?.parts ?? []), { label: origin, cents }],
        adjustment: type === 'AJUSTE FUNDEB',
        provisional: daysBetween(lastDayOf(yearMonth), today) <= DAYS_TO_FILL_A_MONTH,
      });
    }
  }
  return [...transfers.values()];
}

/** The reply states no total for the year, so what it held before is the only check on it. */
function checkNothingVanished(before: Memo | undefined, now: Memo, year: number): void {
  const month = before?.months.find(each => !now.months.includes(each));
  const lost = month
    ? `month ${month}/${year}`
    : before?.adjusted && !now.adjusted && 'adjustments';
  if (lost) {
    throw new SourceFailure(
      'inconsistent',
      `The Treasury's reply is suddenly empty for the ${lost}`,
    );
  }
}

/** One year of Fundeb. The hint is the town's SIAFI code, by which the Treasury is asked. */
export async function readFundeb(
  { town, last, hints: siafiCode }: TownRequest<string>,
  context: ReadContext,
): Promise<TransferReading> {
  const receipts = await readFundebLines('FUNDEB', town, siafiCode, context);
  if (receipts.length === 0) {
    refuseEmptyClosedYear('The Treasury sent no Fundeb', town, context);
  }
  const adjustments = await readFundebLines('AJUSTE FUNDEB', town, siafiCode, context);
  const memo = {
    months: [...new Set(receipts.map(line => line.month))],
    adjusted: adjustments.length > 0,
  };
  checkNothingVanished(memoSchema.safeParse(last?.memo).data, memo, context.year);
  return { transfers: toTransfers([...receipts, ...adjustments], town, context), memo };
}

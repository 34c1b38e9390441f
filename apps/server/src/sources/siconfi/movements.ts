import { FISCAL_KINDS, type FiscalEntry, type FiscalRemark } from '@monitor-fiscal/domain/fiscal';
import { movementBetween, type Sides, totalOf } from './amounts';
import type { Scope } from './api';
import type { Archive } from './archive';
import { budgetSchema, readBudget } from './budget';
import { lastMonthOf } from './deliveries';
import { matrixSchema, readMatrix } from './msc';

export type Movement = Pick<
  FiscalEntry,
  'month' | 'monthsCovered' | 'kind' | 'category' | 'amount'
>;

/** The books as they stood at the end of one month. */
interface Position {
  month: number;
  yearToDate: Sides;
  /** That period's own movement. */
  alone(): Promise<Sides | null>;
}

/** Differences under one real are rounding. */
const TOLERANCE_CENTS = 99;

async function readMonths(scope: Scope, archive: Archive) {
  const positions: (Position & { stagesInOrder: boolean })[] = [];
  for (const delivery of archive.deliveriesOf('msc')) {
    const month = delivery.period;
    const read = (measure: Parameters<typeof readMatrix>[2]) =>
      archive.digest(delivery, measure, matrixSchema, () => readMatrix(scope, month, measure));
    const yearToDate = await read('ending_balance');
    if (yearToDate) {
      const { stagesInOrder } = yearToDate;
      positions.push({ month, yearToDate, stagesInOrder, alone: () => read('period_change') });
    }
  }
  return positions;
}

async function readBimesters(scope: Scope, archive: Archive): Promise<Position[]> {
  const positions: Position[] = [];
  for (const delivery of archive.deliveriesOf('rreo')) {
    const read = () => readBudget(scope, delivery);
    const budget = await archive.digest(delivery, 'budget', budgetSchema, read);
    if (budget) {
      const { yearToDate, bimester } = budget;
      positions.push({ month: lastMonthOf(delivery), yearToDate, alone: async () => bimester });
    }
  }
  return positions;
}

/** A period is its position less the one before. Across a gap that would double it. */
async function movementsOf(positions: Position[], monthsCovered: number): Promise<Movement[]> {
  const movements: Movement[] = [];
  for (const { month, yearToDate, alone } of positions) {
    const previous =
      month === monthsCovered
        ? { revenue: {}, expense: {} }
        : positions.find(each => each.month === month - monthsCovered)?.yearToDate;
    const kinds = FISCAL_KINDS.filter(kind => yearToDate[kind]);
    const own = kinds.some(kind => !previous?.[kind]) ? await alone() : null;
    for (const kind of kinds) {
      const before = previous?.[kind];
      const after = before ? yearToDate[kind] : own?.[kind];
      const moved = after ? movementBetween(before ?? {}, after) : [];
      movements.push(...moved.map(each => ({ month, monthsCovered, kind, ...each })));
    }
  }
  return movements;
}

/** For each side, the last bimester at which the two reports disagree. */
function mismatchesBetween(months: Position[], bimesters: Position[]): FiscalRemark[] {
  return FISCAL_KINDS.flatMap(kind =>
    bimesters
      .flatMap(({ month, yearToDate: { [kind]: reported } }) => {
        const monthly = months.find(each => each.month === month)?.yearToDate[kind];
        return monthly && reported
          ? { month, kind, monthlyCents: totalOf(monthly), reportCents: totalOf(reported) }
          : [];
      })
      .filter(pair => Math.abs(pair.monthlyCents - pair.reportCents) > TOLERANCE_CENTS)
      .slice(-1)
      .map(pair => ({ type: 'mismatch' as const, ...pair })),
  );
}

const reachOf = (positions: Position[]) =>
  positions.filter(({ yearToDate }) => yearToDate.revenue && yearToDate.expense).at(-1)?.month ?? 0;

/** By month, unless the monthly books are unusable or have fallen over a bimester behind. */
export async function readMovements(
  scope: Scope,
  archive: Archive,
): Promise<{ movements: Movement[]; remarks: FiscalRemark[] }> {
  const months = await readMonths(scope, archive);
  const bimesters = await readBimesters(scope, archive);
  const [monthly, bimonthly] = [reachOf(months), reachOf(bimesters)];
  if (months.length === 0 || bimonthly > (monthly === 0 ? 0 : monthly + 2)) {
    return { movements: await movementsOf(bimesters, 2), remarks: [] };
  }
  const disordered = months
    .filter(position => !position.stagesInOrder)
    .slice(-1)
    .map(({ month }) => ({ type: 'stages_out_of_order' as const, month }));
  return {
    movements: await movementsOf(months, 1),
    remarks: [...mismatchesBetween(months, bimesters), ...disordered],
  };
}

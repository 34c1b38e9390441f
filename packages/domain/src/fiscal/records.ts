import * as z from 'zod';
import { centsSchema, municipalityIdSchema, sourceIdSchema } from '../core';
import { fiscalCategorySchema } from './categories';

export const FISCAL_KINDS = ['revenue', 'expense'] as const;
export const fiscalKindSchema = z.enum(FISCAL_KINDS);
export type FiscalKind = z.infer<typeof fiscalKindSchema>;

const monthNumber = z.int().min(1).max(12);

const span = {
  /** The period's last month. */
  month: monthNumber,
  /** 2 when the town published only bimesters, which are never split into months. */
  monthsCovered: z.int().min(1).max(2),
};

/** Net revenue or liquidated expense, without what the town pays to its own bodies. */
export const fiscalEntrySchema = z.object({
  id: z.uuid(),
  municipalityId: municipalityIdSchema,
  year: z.int(),
  ...span,
  kind: fiscalKindSchema,
  category: fiscalCategorySchema,
  /** Cents. Negative when reversals outweigh the period's own movement. */
  amount: centsSchema,
  sourceId: sourceIdSchema,
});
export type FiscalEntry = z.infer<typeof fiscalEntrySchema>;

const fiscalRemarkSchema = z.discriminatedUnion('type', [
  /** From January to `month`, the monthly books and the bimonthly report disagree. */
  z.object({
    type: z.literal('mismatch'),
    month: monthNumber,
    kind: fiscalKindSchema,
    monthlyCents: centsSchema,
    reportCents: centsSchema,
  }),
  /** That month's books show more paid than liquidated, or more liquidated than committed. */
  z.object({ type: z.literal('stages_out_of_order'), month: monthNumber }),
]);
export type FiscalRemark = z.infer<typeof fiscalRemarkSchema>;

/** Null is "not published". */
const fiscalPeriodSchema = z.object({
  ...span,
  revenueCents: centsSchema.nullable(),
  expenseCents: centsSchema.nullable(),
  resultCents: centsSchema.nullable(),
});
export type FiscalPeriod = z.infer<typeof fiscalPeriodSchema>;

/** January to `throughMonth`, less `missingMonths`, which lack one side or both. */
const fiscalTotalsSchema = z.object({
  throughMonth: monthNumber,
  missingMonths: z.array(monthNumber),
  revenueCents: centsSchema,
  expenseCents: centsSchema,
  resultCents: centsSchema,
});
export type FiscalTotals = z.infer<typeof fiscalTotalsSchema>;

export const fiscalYearSchema = z.object({
  year: z.int(),
  /** False until the Treasury has been asked about this year: empty then means unknown. */
  read: z.boolean(),
  totals: fiscalTotalsSchema.nullable(),
  /** From January to the last period published, gaps included. */
  periods: z.array(fiscalPeriodSchema),
  /** Over the same months as `totals`, largest first. */
  categories: z.array(
    z.object({ kind: fiscalKindSchema, category: fiscalCategorySchema, amountCents: centsSchema }),
  ),
  remarks: z.array(fiscalRemarkSchema),
});
export type FiscalYear = z.infer<typeof fiscalYearSchema>;

export const fiscalOverviewSchema = z.object({
  /** The newest year that has a result, which until about March is the previous one. */
  latest: fiscalTotalsSchema.extend({ year: z.int() }).nullable(),
});
export type FiscalOverview = z.infer<typeof fiscalOverviewSchema>;

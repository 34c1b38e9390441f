import * as z from 'zod';
import {
  centsSchema,
  daySchema,
  idSchema,
  instantSchema,
  monthSchema,
  municipalityIdSchema,
  pageOf,
} from '../core';
import { instalmentFlagSchema } from '../instalments';
import { fundSchema, transferScopeSchema } from './filter';

const transferSourceSchema = z.enum(['fns', 'fnde', 'fundeb']);
export type TransferSource = z.infer<typeof transferSourceSchema>;

const text = z.string().nullable();
/** Null is unknown, which is never the same as zero. */
const knownCents = centsSchema.nullable();

const programRef = z.object({
  programId: z.string(),
  /** The official name. */
  program: z.string(),
});
export type ProgramRef = z.infer<typeof programRef>;

export const transferSchema = programRef.extend({
  id: idSchema,
  municipalityId: municipalityIdSchema,
  fund: fundSchema,
  /** Net, and negative for a reversal. */
  amountCents: centsSchema,
  grossCents: knownCents,
  discountCents: knownCents,
  /** The day the order was issued or, with a `period`, the end of that period. */
  date: daySchema,
  sourceRef: z.string(),
  /** As the source writes it. */
  instalment: text,
  /** Fundeb's ten-day period of the month, 1 to 3. */
  period: z.int().nullable(),
  /** What tells a day's rows of one program apart: the school, or the stage of schooling. */
  paidFor: text,
});
export type Transfer = z.infer<typeof transferSchema>;

export const transferPageSchema = pageOf(transferSchema).extend({
  /** On the first page only, for all the rows that the filter lists. */
  totalCents: centsSchema.optional(),
  count: z.int().optional(),
});
export type TransferPage = z.infer<typeof transferPageSchema>;

const fullTransferSchema = transferSchema.omit({ paidFor: true }).extend({
  sourceId: transferSourceSchema,
  scope: transferScopeSchema,
  subProgram: text,
  blockId: z.int().nullable(),
  groupId: z.int().nullable(),
  groupName: text,
  instalmentYear: z.int().nullable(),
  bankOrder: text,
  payeeName: text,
  payeeCnpj: text,
  bank: text,
  branch: text,
  account: text,
  ordinance: text,
  caseNumber: text,
  proposalNumber: text,
  parts: z.array(z.object({ label: z.string(), cents: centsSchema })).nullable(),
  adjustment: z.boolean(),
  provisional: z.boolean(),
  withdrawn: z.boolean(),
  withdrawnAt: instantSchema.nullable(),
  previousAmountCents: knownCents,
  correctedAt: instantSchema.nullable(),
});
export type FullTransfer = z.infer<typeof fullTransferSchema>;

export const transferDetailSchema = fullTransferSchema.extend({
  /** When the source was last read for this transfer's year. */
  checkedAt: instantSchema.nullable(),
  /** All of that day's orders into the same account, when there were several. */
  accountDay: z.object({ count: z.int(), totalCents: centsSchema }).nullable(),
  /** The order that took the place of this cancelled one. */
  reissuedAs: z.object({ id: idSchema, date: daySchema }).nullable(),
});
export type TransferDetail = z.infer<typeof transferDetailSchema>;

export const programChoiceSchema = programRef.extend({ fund: fundSchema });

const programTotalSchema = programChoiceSchema.extend({ cents: centsSchema, count: z.int() });
export type ProgramTotal = z.infer<typeof programTotalSchema>;

/** The years of a period for which a source has not been read. */
const gapsSchema = z.array(z.object({ sourceId: transferSourceSchema, years: z.array(z.int()) }));
export type Gaps = z.infer<typeof gapsSchema>;

export const transfersSummarySchema = z.object({
  from: daySchema,
  to: daySchema,
  /** With `gaps`, it is the part that is known, or null if that part has no transfer. */
  totalCents: knownCents,
  count: z.int(),
  gaps: gapsSchema,
  /** The same days of both years, from the same sources. Null where that cannot be had. */
  comparison: z
    .object({ through: daySchema, cents: centsSchema, previousCents: centsSchema })
    .nullable(),
  months: z.array(
    z.object({
      month: monthSchema,
      cents: knownCents,
      previousCents: knownCents,
      /** More may still come: the month is running, or was last read before it ended. */
      open: z.boolean(),
    }),
  ),
  /** Largest first. */
  programs: z.array(programTotalSchema),
});
export type TransfersSummary = z.infer<typeof transfersSummarySchema>;

/** Money of a period that no total includes. */
export const moneyApartSchema = z.object({
  schoolCents: knownCents,
  sharedTaxCents: knownCents,
  /** Taken off health orders that were paid. */
  discountCents: knownCents,
  /** Health money kept back whole. It has no date, so it is known only for whole years. */
  withheldCents: knownCents,
});
export type MoneyApart = z.infer<typeof moneyApartSchema>;

const paymentSchema = fullTransferSchema.pick({
  id: true,
  date: true,
  amountCents: true,
  instalment: true,
  subProgram: true,
  period: true,
});
export type ProgramPayment = z.infer<typeof paymentSchema>;

export const programYearSchema = programChoiceSchema.extend({
  groupId: z.int().nullable(),
  latestTransferId: idSchema,
  year: z.int(),
  /** By the day paid, as in the list. */
  paidCents: knownCents,
  comparison: transfersSummarySchema.shape.comparison,
  /** By the year they belong to, whenever they were paid. */
  instalments: z.array(
    z.object({
      number: z.int(),
      count: z.int().nullable(),
      /** The number is that of a month. */
      monthly: z.boolean(),
      /** Null while it has no payment. */
      cents: knownCents,
      payments: z.array(paymentSchema),
      previous: z.object({ cents: centsSchema, date: daySchema }).nullable(),
    }),
  ),
  /** The part of `instalments` that was paid in another year, and so is not in `paidCents`. */
  paidInOtherYearsCents: centsSchema,
  /** Paid in the year, but one-offs or another year's instalments. */
  otherPayments: z.array(paymentSchema),
});
export type ProgramYear = z.infer<typeof programYearSchema>;

/** Null unless every source of the fund was read for those days. */
const fundTotalSchema = z.object({ totalCents: centsSchema, count: z.int() }).nullable();
export type FundTotal = z.infer<typeof fundTotalSchema>;

export const transfersOverviewSchema = z.object({
  last30Days: z.object({
    from: daySchema,
    to: daySchema,
    /** Every source was read up to this day. Later days count what is known of them. */
    knownThrough: daySchema,
    /** Null unless both funds are known. */
    totalCents: knownCents,
    health: fundTotalSchema,
    education: fundTotalSchema,
  }),
  thisMonth: z.object({ month: monthSchema, health: fundTotalSchema }),
  flags: z.array(instalmentFlagSchema),
});
export type TransfersOverview = z.infer<typeof transfersOverviewSchema>;

export const transferNoticeSchema = z.object({
  /** Null when no money was released in those days. */
  text,
  count: z.int(),
  totalCents: centsSchema,
  gaps: gapsSchema,
});
export type TransferNotice = z.infer<typeof transferNoticeSchema>;

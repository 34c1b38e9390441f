import * as z from 'zod';
import { centsSchema, daySchema } from '../core';

/** An observation about a steady program, with the figures behind it. */
export const instalmentFlagSchema = z.object({
  /** The same for as long as this observation about this instalment stands. */
  key: z.string(),
  kind: z.enum(['late', 'short']),
  fund: z.enum(['health', 'education']),
  programId: z.string(),
  /** The official name. */
  program: z.string(),
  instalmentYear: z.int(),
  instalmentNumber: z.int(),
  /** How many the program pays in a year. */
  instalmentCount: z.int(),
  /** Everything paid so far for this instalment: 0 when it is late. */
  receivedCents: centsSchema,
  /** The median of `comparedWith`. */
  usualCents: centsSchema,
  /** When late, the day by which it usually has come. */
  expectedBy: daySchema.nullable(),
  /** The last payment of this instalment or, when it is late, of the one before. */
  lastPaidOn: daySchema,
  /** The transfer paid on `lastPaidOn`. */
  transferId: z.uuid(),
  /** The instalments before it, oldest first. */
  comparedWith: z.array(
    z.object({ year: z.int(), number: z.int(), date: daySchema, cents: centsSchema }),
  ),
});
export type InstalmentFlag = z.infer<typeof instalmentFlagSchema>;

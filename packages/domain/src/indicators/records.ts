import * as z from 'zod';
import { municipalityIdSchema, sourceIdSchema } from '../core';
import { INDICATOR_CODES, INDICATOR_GROUPS } from './catalogue';

/**
 * - `outside`: a closed year beyond its limit. A part-year is only `outside_so_far`.
 * - `near`: under a ceiling, but past its warning level.
 * - `doubtful`: the declared value looks like a filing error, so it is not judged.
 */
const verdictSchema = z.enum([
  'within',
  'near',
  'outside',
  'outside_so_far',
  'doubtful',
  'not_judged',
]);
export type Verdict = z.infer<typeof verdictSchema>;

export const indicatorSchema = z.object({
  /** One id for each town and code, the same in every year. */
  id: z.uuid(),
  municipalityId: municipalityIdSchema,
  group: z.enum(INDICATOR_GROUPS),
  code: z.enum(INDICATOR_CODES),
  /** In Portuguese. */
  label: z.string(),
  year: z.int(),
  /** The last month that the value covers. Before 12, the year is partial. */
  throughMonth: z.int().min(1).max(12),
  /** Like the limits, a percentage, or cents when the unit is `brl`. */
  value: z.number(),
  unit: z.enum(['pct', 'brl', 'ratio']),
  legalMin: z.number().nullable(),
  legalMax: z.number().nullable(),
  verdict: verdictSchema,
  sourceId: sourceIdSchema,
  /** No source publishes it any more. It is left out of lists, and still opens by id. */
  withdrawn: z.boolean(),
});
export type Indicator = z.infer<typeof indicatorSchema>;

export const indicatorTrendSchema = indicatorSchema.extend({
  /** The published years among the last five, oldest first, ending with this one. */
  trend: z.array(indicatorSchema),
});
export type IndicatorTrend = z.infer<typeof indicatorTrendSchema>;

/** What one source says about one indicator in one year. */
export interface IndicatorReading extends Pick<
  Indicator,
  'id' | 'municipalityId' | 'code' | 'year' | 'throughMonth' | 'value' | 'sourceId' | 'withdrawn'
> {
  /** A minimum that is set town by town, and published with the value. */
  ownMinimum: number | null;
}

export const isPartialYear = ({ throughMonth }: Pick<Indicator, 'throughMonth'>) =>
  throughMonth < 12;

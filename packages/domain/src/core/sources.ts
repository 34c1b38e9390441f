import * as z from 'zod';
import { daySchema, type Instant, instantSchema } from './days';
import { defineEndpoint, pageOf } from './endpoint';

export const SOURCE_IDS = [
  'fns',
  'fnde',
  'fundeb',
  'siconfi',
  'siope',
  'siops',
  'amendments',
  'transferegov-special',
  'congress',
  'sismob',
  'caixa-works',
] as const;
export const sourceIdSchema = z.enum(SOURCE_IDS);
export type SourceId = z.infer<typeof sourceIdSchema>;

/** The sources behind each module's figures. `congress` only decorates names, so it is in none. */
export const MODULE_SOURCES = {
  health: ['fns'],
  education: ['fnde', 'fundeb'],
  fiscal: ['siconfi'],
  indicators: ['siconfi', 'siope', 'siops'],
  amendments: ['amendments', 'transferegov-special'],
  works: ['sismob', 'caixa-works'],
} as const satisfies Record<string, readonly SourceId[]>;

const STALE_AFTER_HOURS = 48;
export const FAILING_AFTER_ATTEMPTS = 3;

export const sourceSyncSchema = z.object({
  sourceId: sourceIdSchema,
  state: z.enum(['ok', 'stale', 'failing', 'not_read']),
  lastSuccessAt: instantSchema.nullable(),
  lastAttemptAt: instantSchema.nullable(),
  /** The source's own cut-off, where it states one. */
  dataUpTo: daySchema.nullable(),
  /** Why the last attempt failed. Empty after a success. */
  message: z.string(),
  /** For a source read year by year, the years held. Any other year is unknown, not zero. */
  yearsRead: z.array(z.int()),
});
export type SourceSync = z.infer<typeof sourceSyncSchema>;

export function syncStateAt(
  now: Date,
  sync: { lastSuccessAt: Instant | null; consecutiveFailures: number },
): SourceSync['state'] {
  if (sync.consecutiveFailures >= FAILING_AFTER_ATTEMPTS) {
    return 'failing';
  }
  if (sync.lastSuccessAt === null) {
    return 'not_read';
  }
  const hours = (now.getTime() - Date.parse(sync.lastSuccessAt)) / 3_600_000;
  return hours > STALE_AFTER_HOURS ? 'stale' : 'ok';
}

export const listSources = defineEndpoint({
  method: 'GET',
  path: '/sources',
  summary: 'When each official source was last read for the municipality',
  reply: pageOf(sourceSyncSchema),
});

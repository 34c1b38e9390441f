import { formatBrl } from '@monitor-fiscal/domain';
import type { SliceReport } from '../ingestion/connector';

/** Transfers are told as members see them, so that the two can be compared. */
export function describeReading({ recordCount, counted, unknown }: SliceReport): string {
  if (recordCount === undefined) {
    return 'unchanged';
  }
  if (unknown) {
    return 'unknown';
  }
  if (!counted) {
    return `${recordCount} records`;
  }
  const others = recordCount - counted.count;
  const rest = others > 0 ? `; ${others} more outside the town's totals` : '';
  return `${counted.count} transfers, ${formatBrl(counted.cents)}${rest}`;
}

export const warningLines = ({ warnings = [] }: SliceReport): string =>
  warnings.map(warning => `\n  warning: ${warning}`).join('');

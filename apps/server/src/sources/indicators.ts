import { type Day, lastDayOf, makeMonth, type SourceId } from '@monitor-fiscal/domain';
import type { IndicatorReading } from '@monitor-fiscal/domain/indicators';
import { SourceFailure } from './failure';
import type { ReadContext, Town, TownSource } from './source';

/** One indicator as a source declares it, for the town and year being read. */
export type DeclaredIndicator = Pick<
  IndicatorReading,
  'code' | 'throughMonth' | 'value' | 'ownMinimum'
>;

export const endOfMonth = (year: number, month: number): Day => lastDayOf(makeMonth(year, month));

/** Resolves to nothing when that bimester is not published. */
type BimesterReader = (
  town: Town,
  bimester: number,
  context: ReadContext,
) => Promise<Omit<DeclaredIndicator, 'throughMonth'>[]>;

/** A source that publishes year-to-date figures every two months. The newest bimester stands. */
export function bimonthlySource(id: SourceId, read: BimesterReader): TownSource<DeclaredIndicator> {
  return {
    id,
    yearly: true,
    async read({ town, last }, context) {
      const held = typeof last?.memo === 'number' ? last.memo : 0;
      const candidates = [6, 5, 4, 3, 2, 1].filter(
        bimester => bimester >= held && endOfMonth(context.year, bimester * 2) < context.today,
      );
      for (const bimester of candidates) {
        const throughMonth = bimester * 2;
        const found = await read(town, bimester, context);
        if (found.length > 0) {
          return {
            records: found.map(each => ({ ...each, throughMonth })),
            dataUpTo: endOfMonth(context.year, throughMonth),
            memo: bimester,
          };
        }
      }
      if (held > 0) {
        throw new SourceFailure('inconsistent', `Bimester ${held} is suddenly empty`);
      }
      return { records: [] };
    },
  };
}

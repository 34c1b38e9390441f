import { Refusal, yearOf } from '@monitor-fiscal/domain';
import {
  getIndicator,
  type IndicatorReading,
  latestIndicators,
  listIndicators,
  trendOf,
} from '@monitor-fiscal/domain/indicators';
import type { StandInPart } from './server';

const EDUCATION = {
  id: '1d1c0000-0000-4000-8000-000000000001',
  code: 'education_minimum',
} as const;
const PERSONNEL = { id: '1d1c0000-0000-4000-8000-000000000002', code: 'personnel' } as const;

export const indicatorsPart: StandInPart = ({ serve, me, today }) => {
  const year = yearOf(today) - 1;
  const readings = [
    { ...EDUCATION, year, throughMonth: 10, value: 23.4 },
    { ...EDUCATION, year: year - 1, throughMonth: 12, value: 24.99 },
    { ...EDUCATION, year: year - 3, throughMonth: 12, value: 26.8 },
    { ...PERSONNEL, year, throughMonth: 8, value: 50.1 },
  ].map((reading): IndicatorReading => ({
    ...reading,
    municipalityId: me.municipality.id,
    sourceId: 'siconfi',
    ownMinimum: null,
    withdrawn: false,
  }));

  serve(listIndicators, () => ({ items: latestIndicators(readings), nextCursor: null }));
  serve(getIndicator, ({ params }) => {
    const indicator = trendOf(readings.filter(reading => reading.id === params.id));
    if (!indicator) {
      throw new Refusal('not_found', 'No such indicator');
    }
    return indicator;
  });
};

import { expect, test } from 'vitest';
import { judgeReading, latestIndicators } from './series';

const reading = (code, value, extra = {}) => ({
  code,
  value,
  year: 2025,
  throughMonth: 12,
  sourceId: 'siconfi',
  ownMinimum: null,
  withdrawn: false,
  ...extra,
});

test.each([
  ['education_minimum', 25, {}, 'within'],
  ['education_minimum', 24.99, {}, 'outside'],
  ['education_minimum', 24.99, { throughMonth: 10 }, 'outside_so_far'],
  ['fundeb_pay', 65, { year: 2020 }, 'within'],
  ['fundeb_pay', 65, { year: 2021 }, 'outside'],
  ['fundeb_pay', 104, {}, 'within'],
  ['fundeb_unspent', 7, { year: 2020 }, 'outside'],
  ['fundeb_unspent', 30, { throughMonth: 4 }, 'not_judged'],
  ['health_minimum', 0, {}, 'doubtful'],
  ['health_minimum', 101, {}, 'doubtful'],
  ['personnel', 48.6, {}, 'within'],
  ['personnel', 54, {}, 'near'],
  ['personnel', 54.01, {}, 'outside'],
  ['net_debt', -18.09, {}, 'within'],
  ['per_pupil', 489493, {}, 'not_judged'],
])('%s at %d %o is %s', (code, value, extra, verdict) => {
  expect(judgeReading(reading(code, value, extra)).verdict).toBe(verdict);
});

test.each([
  ["the sector's own system, for the same period", {}, 21],
  ['the later period', { throughMonth: 10 }, 20],
  ['a believable value', { value: 2100 }, 20],
  ['one that still stands', { withdrawn: true }, 20],
])('between two sources, %s wins', (_, extra, value) => {
  const both = [
    reading('health_minimum', 20),
    reading('health_minimum', 21, { sourceId: 'siops', ...extra }),
  ];
  expect(latestIndicators(both)).toMatchObject([{ value }]);
  expect(latestIndicators(both.reverse())).toMatchObject([{ value }]);
});

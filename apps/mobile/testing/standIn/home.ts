import { monthOf, shiftDay, yearOf } from '@monitor-fiscal/domain';
import { getHome } from '@monitor-fiscal/domain/home';
import type { StandInPart } from './server';
import { fixtureSources } from './sources';

export const fixtureHome = today => ({
  transfers: {
    last30Days: {
      from: shiftDay(today, -29),
      to: today,
      knownThrough: shiftDay(today, -1),
      totalCents: 1_234_567_89,
      health: { totalCents: 1_000_000_00, count: 5 },
      education: { totalCents: 234_567_89, count: 2 },
    },
    thisMonth: { month: monthOf(today), health: { totalCents: 400_000_00, count: 2 } },
    flags: [],
  },
  fiscal: {
    latest: {
      year: yearOf(today) - 1,
      throughMonth: 10,
      missingMonths: [],
      revenueCents: 90_000_000_00,
      expenseCents: 92_500_000_00,
      resultCents: -2_500_000_00,
    },
  },
  amendments: {
    fromYear: yearOf(today) - 5,
    toYear: yearOf(today),
    count: 1,
    committedCents: 200_000_00,
    paidCents: 50_000_00,
    executionPct: 25,
    partial: false,
  },
  works: { delayed: 2, paralyzed: 0, open: 6, partial: false },
  unreadAlerts: 0,
  sources: fixtureSources(today),
});

export const homePart: StandInPart = ({ serve, today }) => {
  const home = fixtureHome(today);
  serve(getHome, () => home);
};

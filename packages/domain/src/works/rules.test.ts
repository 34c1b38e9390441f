import { expect, test } from 'vitest';
import { isReportOverdue, plannedPctOn, workStatusOn } from '.';

const TODAY = '2027-01-06';
const LATE = { reportedStatus: 'in_progress', pctComplete: 80, plannedEnd: '2027-01-05' };

test.each([
  [{}, 'delayed'],
  [{ reportedStatus: 'not_started', pctComplete: 0 }, 'delayed'],
  [{ plannedEnd: TODAY }, 'in_progress'],
  [{ plannedEnd: null }, 'in_progress'],
  [{ pctComplete: 100 }, 'in_progress'],
  [{ pctComplete: null }, 'in_progress'],
  [{ reportedStatus: 'paralyzed' }, 'paralyzed'],
  [{ reportedStatus: 'cancelled' }, 'cancelled'],
  [{ reportedStatus: 'completed' }, 'completed'],
  [{ withdrawn: true }, 'cancelled'],
])('a work at 80%% that was due yesterday, with %j, is %s', (changes, status) => {
  expect(workStatusOn(TODAY, { ...LATE, ...changes })).toBe(status);
});

test('planned progress runs straight from start to end, and needs both', () => {
  const term = { plannedStart: '2027-01-01', plannedEnd: '2027-01-21' };
  const days = ['2026-12-01', TODAY, '2027-03-01'];
  expect(days.map(day => plannedPctOn(day, term))).toEqual([0, 25, 100]);
  expect(plannedPctOn(TODAY, { ...term, plannedStart: null })).toBeNull();
  expect(plannedPctOn(TODAY, { ...term, plannedEnd: term.plannedStart })).toBeNull();
});

test.each([
  [{}, true],
  [{ sourceUpdatedOn: '2026-11-07' }, false],
  [{ status: 'completed' }, false],
  [{ system: 'bank_works' }, false],
])('a health work silent for 61 days, with %j, owes a report: %s', (changes, expected) => {
  const silent = { system: 'health_works', status: 'not_started', sourceUpdatedOn: '2026-11-06' };
  expect(isReportOverdue(TODAY, { ...silent, ...changes })).toBe(expected);
});

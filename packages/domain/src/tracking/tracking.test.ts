import { expect, test } from 'vitest';
import { describeRule, formatThreshold, newRuleSchema, newsSince, parseTypedPercentage } from '.';

test.each([
  ['50', 50],
  [' 37,5 % ', 37.5],
  ['37.25%', 37.25],
  ['120', 120],
  ['1.000', null],
  ['1e2', null],
  ['', null],
])('reads the percentage %j', (text, pct) => {
  expect(parseTypedPercentage(text)).toBe(pct);
});

test('writes a threshold as it would be typed', () => {
  expect([0, 100, 37.5, 10.05].map(formatThreshold)).toEqual(['0', '100', '37,5', '10,05']);
});

test('a threshold is kept only by the condition that uses it', () => {
  const rule = { scope: 'module', entityType: 'work', threshold: 0 };
  const thresholdOf = condition => newRuleSchema.parse({ ...rule, condition }).threshold;
  expect([thresholdOf('pct_below'), thresholdOf('overdue')]).toEqual([0, null]);
});

test('a rule reads back as a sentence', () => {
  const rule = { entityType: 'work', condition: 'pct_below', threshold: 37.5 };
  expect(describeRule(rule, null).pt).toBe(
    'Avisar quando qualquer obra tiver execução abaixo de 37,5%',
  );
  expect(describeRule(rule, 'UBS').en).toBe('Tell me when “UBS” has execution below 37,5%');
});

test('after more than a week unread, only the last week is news', () => {
  expect(newsSince('2027-01-20', '2027-01-13')).toBe('2026-01-19');
  expect(newsSince('2027-01-20', '2027-01-12')).toBe('2027-01-13');
});

import { expect, test } from 'vitest';
import { affiliationAmong, executionPct, firstWholeYear } from '.';

test.each([
  [200_000_00, 50_000_00, 25],
  [39800000, 20506616, 51.5],
  [2000, 1, 0.1],
  [100, 130, 130],
  [100_000, -1, 0],
  [0, 500, null],
  [-5, 0, null],
])('%i committed and %i paid is %s', (committedCents, paidCents, expected) => {
  expect(executionPct({ committedCents, paidCents })).toBe(expected);
});

test('totals are whole only back to the first missing file', () => {
  expect(firstWholeYear([2027, 2026, 2024], '2027-03-01')).toBe(2026);
  expect(firstWholeYear([2026, 2025], '2027-03-01')).toBe(2028);
});

test("namesakes are told apart by the town's state, or not at all", () => {
  const namesakes = [
    { party: 'A', state: 'BA', legislature: 57 },
    { party: 'B', state: 'SP', legislature: 57 },
  ];
  expect(affiliationAmong(namesakes, 'SP')).toEqual({ party: 'B', state: 'SP' });
  expect(affiliationAmong(namesakes, 'MG')).toBeNull();
  expect(affiliationAmong([], 'MG')).toBeNull();
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FISCAL_CATEGORIES } from './categories';
import { summarizeFiscalYear } from './result';

const entry = fc.record({
  month: fc.integer({ min: 1, max: 12 }),
  monthsCovered: fc.constant(1),
  kind: fc.constantFrom('revenue', 'expense'),
  category: fc.constantFrom(...FISCAL_CATEGORIES),
  amount: fc.integer(),
});

test('the table adds up to the result, over exactly the months that have both sides', () => {
  const property = fc.property(fc.array(entry, { maxLength: 30, size: 'max' }), entries => {
    const { totals, categories } = summarizeFiscalYear(entries);
    const counted = entries.filter(a =>
      entries.some(b => a.month === b.month && a.kind !== b.kind),
    );
    const net = (rows, field) =>
      rows.reduce((sum, row) => sum + (row.kind === 'revenue' ? row[field] : -row[field]), 0);
    expect(totals?.resultCents).toBe(counted.length ? net(counted, 'amount') : undefined);
    expect(net(categories, 'amountCents')).toBe(net(counted, 'amount'));
    expect(totals ? totals.throughMonth - totals.missingMonths.length : 0).toBe(
      new Set(counted.map(each => each.month)).size,
    );
  });
  fc.assert(property, { seed: 1 });
});

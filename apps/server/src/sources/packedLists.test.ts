import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PackedLists } from './packedLists';

const TOWNS = Array.from({ length: 250 }, (_, index) => String(1_000_000 + index));

test('each town gets its own items back, whole and in order, however the towns are read', () => {
  const entry = fc.tuple(fc.constantFrom(...TOWNS), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(
      fc.array(entry, { maxLength: 1000, size: 'max' }),
      fc.shuffledSubarray(TOWNS, { minLength: 20, maxLength: 20 }),
      (entries, asked) => {
        const lists = new PackedLists(TOWNS);
        entries.forEach(([town, text]) => lists.add(town, text));

        expect(asked.map(town => lists.listOf(town))).toEqual(
          asked.map(town => entries.filter(([owner]) => owner === town).map(([, text]) => text)),
        );
      },
    ),
    { seed: 5570, numRuns: 20 },
  );
});

test('a list that was already read shows what is added later', () => {
  const lists = new PackedLists(TOWNS);
  expect(lists.listOf(TOWNS[0])).toEqual([]);

  lists.add(TOWNS[0], 'late');

  expect(lists.listOf(TOWNS[0])).toEqual(['late']);
});

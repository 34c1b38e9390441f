import fc from 'fast-check';
import { v5 } from 'uuid';
import { expect, test } from 'vitest';
import { stableId } from './stableId';

test.each([
  [
    '5b4bcd39-596d-50b5-8889-4c034334b500',
    'fns',
    '5208707',
    '37623352000103',
    '2025',
    'OB',
    '000434',
  ],
  ['cab76808-75a7-5789-b2df-63de7a69bb22', 'indicator', '3143401', 'health_minimum'],
  ['47683f4b-1313-567a-b5b1-19d42fe0b8bc', 'sismob', '3143401', 184232],
  ['c44c5331-baf3-5cb0-b8f7-2fdd29de99a0', 'fns', 'Única em 2024'],
])('the id %s, which databases already hold, never changes', (id, ...key) => {
  expect(stableId(...key)).toBe(id);
});

test('any key gives its version 5 UUID', () => {
  const part = fc.oneof(fc.integer(), fc.string({ unit: 'binary' }), fc.constant('\ud800'));
  fc.assert(
    fc.property(fc.array(part), key => {
      expect(stableId(...key)).toBe(
        v5(JSON.stringify(key), '0b6f4f0e-6c1d-4b53-9d57-5a1f3f0c7e21'),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

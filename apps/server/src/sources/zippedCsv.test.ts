import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import * as z from 'zod';
import { zipStream } from '../demo/projects/wire';
import { SourceFailure } from './failure';
import { readZippedCsv } from './zippedCsv';

const folder = mkdtempSync(join(tmpdir(), 'zipped-csv-'));
afterAll(() => rmSync(folder, { recursive: true }));

const zipOf = (content, member = 't.csv') => buffer(zipStream(member, Buffer.from(content)));
const TABLE = {
  member: 't.csv',
  encoding: 'utf8',
  row: z.object({ a: z.string(), b: z.string() }),
};

async function rowsIn(zip, table = {}) {
  const path = join(folder, 'file.zip');
  writeFileSync(path, await zip);
  const rows = [];
  await readZippedCsv(path, { ...TABLE, ...table }, row => rows.push(row));
  return rows;
}

/** The central directory's record of the member, where its checksum and size are declared. */
const directoryOf = zip => zip.subarray(zip.lastIndexOf('PK\x01\x02', undefined, 'latin1'));

test('columns are found by name, whatever their order, padding and company', async () => {
  const csv = '\ufeffb ;extra; a\r\n"x;\n""y""";0;ação\r\n\r\ntubo 2";0;z\r\n';
  expect(await rowsIn(zipOf(csv))).toEqual([
    { a: 'ação', b: 'x;\n"y"' },
    { a: 'z', b: 'tubo 2"' },
  ]);
});

test('Windows-1252 keeps its dashes and quotation marks', async () => {
  const csv = Buffer.from('a;b\n\x93Sa\xfade\x94;\x96\n', 'latin1');
  expect(await rowsIn(zipOf(csv), { encoding: 'windows-1252' })).toEqual([
    { a: '“Saúde”', b: '–' },
  ]);
});

test("a filtered-out row is never checked, so another town's fault is not ours", async () => {
  const table = {
    row: z.object({ a: z.string(), b: z.enum(['ok']) }),
    where: { a: a => a === '1' },
  };
  expect(await rowsIn(zipOf('a;b\n1;ok\n2;bad\n'), table)).toEqual([{ a: '1', b: 'ok' }]);
  await expect(rowsIn(zipOf('a;b\n1;bad\n'), table)).rejects.toThrow('t.csv changed at field b');
});

test.each([
  ['a renamed column', () => zipOf('a;c\n1;2\n'), 'no longer has the column "b"'],
  ['a repeated column', () => zipOf('a;b;b\n1;2;3\n'), 'repeats the column "b"'],
  [
    'a short row',
    () => zipOf('a;b\n1;2\nMaria da Silva\n'),
    /^t.csv is not valid CSV at line 3 \(\w+\)$/,
  ],
  ['an empty file', () => zipOf(''), 'is empty'],
  ['another member', () => zipOf('a;b\n', 'other.csv'), 'no longer holds t.csv'],
  ['a web page', () => '<html>Access denied</html>', 'could not be unzipped'],
  ['an endless cell', () => zipOf(`a;b\n1;"${'x'.repeat(3e6)}`), 'a record of over 1 MiB'],
  ['endless separators', () => zipOf(`a;b\n${';'.repeat(3e6)}`), 'a record of over 1 MiB'],
])('%s is a failure that names the cause', async (_, zip, message) => {
  await expect(rowsIn(zip())).rejects.toThrow(message);
});

test.each([
  ['a wrong checksum', 16, 1, 'does not match its checksum'],
  ['a size past the limit', 24, 0xf0000000, 'unzips to over 3072 MiB'],
  ['more content than declared', 24, 2, 'could not be unzipped'],
])('%s is refused', async (_, offset, value, message) => {
  const zip = await zipOf('a;b\n1;2\n');
  directoryOf(zip).writeUInt32LE(value, offset);
  await expect(rowsIn(zip)).rejects.toThrow(message);
});

test('a damaged ZIP gives the true rows or a failure, never other rows', async () => {
  const original = await zipOf('a;b\n100;200\n300;400\n');
  const expected = await rowsIn(original);
  const damage = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
  await fc.assert(
    fc.asyncProperty(damage, async ([position, byte]) => {
      const zip = Buffer.from(original).fill(byte, position, position + 1);
      const result = await rowsIn(zip).catch(error => error);
      if (!(result instanceof SourceFailure)) {
        expect(result).toEqual(expected);
      }
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('other work gets its turns while a long file is read', async () => {
  const path = join(folder, 'long.zip');
  writeFileSync(path, await zipOf(`a;b\n${`${'x'.repeat(98)};y\n`.repeat(20_000)}`));
  let [rowsThisTurn, mostInOneTurn] = [0, 0];
  await readZippedCsv(path, TABLE, () => {
    if (rowsThisTurn === 0) {
      setImmediate(() => (rowsThisTurn = 0));
    }
    mostInOneTurn = Math.max(mostInOneTurn, ++rowsThisTurn);
  });
  expect(mostInOneTurn).toBeLessThan(4000);
});

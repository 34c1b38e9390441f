import { createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { makeDay } from '@monitor-fiscal/domain';
import { amendmentsCsv, amendmentsMember, documentRow } from '../src/demo/projects/amendmentFile';
import { zipStream } from '../src/demo/projects/wire';

/** The 2024 file had this many rows, and unzipped to 329 MB. */
export const REAL_ROW_COUNT = 362_000;

const ROWS_PER_CHUNK = 1000;
const [AUTHOR_COUNT, OBJECT_COUNT] = [900, 400];
export const TOWN_COUNT = 5570;

export const fictionalTownIds = count =>
  Array.from({ length: count }, (_, index) => String(1_000_000 + index));

function rowAt(index, year, townIds) {
  // As in the real file, about half of the rows name no town.
  const slot = index % (TOWN_COUNT * 2);
  const round = Math.floor(index / (TOWN_COUNT * 2));
  const otherTown = slot < TOWN_COUNT ? String(9_000_000 + slot) : 'Sem informação';
  return documentRow({
    townId: townIds[slot] ?? otherTown,
    code: `${year}9901${String(Math.floor(round / 3) % 20).padStart(4, '0')}`,
    type: 'individual',
    author: `DEPUTADA FICTÍCIA ${slot % AUTHOR_COUNT}`,
    object: `Incremento temporário ao custeio dos serviços de atenção primária ${slot % OBJECT_COUNT}`,
    phase: round % 3 === 0 ? 'Empenho' : 'Pagamento',
    number: index % 1_000_000,
    date: makeDay(year, 1 + (index % 12), 1 + (Math.floor(index / 12) % 28)),
    cents: 1_000_000 + ((index * 7919) % 9_000_000),
  });
}

/** Writes a year's national ZIP in constant memory. Each of `townIds` gets a town's share of it. */
export async function writeNationalAmendments(path, { year, townIds, rowCount = REAL_ROW_COUNT }) {
  function* chunks() {
    for (let start = 0; start < rowCount; start += ROWS_PER_CHUNK) {
      const length = Math.min(ROWS_PER_CHUNK, rowCount - start);
      const rows = Array.from({ length }, (_, offset) => rowAt(start + offset, year, townIds));
      yield amendmentsCsv(rows, { header: start === 0 });
    }
  }
  const content = Readable.from(chunks(), { objectMode: false });
  await pipeline(zipStream(amendmentsMember(year), content), createWriteStream(path));
}

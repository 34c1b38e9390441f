import { randomUUID } from 'node:crypto';
import { inflateSync } from 'node:zlib';
import { foldText, parseBrazilianAmount, yearOf } from '@monitor-fiscal/domain';
import { parse } from 'csv-parse/sync';

/** Stores transfers as ingestion would. A row needs only its `date` and `amountCents`. */
export async function addTransfers(app, town, rows) {
  const full = rows.map(({ programId = '62079', program = 'SAMU 192', ...row }) => {
    const sourceId = programId.includes(':') ? programId.split(':')[0] : 'fns';
    return {
      id: randomUUID(),
      municipalityId: town.id,
      sourceId,
      fund: sourceId === 'fns' ? 'health' : 'education',
      scope: 'federal',
      year: yearOf(row.date),
      sourceRef: randomUUID(),
      programId,
      program,
      searchText: foldText(program).replaceAll('\0', ''),
      ...row,
    };
  });
  await app.db.insertInto('transfers').values(full).execute();
  return full;
}

export async function markYearsRead(app, town, sourceIds, years, readAt = app.services.clock()) {
  const slices = sourceIds.flatMap(sourceId =>
    years.map(year => ({ municipalityId: town.id, sourceId, year, readAt, recordCount: 1 })),
  );
  await app.db.insertInto('sourceSlices').values(slices).execute();
}

export const queryOf = (filter): string =>
  new URLSearchParams(
    Object.entries(filter).flatMap(([name, given]) =>
      [given ?? []].flat().map(value => [name, String(value)]),
    ),
  ).toString();

/** Follows the cursors to the end. The totals are the first page's. */
export async function readWholeList(member, filter, limit = 200) {
  const { body: first } = await member.get(`/transfers?${queryOf({ ...filter, limit })}`);
  const items = [...first.items];
  for (let cursor = first.nextCursor; cursor;) {
    const { body } = await member.get(`/transfers?${queryOf({ ...filter, limit, cursor })}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return { ...first, items };
}

export const spreadsheetRows = (file): Record<string, string>[] =>
  parse(file, { bom: true, delimiter: ';', columns: true });

export const spreadsheetCents = file =>
  spreadsheetRows(file).map(row => parseBrazilianAmount(row['Valor líquido (R$)']));

/** Each run of text that a PDF of ours draws, in order. */
export function pdfTexts(file) {
  const streams = [...file.toString('latin1').matchAll(/stream\n(.*?)\nendstream/gs)];
  const drawn = streams.map(([, bytes]) => inflateSync(Buffer.from(bytes, 'latin1'))).join('\n');
  return [...drawn.matchAll(/\[(<.*)\] TJ/g)].map(([, run]) =>
    [...run.matchAll(/<(\w*)>/g)]
      .map(([, hex]) => Buffer.from(hex, 'hex').toString('latin1'))
      .join(''),
  );
}

/** The days whose stored total is not the sum of their transfers. */
export async function daysOutOfStep({ execute }) {
  const { rows } = await execute(`
    select municipality_id, fund, scope, date from (
      select municipality_id, fund, scope, date, year, amount_cents, transfer_count from transfer_days
      union all
      select municipality_id, fund, scope, date, year, -amount_cents, -1 from transfers
      where not withdrawn
    ) both_sides
    group by municipality_id, fund, scope, date, year
    having sum(amount_cents) <> 0 or sum(transfer_count) <> 0`);
  return rows;
}

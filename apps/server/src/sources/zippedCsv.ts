import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';
import { CsvError, parse } from 'csv-parse';
import { type Entry, openPromise, type ZipFile } from 'yauzl';
import type * as z from 'zod';
import { expectShape, SourceFailure } from './failure';

const MIB = 1024 * 1024;
/** The largest real table unzips to under 1 GiB, and a real record takes a few KiB. */
const MAX_UNZIPPED_MIB = 3072;
const MAX_RECORD_MIB = 1;
const MAX_MEMBERS = 100;

type Encoding = 'utf8' | 'windows-1252';

/** A `;`-separated file inside a ZIP. */
export interface CsvTable<Row extends z.ZodObject> {
  member: string;
  encoding: Encoding;
  /** Keyed by column name. Their order in the file, and any other column, do not matter. */
  row: Row;
  /** Tests on raw cells. A row that fails one is passed over without being checked or built. */
  where?: { [Column in keyof Row['shape']]?: (cell: string) => boolean };
}

export const csvParser = (encoding: Encoding) =>
  parse({
    delimiter: ';',
    encoding: encoding === 'utf8' ? 'utf8' : 'latin1',
    bom: encoding === 'utf8',
    relax_quotes: true,
    skip_empty_lines: true,
  });

const windows1252 = new TextDecoder('windows-1252');

/** The parser reads Latin-1, which differs from Windows-1252 only in this range. */
const fromLatin1 = (cell: string) =>
  // Without `stream`, Node 20 takes a short cut that decodes Latin-1 again.
  /[\x80-\x9f]/.test(cell)
    ? windows1252.decode(Buffer.from(cell, 'latin1'), { stream: true })
    : cell;

async function findMember(zip: ZipFile, member: string): Promise<Entry> {
  if (zip.entryCount > MAX_MEMBERS) {
    throw new SourceFailure('changed', `The ZIP of ${member} holds over ${MAX_MEMBERS} files`);
  }
  for await (const entry of zip.eachEntry()) {
    if (entry.fileName.toLowerCase() !== member.toLowerCase()) {
      continue;
    }
    // yauzl stops a member that outgrows its declared size, so this bounds the real one too.
    if (entry.uncompressedSize > MAX_UNZIPPED_MIB * MIB) {
      throw new SourceFailure('changed', `${member} unzips to over ${MAX_UNZIPPED_MIB} MiB`);
    }
    return entry;
  }
  throw new SourceFailure('changed', `The ZIP no longer holds ${member}`);
}

function rowReader<Row extends z.ZodObject>(
  table: CsvTable<Row>,
  header: string[],
  onRow: (row: z.output<Row>) => void,
) {
  const names = header.map(name => name.trim());
  const columns = Object.keys(table.row.shape).map(name => {
    const index = names.indexOf(name);
    if (index < 0 || index !== names.lastIndexOf(name)) {
      const fault = index < 0 ? 'no longer has' : 'repeats';
      throw new SourceFailure('changed', `${table.member} ${fault} the column "${name}"`);
    }
    return { name, index, test: table.where?.[name] };
  });
  const tested = columns.filter(column => column.test);
  return (cells: string[]) => {
    if (tested.every(({ index, test }) => test?.(cells[index] ?? ''))) {
      const row: Record<string, string> = {};
      for (const { name, index } of columns) {
        const cell = cells[index] ?? '';
        row[name] = table.encoding === 'utf8' ? cell : fromLatin1(cell);
      }
      onRow(expectShape(table.row, row, table.member));
    }
  };
}

async function streamRows<Row extends z.ZodObject>(
  zip: ZipFile,
  table: CsvTable<Row>,
  onRow: (row: z.output<Row>) => void,
): Promise<number> {
  const entry = await findMember(zip, table.member);
  let readRow: ((cells: string[]) => void) | undefined;
  let rowCount = 0;
  // The parser's own limit counts only the text of cells, so a run of separators would pass it.
  let bytesSinceRecord = 0;

  async function* checked(chunks: AsyncIterable<Buffer>) {
    let checksum = 0;
    for await (const chunk of chunks) {
      if (bytesSinceRecord > MAX_RECORD_MIB * MIB) {
        const message = `${table.member} has a record of over ${MAX_RECORD_MIB} MiB`;
        throw new SourceFailure('changed', message);
      }
      bytesSinceRecord += chunk.length;
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) {
      throw new SourceFailure('inconsistent', `${table.member} does not match its checksum`);
    }
  }

  await pipeline(
    await zip.openReadStreamPromise(entry),
    checked,
    csvParser(table.encoding),
    new Writable({
      objectMode: true,
      write(cells: string[], _, done) {
        bytesSinceRecord = 0;
        try {
          rowCount += readRow ? 1 : 0;
          readRow?.(cells);
          readRow ??= rowReader(table, cells, onRow);
        } catch (error) {
          return done(error as Error);
        }
        done();
      },
    }),
  );
  if (!readRow) {
    throw new SourceFailure('changed', `${table.member} is empty, without even a header`);
  }
  return rowCount;
}

/**
 * Streams a table in constant memory, a small piece for each turn of the event loop, and resolves
 * to its number of rows. Trust what `onRow` gathered only once it has resolved.
 */
export async function readZippedCsv<Row extends z.ZodObject>(
  path: string,
  table: CsvTable<Row>,
  onRow: (row: z.output<Row>) => void,
): Promise<number> {
  let zip: ZipFile | undefined;
  try {
    zip = await openPromise(path, { autoClose: false });
    return await streamRows(zip, table, onRow);
  } catch (error) {
    if (error instanceof SourceFailure) {
      throw error;
    }
    // The parser's own message may quote a row, and rows name private persons.
    const cause =
      error instanceof CsvError
        ? `is not valid CSV at line ${String(error.lines)} (${error.code})`
        : `could not be unzipped (${error instanceof Error ? error.message : String(error)})`;
    throw new SourceFailure('changed', `${table.member} ${cause}`);
  } finally {
    zip?.close();
  }
}

import { formatBrl, monthOfAbbreviation, parseDay, sumCents } from '@monitor-fiscal/domain';
import * as z from 'zod';
import { expectShape, SourceFailure } from '../failure';
import { amountField, parsedText } from '../fields';
import { nameField, optionalTextField, orderNumberField } from '../payments';

/** `26/FEV/2026` */
const parsePaymentDay = (text: string) =>
  parseDay(text.replace(/[A-Z]{3}/i, name => String(monthOfAbbreviation(name))));

const rowSchema = z.object({
  'Data Pgto': parsedText(parsePaymentDay, 'a day like 26/FEV/2026'),
  OB: orderNumberField,
  Valor: amountField,
  Parcela: optionalTextField,
  Programa: optionalTextField,
  Banco: optionalTextField,
  Agência: optionalTextField,
  'C/C': optionalTextField,
});
export type BlockRow = z.output<typeof rowSchema>;

const frameSchema = z.object({ title: nameField, 'Total:': amountField });

/** One program's table on a payee's page. */
export interface Block {
  title: string;
  rows: BlockRow[];
}

function parseBlock([heading, columns = [], ...lines]: string[][]): Block {
  const what = "The FNDE's table of payments";
  const [label, printedTotal] = lines.at(-1) ?? [];
  const frame = { title: heading?.[0], 'Total:': label === 'Total:' ? printedTotal : undefined };
  const { title, 'Total:': total } = expectShape(frameSchema, frame, what);
  // Columns go by name: only some tables have `Parcela`, and it sits in the middle.
  const rows = lines.slice(0, -1).map(cells => {
    if (cells.length !== columns.length) {
      throw new SourceFailure('changed', `${what} has a row that does not fit its columns`);
    }
    const named = Object.fromEntries(columns.map((name, index) => [name, cells[index]]));
    return expectShape(rowSchema, named, what);
  });
  const sum = sumCents(rows, row => row.Valor);
  if (sum !== total) {
    const figures = `${formatBrl(sum)}, but its own total is ${formatBrl(total)}`;
    throw new SourceFailure('inconsistent', `The FNDE's table "${title}" adds up to ${figures}`);
  }
  return { title, rows };
}

export const parseBlocks = (tables: string[][][]): Block[] =>
  tables.filter(([, columns]) => columns?.includes('Data Pgto')).map(parseBlock);

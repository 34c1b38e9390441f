import * as z from 'zod';
import { PackedLists } from '../packedLists';
import { readZippedCsv } from '../zippedCsv';
import { type CellReaders, cellReaders } from './cells';
import { type Movement, sharesOf } from './shares';

const TOWN = 'Código IBGE do município de aplicação do recurso';
const MODALITY = 'Código Modalidade Aplicação Despesa';
const SPECIAL_TRANSFER_ACTION = '0EC2';

// Each amount means something only in its own phase, so a cell is parsed only where it is used.
const rowSchema = z.object({
  [TOWN]: z.string(),
  [MODALITY]: z.string(),
  'Código da Emenda': z.string(),
  'Ano da Emenda': z.string(),
  'Nome do Autor da Emenda': z.string(),
  'Tipo de Emenda': z.string(),
  'Fase da despesa': z.string(),
  'Valor Empenhado': z.string(),
  'Valor Pago': z.string(),
  'Data Documento': z.string(),
  'Código Documento': z.string(),
  'Código Ação': z.string(),
  Ação: z.string(),
  'Linguagem Cidadã': z.string(),
});
type Row = z.infer<typeof rowSchema>;

function movementIn(row: Row, read: CellReaders): Movement | undefined {
  const type = read.type(row);
  const phase = read.phase(row);
  // Special transfers come from their own source, and would otherwise count twice.
  const isSpecial = type === 'special' || row['Código Ação'] === SPECIAL_TRANSFER_ACTION;
  if (isSpecial || phase === 'liquidacao') {
    return undefined;
  }
  const amendment: Movement[0] = [
    row['Código da Emenda'],
    type,
    read.year(row),
    read.author(row),
    read.plainWords(row) || read.action(row),
  ];
  return phase === 'empenho'
    ? [amendment, read.committed(row)]
    : [amendment, read.paid(row), [read.document(row), read.date(row)]];
}

/** One pass over a year's ZIP, for all these towns. Each town's records are built when asked for. */
export async function readDocuments(path: string, year: number, townIds: string[]) {
  const member = `${year}_EmendasParlamentares_PorDocumento.csv`;
  const read = cellReaders(member);
  const movements = new PackedLists<Movement>(townIds);
  const uncodedRows = new Map<string, number>();
  const uncodedRowsOf = (townId: string) => uncodedRows.get(townId) ?? 0;

  function keep(row: Row) {
    if (!/^\d{12}$/.test(row['Código da Emenda'])) {
      uncodedRows.set(row[TOWN], uncodedRowsOf(row[TOWN]) + 1);
      return;
    }
    const movement = movementIn(row, read);
    if (movement) {
      movements.add(row[TOWN], movement);
    }
  }

  const where = {
    [TOWN]: movements.has,
    // Paid to the municipality or one of its funds, and not merely spent inside its borders.
    [MODALITY]: (code: string) => code === '40' || code === '41',
  };
  const table = { member, encoding: 'windows-1252', row: rowSchema, where } as const;
  return {
    rowCount: await readZippedCsv(path, table, keep),
    recordsOf: (townId: string) => sharesOf(townId, movements.listOf(townId)),
    /** Rows left out because they name no amendment. */
    uncodedRowsOf,
  };
}

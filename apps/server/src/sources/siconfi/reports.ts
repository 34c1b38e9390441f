import * as z from 'zod';
import { SourceFailure } from '../failure';
import { readRows, type Scope, scopedRow } from './api';
import type { Delivery } from './deliveries';

const cellSchema = scopedRow.extend({
  periodo: z.int(),
  anexo: z.string(),
  cod_conta: z.string(),
  coluna: z.string(),
  valor: z.number().gt(-1e13).lt(1e13),
  co_poder: z.string().optional(),
});
export type Cell = z.infer<typeof cellSchema>;

/** A town files either the full or the simplified report, and the other one answers empty. */
async function inEitherForm(
  { report, simplified }: Delivery,
  read: (form: string) => Promise<Cell[]>,
): Promise<Cell[] | null> {
  const forms = [report.toUpperCase(), `${report.toUpperCase()} Simplificado`];
  for (const form of simplified ? forms.reverse() : forms) {
    const cells = await read(form);
    if (cells.length > 0) {
      return cells;
    }
  }
  return null;
}

export const readRreo = (scope: Scope, delivery: Delivery, annex: string) =>
  inEitherForm(delivery, form =>
    readRows(scope, {
      route: 'rreo',
      parameters: {
        an_exercicio: scope.year,
        nr_periodo: delivery.period,
        co_tipo_demonstrativo: form,
        no_anexo: annex,
      },
      row: cellSchema,
      echoes: { periodo: delivery.period, anexo: annex },
    }),
  );

/** Every annex of the executive's report. */
export const readRgf = (scope: Scope, delivery: Delivery) =>
  inEitherForm(delivery, form =>
    readRows(scope, {
      route: 'rgf',
      parameters: {
        an_exercicio: scope.year,
        in_periodicidade: delivery.months === 6 ? 'S' : 'Q',
        nr_periodo: delivery.period,
        co_tipo_demonstrativo: form,
        co_poder: 'E',
      },
      row: cellSchema,
      echoes: { periodo: delivery.period, co_poder: 'E' },
    }),
  );

interface CellAddress {
  annex: string;
  account: string | RegExp;
  column: string;
}

/** The rows are a tree of totals and parts: pick one, never add a column. Zeros are left out. */
export function cellAt(cells: Cell[], { annex, account, column }: CellAddress): number | undefined {
  const [cell, ...others] = cells.filter(
    each =>
      each.anexo === annex &&
      (typeof account === 'string' ? each.cod_conta === account : account.test(each.cod_conta)) &&
      each.coluna.toLowerCase() === column.toLowerCase(),
  );
  if (others.some(other => other.valor !== cell?.valor)) {
    throw new SourceFailure('inconsistent', `${annex} has two values for ${cell?.cod_conta}`);
  }
  return cell?.valor;
}

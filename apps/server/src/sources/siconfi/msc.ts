import * as z from 'zod';
import { reaisField } from '../fields';
import { addTo, categoryOf, LINES, type Sides, sidesSchema } from './amounts';
import { readRows, type Scope, scopedRow } from './api';

// Class 6 also holds forecasts, available credit and earlier years' payables: match exactly.
const NET_REVENUE = /^621[23]/;
const COMMITTED = /^62213/;
const LIQUIDATED = /^622130[347]00$/;
const PAID = '622130400';

// What the town pays to its own bodies, such as its pension fund, would count twice.
const INTERNAL_REVENUE = /^[78]/;
const INTERNAL_EXPENSE = /^\d\d91/;

const classifierCode = z
  .string()
  .regex(/^\d{8}$/)
  .nullable();
const rowSchema = scopedRow.extend({
  tipo_matriz: z.string(),
  tipo_valor: z.string(),
  mes_referencia: z.int(),
  conta_contabil: z.string().regex(/^6\d{8}$/),
  natureza_conta: z.enum(['C', 'D']),
  natureza_receita: classifierCode,
  natureza_despesa: classifierCode,
  valor: reaisField,
});

export const matrixSchema = sidesSchema.extend({ stagesInOrder: z.boolean() });
type Matrix = z.infer<typeof matrixSchema>;

/** Rows have no key and may repeat, so all are added. */
function addUp(rows: z.infer<typeof rowSchema>[]): Matrix {
  const sides: Sides = { revenue: null, expense: null };
  const stages = { committed: 0, liquidated: 0, paid: 0 };
  for (const row of rows) {
    const account = row.conta_contabil;
    const cents = row.natureza_conta === 'C' ? row.valor : -row.valor;
    const origin = row.natureza_receita ?? '';
    const nature = row.natureza_despesa ?? '';
    if (NET_REVENUE.test(account) && !INTERNAL_REVENUE.test(origin)) {
      sides.revenue = addTo(sides.revenue ?? {}, categoryOf(LINES.revenue, origin), cents);
    } else if (COMMITTED.test(account) && !INTERNAL_EXPENSE.test(nature)) {
      stages.committed += cents;
      stages.paid += account === PAID ? cents : 0;
      if (LIQUIDATED.test(account)) {
        stages.liquidated += cents;
        sides.expense = addTo(sides.expense ?? {}, categoryOf(LINES.expense, nature), cents);
      }
    }
  }
  const { committed, liquidated, paid } = stages;
  return { ...sides, stagesInOrder: committed >= liquidated && liquidated >= paid };
}

/** The monthly trial balance: `ending_balance` is year-to-date, `period_change` the month alone. */
export async function readMatrix(
  scope: Scope,
  month: number,
  measure: 'ending_balance' | 'period_change',
): Promise<Matrix | null> {
  const rows = await readRows(scope, {
    route: 'msc_orcamentaria',
    parameters: {
      an_referencia: scope.year,
      me_referencia: month,
      // December also has a closing matrix, MSCE, whose balances are not the year's.
      co_tipo_matriz: 'MSCC',
      classe_conta: 6,
      id_tv: measure,
    },
    row: rowSchema,
    echoes: { tipo_matriz: 'MSCC', tipo_valor: measure, mes_referencia: month },
  });
  const matrix = addUp(rows);
  return matrix.revenue || matrix.expense ? matrix : null;
}

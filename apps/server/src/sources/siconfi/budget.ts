import { centsFromReais } from '@monitor-fiscal/domain';
import type { FiscalKind } from '@monitor-fiscal/domain/fiscal';
import * as z from 'zod';
import { SourceFailure } from '../failure';
import { addTo, type Amounts, LINES, sidesSchema } from './amounts';
import type { Scope } from './api';
import type { Delivery } from './deliveries';
import { type Cell, cellAt, readRreo } from './reports';

const ANNEX = 'RREO-Anexo 01';

export const budgetSchema = z.object({ yearToDate: sidesSchema, bimester: sidesSchema });

/** A line keeps what the lines inside it leave over, so the categories add up to the total. */
function amountsIn(cells: Cell[], kind: FiscalKind, column: string): Amounts | null {
  const amounts: Amounts = {};
  const taken: { prefix: string; cents: number }[] = [];
  let hasTotal = false;
  for (const { prefix, category, account } of LINES[kind]) {
    const reais = cellAt(cells, { annex: ANNEX, account, column });
    if (reais === undefined) {
      continue;
    }
    const cents = taken
      .filter(part => part.prefix.startsWith(prefix))
      .reduce((left, part) => left - part.cents, centsFromReais(reais));
    taken.push({ prefix, cents });
    hasTotal ||= prefix === '';
    if (cents !== 0) {
      addTo(amounts, category, cents);
    }
  }
  if (taken.length > 0 && !hasTotal) {
    throw new SourceFailure('inconsistent', `${ANNEX} has no total in column ${column}`);
  }
  return hasTotal ? amounts : null;
}

/** The bimonthly budget report's revenue and liquidated expense. */
export async function readBudget(
  scope: Scope,
  delivery: Delivery,
): Promise<z.infer<typeof budgetSchema> | null> {
  const cells = await readRreo(scope, delivery, ANNEX);
  if (!cells) {
    return null;
  }
  const sidesIn = (revenue: string, expense: string) => ({
    revenue: amountsIn(cells, 'revenue', revenue),
    expense: amountsIn(cells, 'expense', expense),
  });
  const yearToDate = sidesIn('Até o Bimestre (c)', 'DESPESAS LIQUIDADAS ATÉ O BIMESTRE (h)');
  if (!yearToDate.revenue && !yearToDate.expense) {
    throw new SourceFailure('changed', `${ANNEX} changed at field coluna or cod_conta`);
  }
  return { yearToDate, bimester: sidesIn('No Bimestre (b)', 'DESPESAS LIQUIDADAS NO BIMESTRE') };
}
